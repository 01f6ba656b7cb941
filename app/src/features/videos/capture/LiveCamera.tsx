import type { Session } from '@cricket/core/contracts/session';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { useVideoRecorder } from '../VideoProvider';
import { CameraPreview } from './CameraPreview';
import { CameraRefusedBanner } from './CameraRefusedBanner';
import { useCameraPermissions } from './useCameraPermissions';
import { VideoProblemBanner } from './VideoProblemBanner';

interface LiveCameraProps {
  session: Session;
  /** The button beside the preview. It is all that a session without video shows. */
  children: ReactNode;
}

/** Records the session while mounted. The preview is large until the first shot, for aiming the phone. */
export function LiveCamera({ session, children }: LiveCameraProps): ReactNode {
  const { permissions, requestPermissions, openSettings } = useCameraPermissions();
  const { shotCount } = session.summary;
  // Lasts until the next shot, because a player at the crease cannot shrink the preview.
  const [sizeChoice, setSizeChoice] = useState<{ shotCount: number; isExpanded: boolean }>();
  const hasBanner = useStore(useVideoRecorder().store, ({ problem }) => problem !== null);
  const isExpanded =
    sizeChoice?.shotCount === shotCount ? sizeChoice.isExpanded : shotCount === 0 && !hasBanner;

  useEffect(() => {
    if (session.videoOn) requestPermissions();
  }, [session.videoOn, requestPermissions]);

  return (
    <>
      {permissions?.hasCamera && <VideoProblemBanner />}
      {permissions?.hasCamera === false && <CameraRefusedBanner onOpenSettings={openSettings} />}
      {/* One tree for both sizes, because a remount of the camera would end the recording. */}
      <Column gap={SPACING.sm} style={!isExpanded && styles.row}>
        {permissions?.hasCamera && (
          <CameraPreview
            sessionId={session.id}
            hasAudio={permissions.hasMicrophone}
            isExpanded={isExpanded}
            onPress={() => setSizeChoice({ shotCount, isExpanded: !isExpanded })}
          />
        )}
        <Column flex={isExpanded ? undefined : 1}>{children}</Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
