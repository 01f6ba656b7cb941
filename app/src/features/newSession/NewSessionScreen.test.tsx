import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { renderComponent } from '../../../test/renderComponent';
import { fillField, pressControl } from '../../../test/userActions';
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

beforeEach(async () => {
  renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="NewSession" component={NewSessionScreen} />
      <Stack.Screen name="LiveSession" component={LiveSessionScreen} />
    </Stack.Navigator>,
  );
  fireEvent.press(screen.getByText('Home'));
  await fillField('Session name', 'Nets');
});

test('closing asks before it discards the name', async () => {
  await pressControl('Close');

  expect(await screen.findByText('Discard this session?')).toBeOnTheScreen();
});

test('starting opens Live session', async () => {
  await pressControl('Start session');

  expect(await screen.findByText('Live session-1')).toBeOnTheScreen();
});

test('a session without the score game has no chase', async () => {
  await pressControl('Chase a target', 'switch');
  await pressControl('Score game', 'switch');

  await pressControl('Start session');
  await screen.findByText('Live session-1');

  expect(mockRecorder.startSession.mock.lastCall[1]).toMatchObject({
    scoringOn: false,
    chase: null,
  });
});
