import { createWebSocketLiveChannel } from './webSocketLiveChannel';

function openSocket() {
  const nativeSocket = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => nativeSocket);
  const listener = { onEvent: jest.fn(), onClose: jest.fn() };
  const channel = createWebSocketLiveChannel('https://example.com/api');
  return { nativeSocket, listener, socket: channel.openSocket('/live/squad', 'secret', listener) };
}

test('sends the token in the first frame instead of the URL', () => {
  const { nativeSocket } = openSocket();

  nativeSocket.onopen();

  expect(WebSocket.mock.calls).toEqual([['wss://example.com/api/live/squad']]);
  expect(nativeSocket.send.mock.calls).toEqual([['{"type":"join","accessToken":"secret"}']]);
});

test('closes a socket that opens after it was closed, as on Android', () => {
  const { nativeSocket, socket } = openSocket();
  socket.closeSocket();

  nativeSocket.onopen();

  expect(nativeSocket.close).toHaveBeenCalledTimes(2);
  expect(nativeSocket.send).not.toHaveBeenCalled();
});

test('reports nothing once closed', () => {
  const { nativeSocket, listener, socket } = openSocket();
  socket.closeSocket();

  nativeSocket.onmessage({ data: '{"type":"ping"}' });
  nativeSocket.onclose();

  expect(listener.onEvent).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('skips an event of an unknown type', () => {
  const { nativeSocket, listener } = openSocket();

  nativeSocket.onmessage({ data: '{"type":"fromNewerServer"}' });
  nativeSocket.onmessage({ data: '{"type":"ping"}' });

  expect(listener.onEvent.mock.calls).toEqual([[{ type: 'ping' }]]);
});
