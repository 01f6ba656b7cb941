import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createScriptedChannel } from '../../../../test/scriptedLiveChannel';
import { getPlayerQueryKey } from '../../coaching/playerQueries';
import { SquadSubscription } from './SquadSubscription';
import { MIN_REFETCH_INTERVAL_MS } from './squadTiming';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let queryClient, socket;
beforeEach(() => {
  const channel = createScriptedChannel();
  queryClient = new QueryClient();
  new SquadSubscription(channel, queryClient).subscribeToChanges();
  [socket] = channel.sockets;
});

/** Stands in for an open screen that shows cached data of the player. */
function observePlayer(playerId) {
  const queryFn = jest.fn(async () => 'refetched');
  const queryKey = getPlayerQueryKey(playerId, 'sessions');
  queryClient.setQueryData(queryKey, 'cached');
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, staleTime: Infinity });
  observer.subscribe(jest.fn());
  return { queryFn, getData: () => observer.getCurrentResult().data };
}

function reportChange(playerId, topic) {
  socket.emitEvents({ type: 'changes', changes: [{ playerId, topic }] });
}

test('a changed link clears that player’s data without waiting for the server', () => {
  const [arjun, priya] = ['arjun', 'priya'].map(observePlayer);

  reportChange('arjun', 'links');

  expect([arjun.getData(), priya.getData()]).toEqual([undefined, 'cached']);
});

test('joining refetches what may have changed meanwhile', async () => {
  const arjun = observePlayer('arjun');

  socket.emitEvents({ type: 'joined' });
  await jest.advanceTimersByTimeAsync(0);

  expect(arjun.getData()).toBe('refetched');
});

describe('a burst of changes', () => {
  let queryFn;
  beforeEach(async () => {
    ({ queryFn } = observePlayer('arjun'));
    for (let index = 0; index < 10; index++) {
      reportChange('arjun', 'shots');
      await jest.advanceTimersByTimeAsync(10);
    }
  });

  test('is refetched once within the interval', () => {
    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  test('is refetched once more after the interval', async () => {
    await jest.advanceTimersByTimeAsync(3 * MIN_REFETCH_INTERVAL_MS);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });
});
