import { fromByteArray } from 'base64-js';
import type { Session } from '../contracts/session';
import type { ShotWithMotion } from '../contracts/shot';
import { getFieldSetup } from '../scoring/fieldSetups';
import { scoreShot } from '../scoring/scoreShot';
import { decodeSensorMessage } from '../sensor/sensorMessage';
import type { RejectionReason } from '../swing/acceptance';
import { analyzeSwing } from '../swing/analyzeSwing';

interface ShotInput {
  shotId: string;
  session: Pick<Session, 'id' | 'battingHand' | 'calibration' | 'fieldSetupId'>;
  messageBytes: Uint8Array;
  /** Epoch time of the message's first sample. */
  firstSampleAt: number;
}

type ShotResult =
  ({ isAccepted: true } & ShotWithMotion) | { isAccepted: false; reason: RejectionReason };

/** Turns the bytes of one complete message into a scored shot. */
export function createShot({
  shotId,
  session,
  messageBytes,
  firstSampleAt,
}: ShotInput): ShotResult {
  const message = decodeSensorMessage(messageBytes);
  const { rejectionReason, hasContact, params, events, path } = analyzeSwing(
    message.samples,
    session,
  );
  if (rejectionReason) return { isAccepted: false, reason: rejectionReason };
  return {
    isAccepted: true,
    shot: {
      id: shotId,
      sessionId: session.id,
      seq: message.seq,
      timestamp: Math.round(firstSampleAt + events.impactMs),
      params,
      ...scoreShot(params, getFieldSetup(session.fieldSetupId)),
      hasContact,
      impactTimeMs: events.impactMs,
      videoId: null,
      videoOffsetMs: null,
    },
    motion: { path, events, rawMessage: fromByteArray(messageBytes) },
  };
}
