import { DEMO_COACH, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { renderComponent } from '../../../../test/renderComponent';
import { createMessagesEvent, createScriptedChannel } from '../../../../test/scriptedLiveChannel';
import { DeviceContext } from '../../../lifecycle/Device';
import { SEND_TIMEOUT_MS, SessionFeed } from '../channel/SessionFeed';
import { useMessageAnnouncements } from '../player/useMessageAnnouncements';
import { Chat } from './Chat';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function PlayerChat({ feed }) {
  useMessageAnnouncements(feed);
  return <Chat feed={feed} playerId={DEMO_PLAYER.id} recipientName="Meera" />;
}

function renderChat() {
  const channel = createScriptedChannel();
  const feed = new SessionFeed(channel, 'session');
  const speech = { speakText: jest.fn() };
  const device = { speechSetting: { store: createStore(() => ({ isMuted: false })) } };
  const emitEvents = (...events) => act(() => channel.sockets.at(-1).emitEvents(...events));
  feed.joinChannel();
  renderComponent(
    <DeviceContext value={device}>
      <PlayerChat feed={feed} />
    </DeviceContext>,
    { services: { speech }, database: {} },
  );
  emitEvents({ type: 'joined' });
  return {
    speech,
    emitEvents,
    getSentEvents: () => channel.sockets.at(-1).sentEvents,
    rejoinChannel() {
      act(() => channel.network.setState({ isWifi: false }));
      emitEvents({ type: 'joined' });
    },
  };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  pressButton('Send message');
}

test('a message shows as sending until the server echoes it', () => {
  const { emitEvents, getSentEvents } = renderChat();

  sendText('  Better?  ');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  emitEvents({ type: 'messages', messages: [{ ...getSentEvents()[0], senderId: DEMO_PLAYER.id }] });
  expect(screen.queryByText('Sending…')).toBeNull();
  expect(screen.getByLabelText('You: Better?')).toBeOnTheScreen();
});

test('a failed message can be sent again under the same id', () => {
  const { getSentEvents } = renderChat();
  pressButton('Send “Got it”');
  act(() => jest.advanceTimersByTime(SEND_TIMEOUT_MS));
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  pressButton('Send again');

  const [firstEvent, secondEvent] = getSentEvents();
  expect(secondEvent).toEqual({ type: 'message', id: firstEvent.id, text: 'Got it' });
});

test('a rejoin sends only the messages that have not failed', () => {
  const { getSentEvents, rejoinChannel } = renderChat();
  sendText('Old');
  act(() => jest.advanceTimersByTime(SEND_TIMEOUT_MS));
  sendText('Recent');

  rejoinChannel();

  expect(getSentEvents()).toMatchObject([{ text: 'Recent' }]);
});

test('text past 500 characters stays in the input with the reason', () => {
  const { getSentEvents } = renderChat();

  sendText('x'.repeat(501));

  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(501));
  expect(getSentEvents()).toEqual([]);
});

test('only the coach’s new messages are spoken', () => {
  const { speech, emitEvents, rejoinChannel } = renderChat();
  emitEvents(createMessagesEvent(DEMO_COACH, 'History'));
  rejoinChannel();

  emitEvents(
    createMessagesEvent(DEMO_COACH, 'History', 'Head still'),
    createMessagesEvent(DEMO_PLAYER, 'Got it'),
  );

  expect(speech.speakText.mock.calls).toEqual([['Coach says: Head still']]);
});
