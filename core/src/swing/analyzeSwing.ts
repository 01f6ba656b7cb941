import type { PathPoint, SwingEvents } from '../contracts/shot';
import type { SensorSample } from '../sensor/sensorMessage';
import { findRejectionReason, type RejectionReason } from './acceptance';
import { toBatReadings, type BatSetup } from './batFrame';
import { findSwingEvents } from './events';
import { estimateImpact } from './impact';
import { measureParameters } from './measureParameters';
import type { ShotParameters } from './parameters';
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
  const readings = toBatReadings(samples, setup);
  const trajectory = estimateTrajectory(readings, setup.calibration);
  const impact = estimateImpact(trajectory);
  const events = findSwingEvents(trajectory, impact.index);
  const params = measureParameters(trajectory, impact, events);
  return {
    rejectionReason: findRejectionReason(readings, trajectory, params, events.impactMs),
    hasContact: trajectory.contact !== null,
    params,
    events,
    path: toPath(trajectory),
  };
}
