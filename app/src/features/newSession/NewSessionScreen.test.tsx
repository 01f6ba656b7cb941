import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { renderComponent } from '../../../test/renderComponent';
import { NewSessionScreen } from './NewSessionScreen';

const mockLink = { reconnectSensor: jest.fn(), bluetoothStore: createStore(() => 'on') };
const mockRecorder = { startSession: jest.fn(async () => 'session-1') };
jest.mock('../recording/RecordingProvider', () => ({
  useSensorLink: () => mockLink,
  useRecorder: () => mockRecorder,
}));
jest.mock('../pairing/SensorStatusPill', () => ({ SensorStatusPill: () => null }));
jest.mock('../videos/capture/RecordVideoRow', () => ({ RecordVideoRow: () => null }));
jest.mock('../liveCoaching/player/ShareLiveRow', () => ({ ShareLiveRow: () => null }));

const Stack = createNativeStackNavigator();

function HomeScreen({ navigation }) {
  return <Text onPress={() => navigation.navigate('NewSession')}>Home</Text>;
}

function LiveSessionScreen({ route }) {
  return <Text>Live {route.params.sessionId}</Text>;
}

function pressControl(role, name) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

beforeEach(async () => {
  renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="NewSession" component={NewSessionScreen} />
      <Stack.Screen name="LiveSession" component={LiveSessionScreen} />
    </Stack.Navigator>,
  );
  fireEvent.press(screen.getByText('Home'));
  fireEvent.changeText(await screen.findByLabelText('Session name'), 'Nets');
});

test('closing asks before it discards the name', async () => {
  pressControl('button', 'Close');

  expect(await screen.findByText('Discard this session?')).toBeOnTheScreen();
});

test('starting opens Live session', async () => {
  pressControl('button', 'Start session');

  expect(await screen.findByText('Live session-1')).toBeOnTheScreen();
});

test('a session without the score game has no chase', async () => {
  pressControl('switch', 'Chase a target');
  pressControl('switch', 'Score game');

  pressControl('button', 'Start session');
  await screen.findByText('Live session-1');

  expect(mockRecorder.startSession.mock.lastCall[1]).toMatchObject({
    scoringOn: false,
    chase: null,
  });
});
