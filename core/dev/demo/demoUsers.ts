import type { User } from '../../src/contracts/user';

export const DEMO_PASSWORD = 'cover-drive';

const COMMON_FIELDS = {
  battingHand: 'right',
  speedUnit: 'kmh',
  createdAt: Date.UTC(2026, 0),
} as const;

export const DEMO_PLAYER: User = {
  ...COMMON_FIELDS,
  id: '00000000-0000-4000-8000-000000000001',
  email: 'arjun.rao@example.com',
  displayName: 'Arjun Rao',
  role: 'player',
};

export const DEMO_COACH: User = {
  ...COMMON_FIELDS,
  id: '00000000-0000-4000-8000-000000000100',
  email: 'meera.nair@example.com',
  displayName: 'Meera Nair',
  role: 'coach',
};

export const DEMO_USERS = [DEMO_PLAYER, DEMO_COACH];
