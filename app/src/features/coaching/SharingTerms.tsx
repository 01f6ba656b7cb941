import ChartLine from 'lucide-react-native/icons/chart-line';
import Radio from 'lucide-react-native/icons/radio';
import Target from 'lucide-react-native/icons/target';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';

/** What a link lets the coach see and do. */
export function SharingTerms(): ReactNode {
  return (
    <Column>
      <ListRow
        icon={ChartLine}
        title="Sees your sessions"
        subtitle="Every shot and 3D swing, past ones too"
      />
      <ListRow
        icon={Radio}
        title="Watches and chats live"
        subtitle="Only in sessions you share live"
      />
      <ListRow icon={Video} title="Sees your videos" subtitle="Only the ones you send" />
      <ListRow icon={Target} title="Plans your training" subtitle="Sets goals and a schedule" />
    </Column>
  );
}
