import type { SquadQuery } from '@cricket/core/contracts/report';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { ParameterPicker } from '../shots/ParameterPicker';

const INTERVAL_OPTIONS = [
  { value: 'week', title: 'Week' },
  { value: 'month', title: 'Month' },
] as const;
/** At the default text size. With larger text, the two controls stack. */
const MIN_WIDTHS = { parameter: 186, interval: 130 };

interface ReportControlsProps {
  query: SquadQuery;
  onChange: (changes: Partial<SquadQuery>) => void;
}

export function ReportControls({ query, onChange }: ReportControlsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping gap={SPACING.sm}>
      <View style={[styles.control, { flexBasis: fontScale * MIN_WIDTHS.parameter }]}>
        <ParameterPicker
          label="Parameter"
          value={query.parameter}
          onChange={(parameter) => onChange({ parameter })}
        />
      </View>
      <View style={[styles.control, { flexBasis: fontScale * MIN_WIDTHS.interval }]}>
        <SegmentedControl
          label="Group by"
          options={INTERVAL_OPTIONS}
          value={query.interval}
          onChange={(interval) => onChange({ interval })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, flexShrink: 1 } });
