import { MAX_SHOTS_PER_SESSION } from '@cricket/core/limits';
import { formatCount } from '../../ui/format';
import type { RecordingProblem } from './storeSensorEvent';

interface BannerText {
  title: string;
  message: string;
}

export const STORAGE_FAILURE_TEXT: BannerText = {
  title: 'Shots are waiting to be saved',
  message: 'Free some storage on this phone.',
};

export const PROBLEM_TEXTS: Record<RecordingProblem, BannerText> = {
  unreadableSwing: {
    title: 'That swing couldn’t be read',
    message: 'Check that the sensor is tight on the handle.',
  },
  sessionFull: {
    title: `This session is full at ${MAX_SHOTS_PER_SESSION.toLocaleString('en')} shots`,
    message: 'Stop it and start another to keep batting.',
  },
  sensorRebooted: {
    title: 'The sensor restarted',
    message: 'Any shots it hadn’t sent are lost.',
  },
};

export function describeLostShots(shotCount: number): BannerText {
  return {
    title: `${formatCount(shotCount, 'shot')} couldn’t be recovered`,
    message: `The sensor couldn’t send ${shotCount === 1 ? 'it' : 'them'} again.`,
  };
}
