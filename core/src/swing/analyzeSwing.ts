import type { PathPoint, SwingEvents } from '../contracts/shot';
import type { SensorSample } from '../sensor/sensorMessage';
import { findRejectionReason, type RejectionReason } from './acceptance';
import { toBatFrame, type BatSetup } from './batFrame';
import { restoreClippedPeaks } from './clipping';
import { detectContact } from './contact';
import { findSwingEvents } from './events';
import { estimateImpact } from './impact';
import { measureParameters } from './measureParameters';
import type { ShotParameters } from './parameters';
import { toReadings } from './readings';
import { estimateTrajectory, toPath } from './trajectory';

export interface SwingAnalysis {
  /** Null for an accepted shot. */
  rejectionReason: RejectionReason | null;
  hasContact: boolean;
  params: ShotParameters;
  events: SwingEvents;
  path: PathPoint[];
}

/** Analyses one message as a batch. Results are batter-relative: positive is the off side. */
export function analyzeSwing(samples: SensorSample[], setup: BatSetup): SwingAnalysis {
  const sensorReadings = toReadings(samples);
  const contact = detectContact(sensorReadings);
  const readings = toBatFrame(restoreClippedPeaks(sensorReadings, contact), setup);
  const trajectory = estimateTrajectory(readings, contact, setup.calibration);
  const impact = estimateImpact(readings, trajectory, contact);
  const events = findSwingEvents(trajectory, impact.index);
  const params = measureParameters(trajectory, impact, events);
  const hasContact = contact !== null;
  return {
    rejectionReason: findRejectionReason({ readings, trajectory, events, params, hasContact }),
    hasContact,
    params,
    events,
    path: toPath(trajectory),
  };
}
