import { createGoal } from '@cricket/core/test/goalFactories';
import { createSessionAtSpeeds } from '@cricket/core/test/reportFactories';
import { fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createTestDatabase } from '../../../test/memoryStorage';
import { renderComponent } from '../../../test/renderComponent';
import { saveOwnGoal } from '../../database/goals';
import { insertSession } from '../../database/sessionWrites';
import { ReportScreen } from './ReportScreen';

jest.mock('../../ui/useToday', () => ({ useToday: () => '2027-01-22' }));

const SESSIONS = [
  createSessionAtSpeeds('2026-10-06', [70]),
  createSessionAtSpeeds('2027-01-05', [104, 106], { direction: 60 }),
  createSessionAtSpeeds('2027-01-19', [95]),
];

/** Has no services, so a request to the server would throw. */
async function renderOwnReport({ user, sessions = SESSIONS, goals = [createGoal()] } = {}) {
  const database = createTestDatabase();
  for (const { session } of sessions) await insertSession(database, session);
  for (const goal of goals) await saveOwnGoal(database, goal);
  renderComponent(
    <GestureHandlerRootView>
      <ReportScreen route={{}} />
    </GestureHandlerRootView>,
    { database, user },
  );
  await screen.findByRole('adjustable');
}

function findReading(text) {
  return screen.findByRole('adjustable', { value: { text } });
}

function selectPreviousPeriod() {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

test('opens on the latest week, in the player’s speed unit', async () => {
  await renderOwnReport({ user: { speedUnit: 'mph' } });

  expect(await findReading('This week: 59 mph, 1 shot')).toBeOnTheScreen();
});

test.each([
  [99.99, '62 mph', 'Goal 62.1 mph · 0.1 to go'],
  [100, '62.1 mph', 'Goal 62.1 mph'],
  [100.4, '62.4 mph', 'Goal 62.1 mph'],
])('%d km/h against a goal of 100 reads %s beside “%s”', async (speed, reading, legend) => {
  const sessions = [createSessionAtSpeeds('2027-01-19', [speed])];
  await renderOwnReport({ user: { speedUnit: 'mph' }, sessions });

  expect(await findReading(`This week: ${reading}, 1 shot`)).toBeOnTheScreen();
  expect(screen.getByText(legend)).toBeOnTheScreen();
});

test('a week before the goal started is not measured against it', async () => {
  await renderOwnReport({ goals: [createGoal({ startDate: '2027-01-18' })] });

  selectPreviousPeriod();

  expect(screen.getByText('No goal that week')).toBeOnTheScreen();
});

describe('a player’s own report', () => {
  beforeEach(() => renderOwnReport());

  test('reads out a week without shots as a gap', async () => {
    selectPreviousPeriod();

    expect(await findReading('11–17 January: no shots')).toBeOnTheScreen();
  });

  test('gives the change since the first week with shots', () => {
    expect(screen.getByText('−10 km/h since 4 Jan')).toBeOnTheScreen();
  });

  test('labels the goal line with what is left', () => {
    expect(screen.getByText('Goal 100 km/h · 5 to go')).toBeOnTheScreen();
  });

  test('gives the percentage of goals met', () => {
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('filters by scoring region', async () => {
    fireEvent.press(screen.getByLabelText('Scoring region: All regions'));
    fireEvent.press(screen.getByLabelText('Cover'));

    expect(await findReading('4–10 January: 105 km/h, 2 shots')).toBeOnTheScreen();
  });

  test('pages to earlier dates', async () => {
    fireEvent.press(screen.getByLabelText('Earlier dates'));

    expect(await findReading('5–11 October 2026: 70 km/h, 1 shot')).toBeOnTheScreen();
  });

  test('returns to the present when grouped by month', async () => {
    fireEvent.press(screen.getByLabelText('Earlier dates'));
    fireEvent.press(screen.getByLabelText('Month'));

    expect(await findReading('This month: 102 km/h, 3 shots')).toBeOnTheScreen();
  });
});
