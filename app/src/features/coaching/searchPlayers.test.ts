import { searchPlayers } from './searchPlayers';

const PLAYERS = ['Arjun Rao', 'Zoë O’Neill', 'अर्जुन राव'].map((displayName) => ({ displayName }));

test.each([
  ['  RAO  arj ', ['Arjun Rao']],
  ["zoe o'neill", ['Zoë O’Neill']],
  ['राव', ['अर्जुन राव']],
  ['.*', []],
  ['', ['Arjun Rao', 'Zoë O’Neill', 'अर्जुन राव']],
])('searching for %j finds %j', (searchText, expectedNames) => {
  const names = searchPlayers(PLAYERS, searchText).map(({ displayName }) => displayName);
  expect(names).toEqual(expectedNames);
});
