import {
  REGION_FILTER_LABELS,
  REGION_FILTERS,
  type RegionFilter,
} from '@cricket/core/reports/regionFilters';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { OptionSheet, type OptionSheetProps } from '../../ui/OptionSheet';
import { Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const REGION_OPTIONS = REGION_FILTERS.map((value) => ({
  value,
  title: REGION_FILTER_LABELS[value],
}));

interface FilterPillProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
  isHighlighted?: boolean;
}

/** Shows the chosen option, and opens a sheet of all options. */
export function FilterPill<Value extends string | number>({
  isHighlighted,
  ...props
}: FilterPillProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const title = props.options.find(({ value }) => value === props.value)?.title;
  const color = isHighlighted ? 'accent' : 'textPrimary';
  return (
    <>
      <Touchable label={`${props.label}: ${title}`} onPress={() => setIsOpen(true)}>
        <Row
          gap={SPACING.xs}
          style={[
            styles.pill,
            { backgroundColor: isHighlighted ? colors.accentMuted : colors.surfaceRaised },
          ]}
        >
          <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
          <Icon source={ChevronDown} size={16} color={color} />
        </Row>
      </Touchable>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function RegionPill(
  props: Pick<FilterPillProps<RegionFilter>, 'value' | 'onChange'>,
): ReactNode {
  return (
    <FilterPill
      label="Scoring region"
      options={REGION_OPTIONS}
      isHighlighted={props.value !== 'all'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingVertical: SPACING.sm,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: RADII.full,
  },
});
