import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../../ui/SwitchRow';
import { CameraRefusedBanner } from './CameraRefusedBanner';
import { useCameraPermissions } from './useCameraPermissions';

interface RecordVideoRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Asks for the permissions when switched on, while the phone is still in the player's hand. */
export function RecordVideoRow({ isOn, onChange }: RecordVideoRowProps): ReactNode {
  const { permissions, requestPermissions, openSettings } = useCameraPermissions();
  const isSilent = isOn && permissions?.hasCamera && !permissions.hasMicrophone;
  return (
    <>
      <SwitchRow
        icon={Video}
        title="Record video"
        subtitle={
          isSilent ? 'No sound: microphone access is off' : 'Auto-cut to a clip for every shot'
        }
        isOn={isOn}
        onChange={(isSwitchedOn) => {
          onChange(isSwitchedOn);
          if (isSwitchedOn) requestPermissions();
        }}
      />
      {isOn && permissions?.hasCamera === false && (
        <CameraRefusedBanner onOpenSettings={openSettings} />
      )}
    </>
  );
}
