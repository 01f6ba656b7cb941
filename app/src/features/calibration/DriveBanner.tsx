import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui/Banner';
import { DisconnectedBanner } from '../pairing/DisconnectedBanner';
import { BluetoothBanner } from '../recording/BluetoothBanner';
import { useSensorLink } from '../recording/RecordingProvider';
import type { CalibrationProblem } from './useShadowDrives';

const PROBLEM_TEXTS: Record<CalibrationProblem, { title: string; message: string }> = {
  tooGentle: {
    title: 'That one was too gentle',
    message: 'Take a full backlift and swing through.',
  },
  crossBat: {
    title: 'That one went across the line',
    message: 'Keep the bat upright and drive at the bowler.',
  },
  unreadable: {
    title: 'Couldn’t read that swing',
    message: 'Settle in your stance, then drive again.',
  },
  disagreement: {
    title: 'Those three didn’t match',
    message: 'Play three more with the same grip and stance.',
  },
};

/** Shows the most urgent obstacle to the next drive, if there is one. */
export function DriveBanner({ problem }: { problem?: CalibrationProblem }): ReactNode {
  const { status } = useStore(useSensorLink().store);
  if (status === 'connected') {
    return problem && <Banner icon={TriangleAlert} {...PROBLEM_TEXTS[problem]} />;
  }
  return (
    <BluetoothBanner
      message="Calibrating needs it."
      fallback={status === 'reconnecting' ? <ReconnectingBanner /> : <DisconnectedBanner />}
    />
  );
}

function ReconnectingBanner(): ReactNode {
  return (
    <Banner
      icon={BluetoothOff}
      title="Sensor disconnected – reconnecting"
      message="Bring the bat closer before your next drive."
    />
  );
}
