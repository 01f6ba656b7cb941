import type { Session } from '@cricket/core/contracts/session';
import type { ReceivedMessage } from '@cricket/core/sensor/sensorEvents';
import {
  decodeMessageHeader,
  HEADER_BYTE_COUNT,
  MAX_MESSAGE_DURATION_MS,
  SAMPLE_BYTE_COUNT,
} from '@cricket/core/sensor/sensorMessage';
import { overlapsSession } from '@cricket/core/sensor/sessionWindow';
import { createShot } from '@cricket/core/sessions/createShot';
import type { Database } from '@nozbe/watermelondb';
import { fromByteArray } from 'base64-js';
import { v5 as createNameBasedUuid } from 'uuid';
import { getOpenRecordings, updateRecording, type OpenRecording } from '../../database/recordings';
import { saveSensorCursor } from '../../database/sensors';
import { extendSession } from '../../database/sessionWrites';
import { insertShot } from '../../database/shotWrites';
import type { LinkEvent } from './SensorLink';

const SHOT_ID_NAMESPACE = '6b0f6c1e-52d4-4c0b-9a57-3d1f8e2a7c44';
/** `seq` and `timestamp` can repeat after a reboot. The noise of the first samples does not. */
const IDENTIFYING_BYTE_COUNT = HEADER_BYTE_COUNT + 4 * SAMPLE_BYTE_COUNT;

export type RecordingProblem = 'unreadableSwing' | 'sessionFull' | 'sensorRebooted';

/** What an event means for one session. `problem` is null for a stored shot. */
interface EventOutcome {
  sessionId: string;
  problem: RecordingProblem | null;
}

/** Applies one event to the database. Safe to repeat after it rejects. */
export async function storeSensorEvent(
  database: Database,
  event: LinkEvent,
): Promise<EventOutcome | null> {
  if (event.type === 'checkpoint') {
    await saveSensorCursor(database, event.sensorId, event.cursor);
    return null;
  }
  const recordings = await getOpenRecordings(database, event.sensorId);
  if (recordings.length === 0) return null;
  switch (event.type) {
    case 'message':
      return storeMessage(database, recordings, event.message);
    case 'loss':
      await storeLoss(database, recordings, event);
      return null;
    case 'reboot':
      await storeReboot(database, recordings);
      return { sessionId: recordings[0].id, problem: 'sensorRebooted' };
    case 'synchronized':
      await closeRecordings(database, recordings, event.until);
      return null;
  }
}

async function storeMessage(
  database: Database,
  recordings: OpenRecording[],
  { bytes, firstSampleAt }: ReceivedMessage,
): Promise<EventOutcome | null> {
  const lastSampleAt = firstSampleAt + decodeMessageHeader(bytes).durationMs;
  for (const recording of recordings) {
    if (!overlapsSession(recording, firstSampleAt, lastSampleAt)) continue;
    // The time of impact decides, and finding it requires the session's hand and calibration.
    const { session, id: sessionId } = recording;
    const shotId = createShotId(session, bytes);
    const result = createShot({ shotId, session, messageBytes: bytes, firstSampleAt });
    if (!result.isAccepted) {
      return result.reason === 'practiceMovement'
        ? null
        : { sessionId, problem: 'unreadableSwing' };
    }
    if (!overlapsSession(recording, result.shot.timestamp)) continue;

    const insertResult = await insertShot(database, result);
    if (insertResult === 'sessionFull') return { sessionId, problem: 'sessionFull' };
    if (recording.hasTimedOut) await extendSession(database, sessionId, result.shot.timestamp);
    return { sessionId, problem: null };
  }
  return null;
}

/** Deterministic, so that a message that arrives twice is stored once and a deleted shot stays deleted. */
function createShotId({ playerId, sensorId }: Session, bytes: Uint8Array): string {
  const messageKey = fromByteArray(bytes.subarray(0, IDENTIFYING_BYTE_COUNT));
  return createNameBasedUuid(`${playerId}/${sensorId}/${messageKey}`, SHOT_ID_NAMESPACE);
}

async function storeLoss(
  database: Database,
  recordings: OpenRecording[],
  { messageCount, before }: { messageCount: number; before: number },
): Promise<void> {
  const recording = recordings.find(({ session }) => session.startedAt < before);
  if (!recording) return;
  const lostShotCount = recording.lostShotCount + messageCount;
  await updateRecording(database, recording.id, { lostShotCount });
}

async function storeReboot(database: Database, recordings: OpenRecording[]): Promise<void> {
  for (const { id, wasConnectedAtStop } of recordings) {
    if (!wasConnectedAtStop) await updateRecording(database, id, { hasSensorRebooted: true });
  }
}

async function closeRecordings(
  database: Database,
  recordings: OpenRecording[],
  synchronizedUntil: number,
): Promise<void> {
  for (const { id, session } of recordings) {
    // The message of a shot that was struck just before the end is completed after it.
    const isComplete =
      session.endedAt !== null && session.endedAt + MAX_MESSAGE_DURATION_MS < synchronizedUntil;
    if (isComplete) await updateRecording(database, id, { isOpen: false });
  }
}
