import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import type { CameraPermissions } from '../../../services/Camera';
import { Column } from '../../../ui/Stack';
import { SwitchRow } from '../../../ui/SwitchRow';
import { SPACING } from '../../../ui/theme';
import { CameraRefusedBanner } from './CameraRefusedBanner';
import { useCameraPermissions } from './useCameraPermissions';

function getSubtitle(permissions: CameraPermissions | null): string {
  if (permissions?.hasCamera === false) return 'Allow the camera in Settings first';
  if (permissions?.hasMicrophone === false) return 'No sound: microphone access is off';
  return 'Auto-cut to a clip for every shot';
}

interface RecordVideoRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Asks for the permissions when switched on, while the phone is still in the player's hand. */
export function RecordVideoRow({ isOn, onChange }: RecordVideoRowProps): ReactNode {
  const { permissions, requestPermissions, openSettings } = useCameraPermissions();
  return (
    <>
      <SwitchRow
        icon={Video}
        title="Record video"
        subtitle={getSubtitle(isOn ? permissions : null)}
        isOn={isOn}
        onChange={(isSwitchedOn) => {
          onChange(isSwitchedOn);
          if (isSwitchedOn) requestPermissions();
        }}
      />
      {isOn && permissions?.hasCamera === false && (
        <Column style={{ paddingBottom: SPACING.md }}>
          <CameraRefusedBanner onOpenSettings={openSettings} />
        </Column>
      )}
    </>
  );
}
