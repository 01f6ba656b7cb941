import { ApiError } from '@cricket/core/contracts/ApiError';
import { goalEndpoints } from '@cricket/core/contracts/goal';
import { DEMO_COACH, DEMO_PLAYER, DEMO_PLAYERS } from '@cricket/core/dev/demo/demoUsers';
import { screen } from '@testing-library/react-native';
import { PlanFixture } from '../../../test/PlanFixture';
import { fillField, pressControl } from '../../../test/userActions';

let fixture;
beforeEach(() => {
  fixture = new PlanFixture();
});

test('a player sets a goal offline in their speed unit', async () => {
  fixture.network.setState({ isOnline: false });
  await fixture.renderTab({ ...DEMO_PLAYER, speedUnit: 'mph' });
  await pressControl('New goal');
  await fillField('Target', '62,5');
  await pressControl('Save goal');
  expect(await screen.findByText('At least 62.5 mph · session')).toBeOnTheScreen();
});

test('a player cannot edit the coach’s goal', async () => {
  fixture.storeGoal({ coachId: DEMO_COACH.id });
  await fixture.renderTab(DEMO_PLAYER);
  await pressControl(/^Max bat speed/);
  await screen.findByText(/Set by Meera Nair/);
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('an archived goal is listed under Past goals', async () => {
  fixture.storeGoal();
  await fixture.renderTab(DEMO_PLAYER);
  await pressControl(/^Max bat speed/);
  await pressControl('Archive');
  await pressControl('Archive goal');
  await pressControl(/^Past goals/);
  expect(await screen.findByText(/· archived/)).toBeOnTheScreen();
});

test('typed input stays when discarding is cancelled', async () => {
  await fixture.renderTab(DEMO_PLAYER);
  await pressControl('New goal');
  await fillField('Target', '95');
  await pressControl('Close');
  await pressControl('Cancel');
  expect(screen.getByLabelText('Target')).toHaveDisplayValue('95');
});

test('the keypad of a signed angle has a minus key', async () => {
  await fixture.renderTab(DEMO_PLAYER);
  await pressControl('New goal');
  await pressControl('Parameter: Max bat speed');
  await pressControl('Lift angle', 'radio');
  expect(await screen.findByPlaceholderText('−90° to 90°')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

test('saving again after a lost response gives each player one goal', async () => {
  const { backend, goals } = fixture.fakes;
  const assignGoal = jest.fn(goals.handlers.assignGoal).mockImplementationOnce((request) => {
    goals.handlers.assignGoal(request);
    throw new ApiError('unavailable', 'No response.');
  });
  backend.registerEndpoints(goalEndpoints, { ...goals.handlers, assignGoal });
  await fixture.renderTab(DEMO_COACH);
  await pressControl('New goal');
  await fillField('Target', '100');
  await pressControl('Save goal');
  await screen.findByText('No response.');
  await pressControl('Save goal');
  await screen.findByText('At least 100 km/h · session · 6 players');
  for (const { id } of DEMO_PLAYERS) expect(goals.table.getPlayerRows(id)).toHaveLength(1);
});

describe('when a player unlinks', () => {
  test('the coach’s open goal says so', async () => {
    fixture.storeGoal({ coachId: DEMO_COACH.id });
    await fixture.renderTab(DEMO_COACH);
    await pressControl(/^Arjun Rao/);
    await screen.findByText('Results');
    await fixture.unlinkPlayer(DEMO_PLAYER.id);
    expect(await screen.findByText('No longer linked')).toBeOnTheScreen();
  });

  test('the coach’s open form saves for the other players', async () => {
    await fixture.renderTab(DEMO_COACH);
    await pressControl('New goal');
    await fillField('Target', '100');
    await fixture.unlinkPlayer(DEMO_PLAYER.id);
    await screen.findByText('All 5 players');
    await pressControl('Save goal');
    expect(await screen.findByText('At least 100 km/h · session · 5 players')).toBeOnTheScreen();
  });
});
