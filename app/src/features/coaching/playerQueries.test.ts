import { QueryClient } from '@tanstack/react-query';
import { clearUnlinkedPlayers, getPlayerQueryKey, PLAYERS_QUERY_KEY } from './playerQueries';

const [ASHA, BEN, CARA] = ['asha', 'ben', 'cara'].map((id) => ({ id }));
const SQUAD_REPORT_KEY = [...PLAYERS_QUERY_KEY, 'report'];

let queryClient;
beforeEach(() => {
  queryClient = new QueryClient();
  queryClient.setQueryData(PLAYERS_QUERY_KEY, [ASHA, BEN]);
  for (const queryKey of [SQUAD_REPORT_KEY, getPlayerQueryKey(ASHA.id), getPlayerQueryKey(BEN.id)])
    queryClient.setQueryData(queryKey, 'cached');
});
afterEach(() => queryClient.clear());

describe('a player who unlinks', () => {
  beforeEach(() => clearUnlinkedPlayers(queryClient, [ASHA]));

  test('has their own queries cleared', () => {
    expect(queryClient.getQueryData(getPlayerQueryKey(BEN.id))).toBeUndefined();
  });

  test('has the squad queries cleared', () => {
    expect(queryClient.getQueryData(SQUAD_REPORT_KEY)).toBeUndefined();
  });

  test('leaves another player’s queries cached', () => {
    expect(queryClient.getQueryData(getPlayerQueryKey(ASHA.id))).toBe('cached');
  });
});

test('a new player leaves the squad queries cached', () => {
  clearUnlinkedPlayers(queryClient, [ASHA, BEN, CARA]);

  expect(queryClient.getQueryData(SQUAD_REPORT_KEY)).toBe('cached');
});
