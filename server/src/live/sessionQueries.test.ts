import { randomUUID } from 'node:crypto';
import { SessionChannel } from '@cricket/core/coaching/SessionChannel';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { storeSession } from '../../dev/storeSession';
import { linkCoach } from '../../test/coachLinks';
import { setUpTestServer } from '../../test/testServer';
import { revokeLink } from '../coaching/linkQueries';
import { upsertShots } from '../sessions/upsertShots';
import { writePlayerData } from '../sync/writePlayerData';
import { createLiveStore } from './createLiveStore';

const testServer = setUpTestServer();

let database, coach, session, uploads, store, channel, sentShots;
beforeEach(async () => {
  database = testServer.dependencies.database;
  const player = await testServer.signUpUser();
  coach = await linkCoach(testServer, player);
  ({ session, shots: uploads } = createSessionWithShots({
    playerId: player.user.id,
    shotCount: 1,
    sharedLive: true,
  }));
  await storeSession(database, { session, shots: [] });
  store = createLiveStore(testServer.dependencies);
  sentShots = [];
  const member = {
    connectionId: randomUUID(),
    userId: coach.user.id,
    sendEvent: async ({ shots }) => sentShots.push(...shots),
  };
  channel = await SessionChannel.admitMember(store, member, session.id);
  await channel.sendChanges(['shots']);
});

const writeShot = () => writePlayerData(database, session, (write) => upsertShots(write, uploads));

function runBeforeShotsAreRead(operation) {
  const { getShotChanges } = store;
  store.getShotChanges = (...args) => operation().then(() => getShotChanges(...args));
}

test('sends a shot whose copy from sync commits just before the read', async () => {
  await writeShot();
  runBeforeShotsAreRead(writeShot);

  await channel.sendChanges(['shots']);

  expect(sentShots).toEqual([uploads[0].shot]);
});

test('sends no shot that was stored after a concurrent revoke', async () => {
  runBeforeShotsAreRead(() => revokeLink(database, coach.user.id, coach.linkId).then(writeShot));

  await expect(channel.sendChanges(['shots'])).rejects.toMatchObject({ code: 'notFound' });

  expect(sentShots).toEqual([]);
});
