import type { ReportQuery } from '@cricket/core/contracts/report';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { FilterPill, RegionPill } from './FilterPill';
import { RANGE_OPTIONS } from './reportRanges';

export interface QueryControlProps {
  query: ReportQuery;
  onChange: (changes: Partial<ReportQuery>) => void;
}

export function RangeControls({ query, onChange }: QueryControlProps): ReactNode {
  const { interval, periodCount, periodOffset } = query;
  return (
    <Row isWrapping justify="space-between">
      <RegionPill value={query.region} onChange={(region) => onChange({ region })} />
      <Row style={{ marginRight: -SPACING.md }}>
        <IconButton
          icon={ChevronLeft}
          label="Earlier dates"
          onPress={() => onChange({ periodOffset: periodOffset + periodCount })}
        />
        <FilterPill
          label="Range"
          options={RANGE_OPTIONS[interval]}
          value={periodCount}
          onChange={(count) => onChange({ periodCount: count })}
        />
        <IconButton
          icon={ChevronRight}
          label="Later dates"
          isDisabled={periodOffset === 0}
          onPress={() => onChange({ periodOffset: Math.max(0, periodOffset - periodCount) })}
        />
      </Row>
    </Row>
  );
}
