import { decideAccess, type Access, type CoachLink } from '@cricket/core/access/access';
import type { PlayerChange } from '@cricket/core/contracts/live';
import { requireLinkedPlayers } from '@cricket/core/goals/requireLinkedPlayers';
import { Subject } from 'rxjs';

export class FakeAccess {
  coachLinks: CoachLink[] = [];
  /** Stands in for PostgreSQL's notifications. */
  readonly changes = new Subject<PlayerChange>();

  requireAccess(userId: string, playerId: string): Access {
    return decideAccess(userId, playerId, this.coachLinks);
  }

  findActiveLink(playerId: string): CoachLink | undefined {
    return this.coachLinks.find((link) => link.state === 'active' && link.playerId === playerId);
  }

  getLinkedPlayerIds(coachId: string): string[] {
    return this.coachLinks
      .filter((link) => link.state === 'active' && link.coachId === coachId)
      .flatMap(({ playerId }) => playerId ?? []);
  }

  requireLinkedPlayers(coachId: string, playerIds: string[]): void {
    requireLinkedPlayers(playerIds, this.getLinkedPlayerIds(coachId));
  }

  /** Announces nothing for a player without a coach. */
  announceChange(playerId: string, topic: string): void {
    const link = this.findActiveLink(playerId);
    if (link) this.changes.next({ playerId, coachId: link.coachId, topic });
  }

  deleteUserRows(userId: string): void {
    for (const { coachId, playerId } of this.coachLinks) {
      if (playerId && [coachId, playerId].includes(userId)) this.announceChange(playerId, 'links');
    }
    this.coachLinks = this.coachLinks.filter(
      ({ coachId, playerId }) => coachId !== userId && playerId !== userId,
    );
  }
}
