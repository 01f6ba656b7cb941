import '@shopify/flash-list/jestSetup';
import { toLocalDate } from '@cricket/core/calendar/localDate';
import { DEMO_COACH, DEMO_PLAYERS } from '@cricket/core/dev/demo/demoUsers';
import { MAX_PLAYERS_PER_COACH } from '@cricket/core/limits';
import { createScheduleItem } from '@cricket/core/test/goalFactories';
import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { PlanFixture } from '../../../../test/PlanFixture';
import { pressControl } from '../../../../test/userActions';

/** FlashList's Jest setup makes a list nine rows high. */
const MAX_RENDERED_ROW_COUNT = 20;
const coachId = DEMO_COACH.id;

let fixture;
beforeEach(() => {
  fixture = new PlanFixture();
});

function storeSharedGoal(fields) {
  const assignmentId = createUuid();
  for (const { id: playerId } of DEMO_PLAYERS)
    fixture.storeGoal({ playerId, coachId, assignmentId, ...fields });
}

function storeDrills(playerIds, fields) {
  const date = toLocalDate(Date.now());
  const items = playerIds.map((playerId) =>
    createScheduleItem({ playerId, coachId, date, ...fields }),
  );
  for (const item of items) fixture.fakes.schedule.table.saveRow(item);
}

test('shared goals come before those of single players', async () => {
  fixture.storeGoal({ coachId, parameter: 'maxBatSpeed' });
  storeSharedGoal({ parameter: 'backliftAngle' });
  await fixture.renderTab(DEMO_COACH);
  const [firstRow, secondRow] = screen.getAllByLabelText(/No shots yet$/);
  expect(firstRow).toHaveAccessibleName(/^Backlift angle/);
  expect(secondRow).toHaveAccessibleName(/^Arjun Rao/);
});

test('the drills of single players are in the order of their names', async () => {
  storeDrills(DEMO_PLAYERS.map(({ id }) => id));
  await fixture.renderTab(DEMO_COACH);
  const names = DEMO_PLAYERS.map(({ displayName }) => displayName).sort();
  const nameTexts = screen.getAllByText(new RegExp(names.join('|')));
  expect(nameTexts.map(({ props }) => props.children)).toEqual(names);
});

test('a shared goal that finished without shots is missed', async () => {
  storeSharedGoal({ endDate: '2000-01-31' });
  await fixture.renderTab(DEMO_COACH);
  expect(screen.getByLabelText(/6 players, Missed$/)).toBeOnTheScreen();
});

describe('the largest squad renders only the visible', () => {
  let playerIds;
  beforeEach(() => {
    playerIds = fixture.addPlayers(MAX_PLAYERS_PER_COACH - DEMO_PLAYERS.length);
  });

  async function countPlayerRows() {
    return (await screen.findAllByText(/^Player \d+/)).length;
  }

  test('goals', async () => {
    for (const playerId of playerIds)
      fixture.storeGoal({ playerId, coachId, assignmentId: createUuid() });
    await fixture.renderTab(DEMO_COACH);
    await pressControl('Show all 494 goals');
    expect(await countPlayerRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  });

  test('drills of a day', async () => {
    storeDrills(playerIds);
    await fixture.renderTab(DEMO_COACH);
    expect(await countPlayerRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  });

  test('players of a shared drill', async () => {
    storeDrills(playerIds, { seriesId: createUuid() });
    await fixture.renderTab(DEMO_COACH);
    await pressControl(/^High-finish drill/);
    expect(await countPlayerRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  });
});
