import type { User } from '../../src/contracts/user';

export const DEMO_PASSWORD = 'cover-drive';

function createUser(serialNumber: number, displayName: string, fields: Partial<User> = {}): User {
  return {
    id: `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`,
    email: `${displayName.toLowerCase().replace(' ', '.')}@example.com`,
    displayName,
    role: 'player',
    battingHand: 'right',
    speedUnit: 'kmh',
    createdAt: Date.UTC(2026, 0),
    ...fields,
  };
}

export const DEMO_PLAYERS = [
  createUser(1, 'Arjun Rao'),
  createUser(2, 'Tom Whitaker'),
  createUser(3, 'Zara Khan'),
  createUser(4, 'Priya Menon'),
  createUser(5, 'Kagiso Dube'),
  createUser(6, 'Ellie Brooks', { battingHand: 'left', speedUnit: 'mph' }),
];

export const [DEMO_PLAYER] = DEMO_PLAYERS;

export const DEMO_COACH = createUser(100, 'Meera Nair', { role: 'coach' });

export const DEMO_USERS = [...DEMO_PLAYERS, DEMO_COACH];
