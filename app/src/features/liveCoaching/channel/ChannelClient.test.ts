import { HEARTBEAT_TIMEOUT_MS } from '@cricket/core/contracts/live';
import { createScriptedChannel } from '../../../../test/scriptedLiveChannel';
import { ChannelClient, MAX_REJOIN_DELAY_MS } from './ChannelClient';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function joinChannel(overrides) {
  const channel = { ...createScriptedChannel(), ...overrides };
  const client = new ChannelClient(channel, '/live/squad', { onEvent: jest.fn() });
  client.joinChannel();
  return { ...channel, client };
}

test('answers a ping', () => {
  const { sockets } = joinChannel();

  sockets[0].emitEvents({ type: 'joined' }, { type: 'ping' });

  expect(sockets[0].sentEvents).toEqual([{ type: 'pong' }]);
});

test('replaces a socket that has gone silent', async () => {
  const { sockets } = joinChannel();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
  sockets[0].emitEvents({ type: 'ping' });

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
  expect(sockets).toMatchObject([{ isClosed: false }]);

  await jest.advanceTimersByTimeAsync(MAX_REJOIN_DELAY_MS);
  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('doubles the delay after each failure, up to a limit', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = joinChannel();
  const delaysMs = [];

  for (let index = 0; index < 6; index++) {
    const failedAt = Date.now();
    sockets[index].dropConnection();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - failedAt);
  }

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 8000]);
});

test('rejoins without delay when the network returns', () => {
  const { sockets, network } = joinChannel();

  network.setState({ isOnline: false });
  network.setState({ isOnline: true });

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('passes a refusal to the caller that refreshes the token', async () => {
  const { sockets } = joinChannel({
    runWithAccessToken: (operation) =>
      operation('expired').catch(({ code }) => operation(`refreshed after ${code}`)),
  });

  sockets[0].emitEvents({ type: 'closed', code: 'unauthorized', message: '' });
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[1].accessToken).toBe('refreshed after unauthorized');
});

test('leaving cancels a pending rejoin', async () => {
  const { sockets, client } = joinChannel();
  sockets[0].dropConnection();
  await jest.advanceTimersByTimeAsync(0);

  client.leaveChannel();
  await jest.advanceTimersByTimeAsync(MAX_REJOIN_DELAY_MS);

  expect(sockets).toHaveLength(1);
});
