import { randomUUID } from 'node:crypto';
import { getSessionChannelPath } from '@cricket/core/contracts/live';
import { createDemoSessions } from '@cricket/core/dev/demo/demoSessions';
import { DEMO_PLAYERS } from '@cricket/core/dev/demo/demoUsers';
import { simulateSession } from '@cricket/core/dev/simulateSession';
import { SHOT_STROKE_NAMES } from '@cricket/core/dev/simulator/strokes';
import { WebSocket } from 'ws';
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
const SESSION_AGE_MS = 300_000;
const SENSOR_STATUS = { connection: 'connected', batteryPercent: 82 };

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

async function storeOnServer(sessions) {
  const database = connectDatabase(process.env.E2E_DATABASE_URL);
  await storeSessions(database, sessions).finally(() => database.$client.end());
}

/** Returns the credentials of a new coach with 30 `players`, each with a demo player's latest sessions. */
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
  await storeOnServer(sessions);
  return { ...coach, players };
}

/** Keeps a session live as its recording phone would. */
function connectRecordingPhone({ accessToken }, sessionId) {
  const socket = new WebSocket(process.env.E2E_SERVER_URL + getSessionChannelPath(sessionId));
  const sendEvent = (event) => socket.send(JSON.stringify(event));
  socket.on('open', () => sendEvent({ type: 'join', accessToken }));
  socket.on('message', (data) => {
    const { type } = JSON.parse(data);
    if (type === 'joined') sendEvent({ type: 'status', sensorStatus: SENSOR_STATUS });
    if (type === 'ping') sendEvent({ type: 'pong' });
  });
  return {
    sendMessage: (text) => sendEvent({ type: 'message', id: randomUUID(), text }),
    closeSocket: () => socket.close(),
  };
}

/** Starts a shared session for each of `players`, and returns their connections. */
export async function startLiveSessions(players) {
  const sessions = players.map(({ user }, index) => {
    const simulated = simulateSession({
      seed: index,
      playerId: user.id,
      startedAt: Date.now() - SESSION_AGE_MS,
      state: 'live',
      endedAt: null,
      sharedLive: true,
      scoringOn: index % 2 === 1,
      swings: SHOT_STROKE_NAMES.slice(index % 5).map((stroke) => ({ stroke })),
    });
    return copySession(simulated, user.id);
  });
  await storeOnServer(sessions);
  return players.map((player, index) => connectRecordingPhone(player, sessions[index].session.id));
}
