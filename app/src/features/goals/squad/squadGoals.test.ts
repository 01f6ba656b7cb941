import { createGoal } from '@cricket/core/test/goalFactories';
import { sortBestFirst } from './squadGoals';

const PLAYER_IDS = ['asha', 'ben', 'cara'];

/** `averages` maps each player id to the averages of that player's periods. */
function sortPlayerIds(averages) {
  const group = Object.entries(averages).map(([playerId, values]) => ({
    goal: createGoal({ playerId }),
    periods: values.map((average) => ({ average })),
  }));
  return sortBestFirst(group, PLAYER_IDS).map(({ goal }) => goal.playerId);
}

test('sorts by the latest average, with missing results last', () => {
  expect(sortPlayerIds({ asha: [], ben: [110, 90], cara: [95] })).toEqual(['cara', 'ben', 'asha']);
});

test('sorts equal results in the order of playerIds', () => {
  expect(sortPlayerIds({ cara: [], asha: [], ben: [] })).toEqual(PLAYER_IDS);
});
