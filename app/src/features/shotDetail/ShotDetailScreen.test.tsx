import { ApiError } from '@cricket/core/contracts/ApiError';
import { createParams, createSessionWithShots } from '@cricket/core/test/factories';
import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createTestDatabase } from '../../../test/memoryStorage';
import { renderComponent } from '../../../test/renderComponent';
import { getShots } from '../../database/sessionReads';
import { insertSession } from '../../database/sessionWrites';
import { insertShot } from '../../database/shotWrites';
import { DeviceContext } from '../../lifecycle/Device';
import { Stack } from '../../navigation/StackNavigator';
import { Button } from '../../ui/Button';
import { ShotDetailScreen } from './ShotDetailScreen';

const SHOT_OVERRIDES = [
  { params: createParams({ maxBatSpeed: 80, impactBatSpeed: 72 }) },
  { params: createParams({ maxBatSpeed: 90 }), hasContact: false },
];
const BEST_SHOT_OVERRIDES = [{ params: createParams({ maxBatSpeed: 112 }) }];

async function storeSession(database, shotOverrides) {
  const { session, shots } = createSessionWithShots({ shotCount: shotOverrides.length });
  await insertSession(database, { ...session, summary: summarizeSession([]) });
  for (const [index, { shot, motion }] of shots.entries()) {
    await insertShot(database, { shot: { ...shot, ...shotOverrides[index] }, motion });
  }
  return shots.map(({ shot }) => shot);
}

async function pressControl(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

async function openScreen(params, { database, user, sendRequest = jest.fn() }) {
  const device = { auth: { createRequestSender: () => sendRequest } };
  renderComponent(
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">
            {({ navigation }) => (
              <Button title="Open" onPress={() => navigation.navigate('ShotDetail', params)} />
            )}
          </Stack.Screen>
          <Stack.Screen name="ShotDetail" component={ShotDetailScreen} />
        </Stack.Navigator>
      </GestureHandlerRootView>
    </DeviceContext>,
    { database, user },
  );
  await pressControl('Open');
}

async function openShot(shotIndex, { user, routeParams } = {}) {
  const database = createTestDatabase();
  await storeSession(database, BEST_SHOT_OVERRIDES);
  const shots = await storeSession(database, SHOT_OVERRIDES);
  const params = { sessionId: shots[0].sessionId, shotId: shots[shotIndex].id, ...routeParams };
  await openScreen(params, { database, user });
  return { database, shots };
}

test('the 3D swing has a summary in the user’s unit', async () => {
  await openShot(0, { user: { speedUnit: 'mph' } });

  expect(
    await screen.findByLabelText(
      '3D swing. The bat lifts to 130°, meets the ball at 45 mph and follows through 120°.',
    ),
  ).toBeOnTheScreen();
});

test('timing is impact speed as a share of top speed', async () => {
  await openShot(0);

  expect(await screen.findByText('90%')).toBeOnTheScreen();
});

test('the no-contact mark replaces the timing', async () => {
  await openShot(1);

  expect(await screen.findByText('No contact')).toBeOnTheScreen();
  expect(screen.queryByText('Timing')).toBeNull();
});

test('Next shows the following shot', async () => {
  await openShot(0);

  await pressControl('Next shot');

  expect(await screen.findByLabelText('Max bat speed: 90 km/h')).toBeOnTheScreen();
});

test('the first shot has no previous shot', async () => {
  await openShot(0);

  expect(await screen.findByLabelText('Previous shot')).toBeDisabled();
});

test('the personal best comes from any session', async () => {
  await openShot(0);

  await pressControl('Compare with best swing');

  expect(await screen.findByText('PB 112')).toBeOnTheScreen();
});

test('comparing with another shot lists the differences', async () => {
  await openShot(0);

  await pressControl('Compare with another shot');
  await pressControl(/^Shot 2,/);

  expect(
    await screen.findByLabelText('Max bat speed: 80 against 90, difference −10 km/h'),
  ).toBeOnTheScreen();
});

test('the list of shots to compare omits this shot', async () => {
  await openShot(0);

  await pressControl('Compare with another shot');

  await screen.findByLabelText(/^Shot 2,/);
  expect(screen.queryByLabelText(/^Shot 1,/)).toBeNull();
});

test('a shot is not compared with itself', async () => {
  await openShot(0);
  await pressControl('Compare with another shot');
  await pressControl(/^Shot 2,/);
  await screen.findByLabelText('Differences');

  await pressControl('Next shot');

  await screen.findByText('2 of 2');
  expect(screen.queryByLabelText('Differences')).toBeNull();
});

test('a coach is told when the other shot cannot be loaded', async () => {
  const { session, shots } = createSessionWithShots({ shotCount: 2 });
  const [{ shot, motion }] = shots;
  async function sendRequest(_, { params }) {
    if (params?.sessionId) return { session, shots: shots.map((row) => row.shot) };
    if (params?.shotId === shot.id) return motion;
    throw new ApiError('unavailable', 'No connection');
  }
  await openScreen(
    { playerId: session.playerId, sessionId: session.id, shotId: shot.id },
    { sendRequest },
  );

  await pressControl('Compare with another shot');
  await pressControl(/^Shot 2,/);

  expect(await screen.findByRole('alert')).toHaveTextContent('Couldn’t load the other shot');
});

test('a confirmed deletion removes only this shot', async () => {
  const { database, shots } = await openShot(0);

  await pressControl('Delete shot');
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByLabelText('Back')).not.toBeOnTheScreen());
  expect(await getShots(database, shots[0].sessionId)).toMatchObject([{ id: shots[1].id }]);
});

test('a shot that no longer exists says so', async () => {
  await openShot(0, { routeParams: { shotId: 'deleted' } });

  expect(await screen.findByText(/^This shot has been deleted/)).toBeOnTheScreen();
});
