import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../server/test/testServer';

export function createSignUpBody(fields = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    displayName: 'Priya Shah',
    role: 'player',
    battingHand: 'right',
    ...fields,
  };
}
