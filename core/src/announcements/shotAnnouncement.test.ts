import { createParams } from '../../test/factories';
import { DEFAULT_SESSION_OPTIONS } from '../sessions/sessionOptions';
import { formatShotAnnouncement } from './shotAnnouncement';

const FOUR = {
  runs: 4,
  isOut: false,
  params: createParams({ maxBatSpeed: 91.6, impactLiftAngle: -12 }),
};

function formatAnnouncement({ session = {}, ...input } = {}) {
  return formatShotAnnouncement({
    session: { ...DEFAULT_SESSION_OPTIONS, ...session },
    shots: [FOUR],
    spokenParameter: 'maxBatSpeed',
    speedUnit: 'kmh',
    isPersonalBest: false,
    ...input,
  });
}

test('the result precedes the value', () => {
  expect(formatAnnouncement()).toBe('Four. 92.');
});

test('there is no result without the score game', () => {
  expect(formatAnnouncement({ session: { scoringOn: false } })).toBe('92.');
});

test("a speed is in the player's unit", () => {
  expect(formatAnnouncement({ speedUnit: 'mph' })).toBe('Four. 57.');
});

test('a negative sign is a word', () => {
  expect(formatAnnouncement({ spokenParameter: 'impactLiftAngle' })).toBe('Four. Minus 12.');
});

test("a drill's focus overrides the chosen parameter", () => {
  expect(formatAnnouncement({ session: { drill: { focusParameter: 'backliftAngle' } } })).toBe(
    'Four. 130.',
  );
});

test('a personal best names bat speed when another parameter is spoken', () => {
  expect(formatAnnouncement({ isPersonalBest: true, spokenParameter: 'backliftAngle' })).toBe(
    'Four. 130. Personal best bat speed!',
  );
});

test('a chase adds the runs needed', () => {
  const chase = { overs: 2, wickets: 1, targetRuns: 30 };

  expect(formatAnnouncement({ session: { chase }, shots: [FOUR, FOUR, FOUR] })).toBe(
    'Four. 92. 18 needed from 9.',
  );
});

test('a chase is not mentioned after its deciding shot', () => {
  const chase = { overs: 2, wickets: 1, targetRuns: 4 };

  expect(formatAnnouncement({ session: { chase }, shots: [FOUR, FOUR] })).toBe('Four. 92.');
});
