import { ApiError } from '@cricket/core/contracts/ApiError';
import { DEMO_PASSWORD, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { getSessionPriority } from '@cricket/core/sync/priority';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { createFakes } from '../../../dev/backend/createFakeBackend';
import { createFakeNetwork } from '../../../dev/fakeNetwork';
import { createMemorySecureStore, createTestDatabase } from '../../../test/memoryStorage';
import { renderComponent } from '../../../test/renderComponent';
import { insertSession } from '../../database/sessionWrites';
import { FIRST_RESULT_TIMEOUT_MS } from '../../database/useDatabaseQuery';
import { DeviceContext } from '../../lifecycle/Device';
import { SyncProvider } from '../../sync/SyncProvider';
import { AuthManager } from '../auth/AuthManager';
import { SessionsScreen } from './SessionsScreen';

jest.mock('../pairing/SensorStatusPill', () => ({ SensorStatusPill: () => null }));

const EMPTY_TITLE = 'No sessions yet – pair your bat to start';
const simulated = createSessionWithShots({ playerId: DEMO_PLAYER.id, name: 'Nets', shotCount: 0 });

let fakes;
let sendRequest;
let network;
let database;
let auth;

beforeEach(async () => {
  fakes = createFakes({});
  fakes.accounts.addAccount(DEMO_PLAYER, DEMO_PASSWORD);
  sendRequest = jest.spyOn(fakes.backend, 'sendRequest');
  network = createFakeNetwork();
  database = createTestDatabase();
  auth = new AuthManager({ apiTransport: fakes.backend, secureStore: createMemorySecureStore() });
  await auth.signIn({ email: DEMO_PLAYER.email, password: DEMO_PASSWORD });
});

afterEach(() => jest.useRealTimers());

function renderScreen() {
  // Testing Library advances fake timers inside `act`, which then covers the list's layout frames.
  jest.useFakeTimers();
  renderComponent(
    <DeviceContext value={{ auth }}>
      <SyncProvider>
        <SessionsScreen />
      </SyncProvider>
    </DeviceContext>,
    { database, services: { network } },
  );
}

function pushFromOtherPhone() {
  fakes.sync.pushChanges({ playerId: DEMO_PLAYER.id }, toRowChanges(simulated));
}

test('shows the restoring state during the first pull', async () => {
  sendRequest.mockReturnValue(new Promise(() => undefined));

  renderScreen();

  expect(await screen.findByText('Restoring your sessions…')).toBeOnTheScreen();
});

test('does not claim an empty history before a first pull is possible', async () => {
  network.setState({ isOnline: false });

  renderScreen();

  expect(await screen.findByText('Waiting to restore your sessions')).toBeOnTheScreen();
});

test('offers a retry when the paired sensor cannot be read', async () => {
  const adapter = database.adapter.underlyingAdapter;
  const runQuery = adapter.query.bind(adapter);
  const querySpy = jest.spyOn(adapter, 'query').mockImplementation((query, callback) => {
    if (query.table !== 'sensors') runQuery(query, callback);
  });
  renderScreen();
  await act(() => jest.advanceTimersByTimeAsync(FIRST_RESULT_TIMEOUT_MS));
  querySpy.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('does not call a partly restored session synced', async () => {
  const [change] = toRowChanges(simulated);
  const scan = {
    startVersion: 1,
    priority: getSessionPriority(simulated.session),
    rowId: change.id,
  };
  sendRequest
    .mockResolvedValueOnce({ changes: [change], cursor: { version: 0, scan } })
    .mockReturnValue(new Promise(() => undefined));

  renderScreen();

  expect(await screen.findByRole('button', { name: /^Nets, .*Restoring…$/ })).toBeOnTheScreen();
});

describe('with the fastest session in this week', () => {
  beforeEach(() => {
    const fields = { playerId: DEMO_PLAYER.id, shotCount: 1, startedAt: Date.now() };
    return insertSession(database, createSessionWithShots(fields).session);
  });

  test('claims a personal best', async () => {
    renderScreen();

    expect(await screen.findByText('New personal best')).toBeOnTheScreen();
  });

  test('claims no personal best until older sessions are restored', async () => {
    sendRequest.mockReturnValue(new Promise(() => undefined));

    renderScreen();

    expect(await screen.findByLabelText(/^Best speed: \d/)).toBeOnTheScreen();
  });
});

test('marks an offline session as waiting', async () => {
  network.setState({ isOnline: false });
  await insertSession(database, simulated.session);

  renderScreen();

  expect(
    await screen.findByRole('button', { name: /^Nets, .*Waiting to sync$/ }),
  ).toBeOnTheScreen();
});

test('Retry syncs a session after a server error', async () => {
  await insertSession(database, simulated.session);
  sendRequest.mockRejectedValue(new ApiError('serverError', 'Something went wrong.'));
  renderScreen();
  await screen.findByText('Not synced');
  sendRequest.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('shows why the server rejected a session', async () => {
  await insertSession(database, { ...simulated.session, fieldSetupId: 8 });

  renderScreen();

  expect(await screen.findByText('A value isn’t valid (sessions.fieldSetupId).')).toBeOnTheScreen();
});

test('pull-to-refresh fetches a session of another phone', async () => {
  renderScreen();
  await screen.findByText(EMPTY_TITLE);
  pushFromOtherPhone();

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Nets')).toBeOnTheScreen();
});

test('a return to the foreground fetches a session of another phone', async () => {
  AppState.addEventListener.mockClear();
  renderScreen();
  await screen.findByText(EMPTY_TITLE);
  pushFromOtherPhone();

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByText('Nets')).toBeOnTheScreen();
});
