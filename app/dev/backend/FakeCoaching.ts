import { createNotFoundError, isVisibleToCoach, type CoachLink } from '@cricket/core/access/access';
import {
  checkCanInvite,
  createInviteCode,
  INVITE_LIFETIME_MS,
  isOpenInvite,
  requireAcceptableInvite,
} from '@cricket/core/coaching/invites';
import type { Coach, coachingEndpoints, Player } from '@cricket/core/contracts/coaching';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import { v4 as createUuid } from 'uuid';
import type { FakeAccess } from './FakeAccess';
import type { FakeAccounts } from './FakeAccounts';
import type { FakeSessions } from './FakeSessions';

interface FakeCoachingDependencies {
  accounts: FakeAccounts;
  access: FakeAccess;
  sessions: FakeSessions;
}

export class FakeCoaching {
  readonly handlers: HandlersOf<typeof coachingEndpoints> = {
    createInvite: ({ userId }) => {
      const { role } = this.fakes.accounts.getUser(userId);
      checkCanInvite(role, this.getOwnLinks(userId), this.getTime());
      const link: CoachLink = {
        id: createUuid(),
        coachId: userId,
        playerId: null,
        inviteCode: createInviteCode((count) => Math.floor(Math.random() * count)),
        state: 'pending',
        createdAt: this.getTime(),
        expiresAt: this.getTime() + INVITE_LIFETIME_MS,
      };
      this.getLinks().unshift(link);
      return link;
    },

    listInvites: ({ userId }) => ({
      invites: this.getOwnLinks(userId).filter((link) => isOpenInvite(link, this.getTime())),
    }),

    cancelInvite: ({ userId, params: { inviteId } }) => {
      const invite = this.getOwnLinks(userId).find(({ id }) => id === inviteId);
      if (invite?.state !== 'pending') throw createNotFoundError();
      this.fakes.access.coachLinks = this.getLinks().filter((link) => link !== invite);
      return {};
    },

    previewInvite: ({ userId, body: { inviteCode } }) => ({
      coachName: this.toCoach(this.requireInvite(userId, inviteCode)).displayName,
    }),

    acceptInvite: ({ userId, body: { inviteCode } }) => {
      const link = this.requireInvite(userId, inviteCode);
      link.state = 'active';
      link.playerId = userId;
      this.fakes.access.announceChange(userId, 'links');
      return this.toCoach(link);
    },

    revokeLink: ({ userId, params: { linkId } }) => {
      const link = this.getLinks().find(({ id }) => id === linkId);
      if (!link?.playerId || ![link.coachId, link.playerId].includes(userId))
        throw createNotFoundError();
      this.fakes.access.announceChange(link.playerId, 'links');
      link.state = 'revoked';
      return {};
    },

    getCoach: ({ userId }) => {
      const link = this.fakes.access.findActiveLink(userId);
      return { coach: link ? this.toCoach(link) : null };
    },

    listPlayers: ({ userId }) => ({
      players: this.getOwnLinks(userId).flatMap(({ id, state, playerId }) =>
        state === 'active' && playerId ? [this.toPlayer(id, playerId)] : [],
      ),
    }),
  };

  constructor(
    private readonly fakes: FakeCoachingDependencies,
    private readonly getTime = (): number => Date.now(),
  ) {}

  private getLinks(): CoachLink[] {
    return this.fakes.access.coachLinks;
  }

  private getOwnLinks(coachId: string): CoachLink[] {
    return this.getLinks().filter((link) => link.coachId === coachId);
  }

  private requireInvite(userId: string, inviteCode: string): CoachLink {
    return requireAcceptableInvite(
      this.getLinks().find((link) => link.inviteCode === inviteCode),
      { userId, hasCoach: this.fakes.access.findActiveLink(userId) !== undefined },
      this.getTime(),
    );
  }

  private toCoach({ id, coachId }: CoachLink): Coach {
    return { ...this.fakes.accounts.getUser(coachId), linkId: id };
  }

  private toPlayer(linkId: string, playerId: string): Player {
    const dates = this.fakes.sessions
      .getSessions(playerId)
      .filter(isVisibleToCoach)
      .map(({ localDate }) => localDate);
    const lastSessionDate = dates.sort().pop() ?? null;
    return { ...this.fakes.accounts.getUser(playerId), linkId, lastSessionDate };
  }
}
