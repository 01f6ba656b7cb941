import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SPACING, type ColorName } from '../ui/theme';
import type { SessionSyncState } from './useSyncStatus';

interface Label {
  text: string;
  icon: IconSource;
  color: ColorName;
}

export const SYNC_STATE_LABELS: Record<SessionSyncState, Label> = {
  live: { text: 'In progress', icon: Radio, color: 'accent' },
  interrupted: { text: 'Not finished', icon: CirclePause, color: 'textSecondary' },
  waiting: { text: 'Waiting to sync', icon: CloudUpload, color: 'warningText' },
  syncing: { text: 'Syncing…', icon: CloudSync, color: 'warningText' },
  failed: { text: 'Not synced', icon: CloudAlert, color: 'dangerText' },
  restoring: { text: 'Restoring…', icon: CloudDownload, color: 'warningText' },
  synced: { text: 'Synced', icon: CloudCheck, color: 'textSecondary' },
};

export function SyncStateLabel({ syncState }: { syncState: SessionSyncState }): ReactNode {
  const { text, icon, color } = SYNC_STATE_LABELS[syncState];
  return (
    <Row gap={SPACING.xs}>
      <Icon source={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
