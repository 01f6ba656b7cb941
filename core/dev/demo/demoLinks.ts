import type { CoachLink } from '../../src/access/access';
import { DEMO_COACH, DEMO_USERS } from './demoUsers';

/** Links every demo player to the demo coach. */
export function createDemoLinks(): CoachLink[] {
  return DEMO_USERS.filter(({ role }) => role === 'player').map((player, index) => ({
    id: `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`,
    coachId: DEMO_COACH.id,
    playerId: player.id,
    inviteCode: `DEMO${String(index).padStart(2, '0')}`,
    state: 'active',
    createdAt: player.createdAt,
    expiresAt: player.createdAt,
  }));
}
