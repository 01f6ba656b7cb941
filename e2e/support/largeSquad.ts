import { randomUUID } from 'node:crypto';
import { createDemoSessions } from '@cricket/core/dev/demo/demoSessions';
import { DEMO_PLAYERS } from '@cricket/core/dev/demo/demoUsers';
import { storeSessions } from '../../server/dev/storeSession';
import { connectDatabase } from '../../server/src/database/database';
import { createAccount, createLinkedPlayer } from './coaching';

export const LONG_NAME = 'Warnakulasuriya Patabendige Ushantha Joseph Fernando';
const PLAYER_NAMES = [
  LONG_NAME,
  'अर्जुन राव',
  'சுப்ரமணியன் வெங்கடராமன்',
  'محمد رضوان',
  'Zoë O’Neill',
  ...['Asha', 'Ben', 'Chamari', 'Devon', 'Imran'].flatMap((firstName) =>
    ['Singh', 'Walsh', 'de Kock', 'Ali', 'Mahlangu'].map((surname) => `${firstName} ${surname}`),
  ),
];
const SESSIONS_PER_PLAYER = 5;

function copySession({ session, shots }, playerId) {
  const sessionId = randomUUID();
  return {
    session: { ...session, id: sessionId, playerId },
    shots: shots.map(({ shot, motion }) => {
      const id = randomUUID();
      return { shot: { ...shot, id, sessionId }, motion: { ...motion, id } };
    }),
  };
}

/** Returns the credentials of a new coach with 30 players, each with a demo player's latest sessions. */
export async function createLargeSquad() {
  const coach = await createAccount('Meera Nair', 'coach');
  const players = await Promise.all(PLAYER_NAMES.map((name) => createLinkedPlayer(coach, name)));
  const demoSessions = createDemoSessions(Date.now()).sort(
    (a, b) => b.session.startedAt - a.session.startedAt,
  );
  const sessions = players.flatMap(({ user }, index) =>
    demoSessions
      .filter(({ session }) => session.playerId === DEMO_PLAYERS[index % DEMO_PLAYERS.length].id)
      .slice(0, SESSIONS_PER_PLAYER)
      .map((demoSession) => copySession(demoSession, user.id)),
  );
  const database = connectDatabase(process.env.E2E_DATABASE_URL);
  await storeSessions(database, sessions).finally(() => database.$client.end());
  return coach;
}
