import { createSessionWithShots } from '../../test/factories';
import { toSyncedSession } from '../contracts/sync';
import { mergePushedSession } from './mergePushedSession';

const session = toSyncedSession(createSessionWithShots({ shotCount: 0 }).session);

describe.each([
  [
    { state: 'live', endedAt: null },
    { state: 'interrupted', endedAt: null },
  ],
  [
    { state: 'live', endedAt: null },
    { state: 'ended', endedAt: 0 },
  ],
  [
    { state: 'interrupted', endedAt: null },
    { state: 'ended', endedAt: 1000 },
  ],
  [
    { state: 'ended', endedAt: 1000 },
    { state: 'ended', endedAt: 2000 },
  ],
])('from %j to %j', (earlierFields, laterFields) => {
  const earlier = { ...session, ...earlierFields };
  const later = { ...session, ...laterFields };

  test('a session advances', () => {
    expect(mergePushedSession(later, earlier)).toEqual(later);
  });

  test('a late copy does not take it back', () => {
    expect(mergePushedSession(earlier, later)).toEqual(later);
  });
});

test('takes the editable fields from the pushed copy', () => {
  const { videoOn, sharedLive } = session;
  const pushed = { ...session, name: 'Renamed', videoOn: !videoOn, sharedLive: !sharedLive };

  expect(mergePushedSession(pushed, session)).toEqual(pushed);
});

test('keeps the fields that are fixed at the start', () => {
  const pushed = { ...session, startedAt: 0, localDate: '2020-01-01', fieldSetupId: 7 };

  expect(mergePushedSession(pushed, session)).toEqual(session);
});
