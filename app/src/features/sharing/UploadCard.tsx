import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { saveShare, withdrawShare, type Share } from '../../database/shares';
import { useDatabase } from '../../database/useDatabaseQuery';
import type { Video } from '../../database/videoTables';
import { useServices } from '../../services/Services';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { IconButton } from '../../ui/IconButton';
import { formatByteCount } from '../videos/videoText';
import { StatusCard, type StatusCardProps } from './StatusCard';
import { canUpload } from './upload/uploadQueue';
import { useUploader } from './UploadProvider';

/** The state of an upload that is waiting, running or failed. */
export function UploadCard({ video, share }: { video: Video; share: Share }): ReactNode {
  const database = useDatabase();
  const network = useStore(useServices().network);
  const { activeVideoId, offset } = useStore(useUploader().store);
  const update = useMutation({ mutationFn: (updated: Share) => saveShare(database, updated) });
  const cancellation = useMutation({ mutationFn: () => withdrawShare(database, video.id) });
  const size = formatByteCount(video.byteCount);

  function getStatus(): StatusCardProps {
    if (share.failureMessage !== null)
      return {
        icon: CircleAlert,
        color: 'dangerText',
        title: 'Upload failed',
        detail: share.failureMessage,
        action: { title: 'Retry', onPress: () => update.mutate(share) },
      };
    const waiting = { color: 'warningText', detail: `${size} video` } as const;
    if (!network.isOnline) return { ...waiting, icon: WifiOff, title: 'Waiting for a connection' };
    if (!canUpload(share, network)) {
      const onPress = (): void => update.mutate({ ...share, isMobileDataAllowed: true });
      const action = { title: 'Use data', label: 'Use mobile data', onPress };
      return { ...waiting, icon: Wifi, title: 'Waiting for Wi-Fi', action };
    }
    if (activeVideoId !== video.id) return { ...waiting, icon: Clock, title: 'Waiting its turn' };
    const percent = Math.floor((100 * offset) / video.byteCount);
    const detail = `${percent}% of ${size} · Keep the app open`;
    return { icon: CloudUpload, color: 'accent', title: 'Uploading', detail, percent };
  }

  return (
    <>
      <StatusCard {...getStatus()}>
        <IconButton
          icon={X}
          label="Cancel upload"
          color="textSecondary"
          onPress={cancellation.mutate}
        />
      </StatusCard>
      <ErrorText message={getErrorMessage(update.error ?? cancellation.error)} />
    </>
  );
}
