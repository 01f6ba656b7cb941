import { createDemoLinks } from '@cricket/core/dev/demo/demoLinks';
import {
  DEMO_COACH,
  DEMO_PASSWORD,
  DEMO_PLAYER,
  DEMO_USERS,
} from '@cricket/core/dev/demo/demoUsers';
import { createGoal } from '@cricket/core/test/goalFactories';
import { useQueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { createFakes } from '../dev/backend/createFakeBackend';
import { createFakeNetwork } from '../dev/fakeNetwork';
import { saveCoach } from '../src/database/coach';
import { AuthManager } from '../src/features/auth/AuthManager';
import { GoalFormScreen } from '../src/features/goals/form/GoalFormScreen';
import { GoalScreen } from '../src/features/goals/GoalScreen';
import { GoalsScreen } from '../src/features/goals/GoalsScreen';
import { PastGoalsScreen } from '../src/features/goals/PastGoalsScreen';
import { ScheduleFormScreen } from '../src/features/schedule/ScheduleFormScreen';
import { DeviceContext } from '../src/lifecycle/Device';
import { Stack } from '../src/navigation/StackNavigator';
import { SyncProvider } from '../src/sync/SyncProvider';
import { createMemorySecureStore, createTestDatabase } from './memoryStorage';
import { renderComponent } from './renderComponent';

/** The Goals tab and its screens, on a fake backend that has the demo accounts and their links. */
export class PlanFixture {
  fakes = createFakes({});
  network = createFakeNetwork();
  database = createTestDatabase();
  queryClient;

  constructor() {
    for (const user of DEMO_USERS) this.fakes.accounts.addAccount(user, DEMO_PASSWORD);
    this.fakes.access.coachLinks.push(...createDemoLinks());
  }

  /** Links new players, named "Player 0" and so on, to the demo coach. Returns their ids. */
  addPlayers(playerCount) {
    const { accounts, access } = this.fakes;
    return Array.from({ length: playerCount }, (_, index) => {
      const id = createUuid();
      const user = {
        ...DEMO_PLAYER,
        id,
        email: `${id}@example.com`,
        displayName: `Player ${index}`,
      };
      accounts.addAccount(user, DEMO_PASSWORD);
      access.coachLinks.push({ ...access.coachLinks[0], id: createUuid(), playerId: id });
      return id;
    });
  }

  /** Defaults to a running goal of the demo player. */
  storeGoal(overrides) {
    const dates = { startDate: '2000-01-01', endDate: '2199-12-31' };
    this.fakes.goals.table.saveRow(
      createGoal({ ...dates, playerId: DEMO_PLAYER.id, ...overrides }),
    );
  }

  /** Revokes the player's link, and refetches as the squad channel would. */
  async unlinkPlayer(playerId) {
    this.fakes.access.findActiveLink(playerId).state = 'revoked';
    await act(() => this.queryClient.invalidateQueries());
  }

  async renderTab(user) {
    const auth = new AuthManager({
      apiTransport: this.fakes.backend,
      secureStore: createMemorySecureStore(),
    });
    await auth.signIn({ email: user.email, password: DEMO_PASSWORD });
    const link = this.fakes.access.findActiveLink(user.id);
    if (link) await saveCoach(this.database, { ...DEMO_COACH, linkId: link.id });
    const QueryClientProbe = () => {
      this.queryClient = useQueryClient();
      return null;
    };
    renderComponent(
      <DeviceContext value={{ auth }}>
        <QueryClientProbe />
        <SyncProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={GoalsScreen} />
            <Stack.Screen name="Goal" component={GoalScreen} />
            <Stack.Screen name="PastGoals" component={PastGoalsScreen} />
            <Stack.Screen name="GoalForm" component={GoalFormScreen} />
            <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
          </Stack.Navigator>
        </SyncProvider>
      </DeviceContext>,
      { user, database: this.database, services: { network: this.network } },
    );
    await waitFor(() => {
      expect(screen.getByText('Schedule')).toBeOnTheScreen();
      expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
    });
  }
}
