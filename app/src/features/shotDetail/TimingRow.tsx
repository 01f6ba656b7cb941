import type { Shot } from '@cricket/core/contracts/shot';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Numeral } from '../../ui/Numeral';

export function TimingRow({ shot: { params, hasContact } }: { shot: Shot }): ReactNode {
  if (!hasContact) {
    return (
      <ListRow
        icon={CircleSlash}
        title="No contact"
        subtitle="A miss or a shadow swing. Impact values are from the fastest moment."
      />
    );
  }
  const timingPercent = Math.min(
    100,
    Math.round((100 * params.impactBatSpeed) / params.maxBatSpeed),
  );
  return (
    <ListRow
      icon={Timer}
      title="Timing"
      subtitle="Impact speed as a share of top speed"
      trailing={<Numeral size="statistic" value={`${timingPercent}%`} />}
    />
  );
}
