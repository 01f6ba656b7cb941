import { SHARING_MESSAGES } from '@cricket/core/media/sharingRules';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';

export function NotUploadedScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Video" />}>
      <EmptyState
        icon={CloudUpload}
        title={SHARING_MESSAGES.notUploaded}
        message="A video stays on your player’s phone until they share it. It plays here as soon as it arrives."
      />
    </Screen>
  );
}
