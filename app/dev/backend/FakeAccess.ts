import { decideAccess, type Access, type CoachLink } from '@cricket/core/access/access';

export class FakeAccess {
  coachLinks: CoachLink[] = [];

  requireAccess(userId: string, playerId: string): Access {
    return decideAccess(userId, playerId, this.coachLinks);
  }

  findActiveLink(playerId: string): CoachLink | undefined {
    return this.coachLinks.find((link) => link.state === 'active' && link.playerId === playerId);
  }

  deleteUserRows(userId: string): void {
    this.coachLinks = this.coachLinks.filter(
      ({ coachId, playerId }) => coachId !== userId && playerId !== userId,
    );
  }
}
