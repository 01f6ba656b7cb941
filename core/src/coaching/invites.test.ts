import fc from 'fast-check';
import { inviteCodeFormSchema } from '../contracts/coaching';
import { checkCanInvite, createInviteCode, requireAcceptableInvite } from './invites';

const codeArbitrary = fc
  .array(fc.nat(), { minLength: 6, maxLength: 6 })
  .map((draws) => [...draws])
  .map((draws) => createInviteCode((count) => draws.pop() % count));

test('a code has 6 characters without look-alikes', () => {
  fc.assert(fc.property(codeArbitrary, (code) => /^[^0O1IL258]{6}$/.test(code)));
});

test('a code is normalised as people type it', () => {
  fc.assert(
    fc.property(codeArbitrary, fc.constantFrom('', ' ', '-', '\u00a0'), (code, separator) => {
      const typed = ` ${code.slice(0, 3)}${separator}${code.slice(3).toLowerCase()}\n`;
      expect(inviteCodeFormSchema.parse({ inviteCode: typed })).toEqual({ inviteCode: code });
    }),
  );
});

test('an invite can be accepted until its last millisecond', () => {
  const link = { coachId: 'coach', state: 'pending', expiresAt: 1000 };
  const invitee = { userId: 'player', hasCoach: false };

  expect(requireAcceptableInvite(link, invitee, 999)).toBe(link);
  expect(() => requireAcceptableInvite(link, invitee, 1000)).toThrow('expired');
});

test('an open invite counts towards the 500 players until it expires', () => {
  const links = [...Array(499).fill({ state: 'active' }), { state: 'pending', expiresAt: 1000 }];

  expect(() => checkCanInvite('coach', links, 999)).toThrow('at most 500 players');
  expect(() => checkCanInvite('coach', links, 1000)).not.toThrow();
});
