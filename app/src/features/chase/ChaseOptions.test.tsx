import { createSessionWithShots } from '@cricket/core/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createTestDatabase } from '../../../test/memoryStorage';
import { renderComponent } from '../../../test/renderComponent';
import { insertSession } from '../../database/sessionWrites';
import { ChaseOptions } from './ChaseOptions';

function ChaseForm({ fieldSetupId }) {
  const [chase, setChase] = useState(null);
  return <ChaseOptions fieldSetupId={fieldSetupId} chase={chase} onChange={setChase} />;
}

/** The player has scored three runs a ball on field 2, which suggests 37 in two overs. */
beforeEach(async () => {
  const database = createTestDatabase();
  const { session } = createSessionWithShots({ shotCount: 1, fieldSetupId: 2 });
  const summary = { ...session.summary, shotCount: 20, totalRuns: 60, outs: 0 };
  await insertSession(database, { ...session, summary });
  renderComponent(<ChaseForm fieldSetupId={2} />, { database });
  fireEvent.press(screen.getByRole('switch', { name: 'Chase a target' }));
  await screen.findByLabelText('Target: 37 runs');
});

test('the target follows the overs', async () => {
  fireEvent.press(screen.getByRole('radio', { name: '20' }));

  expect(await screen.findByLabelText('Target: 361 runs')).toBeVisible();
});

test('scoring on another field does not count', async () => {
  screen.rerender(<ChaseForm fieldSetupId={1} />);

  expect(await screen.findByLabelText('Target: 25 runs')).toBeVisible();
});

test('the player can override the suggestion', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Raise the target' }));

  expect(screen.getByLabelText('Target: 38 runs')).toBeVisible();
});
