import { DEMO_COACH, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { screen } from '@testing-library/react-native';
import { PlanFixture } from '../../../test/PlanFixture';
import { fillField, pressControl } from '../../../test/userActions';

let fixture;
beforeEach(() => {
  fixture = new PlanFixture();
});

async function planWeeklyDrill() {
  await pressControl('Plan a drill');
  await fillField('Drill', 'Nets');
  await pressControl('Repeat weekly', 'switch');
  await fillField('Number of weeks', '3');
  await pressControl('Save drill');
  await screen.findByText('Nets');
}

function getStoredTargets() {
  return fixture.fakes.schedule.table
    .getPlayerRows(DEMO_PLAYER.id)
    .map(({ targetShots }) => targetShots);
}

test('a player marks an item done offline', async () => {
  fixture.network.setState({ isOnline: false });
  await fixture.renderTab(DEMO_PLAYER);
  await planWeeklyDrill();
  await pressControl('Nets done', 'checkbox');
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

test('a target that is not a whole number is refused with its range', async () => {
  await fixture.renderTab(DEMO_PLAYER);
  await pressControl('Plan a drill');
  await fillField('Target shots', '2,5');
  await pressControl('Save drill');
  expect(await screen.findByText('Enter a whole number from 1 to 5000.')).toBeOnTheScreen();
});

test('closing a form with typed notes asks first', async () => {
  await fixture.renderTab(DEMO_PLAYER);
  await pressControl('Plan a drill');
  await fillField('Notes', 'Head still.');
  await pressControl('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('from the second week of a series, a coach', () => {
  beforeEach(async () => {
    await fixture.renderTab(DEMO_COACH);
    await planWeeklyDrill();
    await pressControl('Next week');
    await pressControl(/^Nets/);
  });

  test('edits only that week', async () => {
    await pressControl('Edit');
    await fillField('Target shots', '12');
    await pressControl('Save drill');
    await screen.findByText(/12 shots/);
    expect(getStoredTargets()).toEqual([30, 12, 30]);
  });

  test('deletes the following weeks too', async () => {
    await pressControl('Delete');
    await pressControl('This and 1 following', 'radio');
    await pressControl('Delete drill');
    await screen.findByText('Nothing planned');
    expect(getStoredTargets()).toEqual([30]);
  });
});
