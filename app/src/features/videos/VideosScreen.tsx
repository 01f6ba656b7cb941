import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function VideosScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Videos" />}>
      <EmptyState
        icon={Video}
        title="Not in this version"
        message="This version doesn’t record video."
      />
    </Screen>
  );
}
