import type { BattingHand } from '@cricket/core/contracts/user';
import { FIELD_SETUPS, getFieldSetup, type FieldSetup } from '@cricket/core/scoring/fieldSetups';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CHECK_MARK_OVERHANG, OptionTile } from '../../ui/OptionTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GUTTER, SPACING } from '../../ui/theme';
import { FieldMap } from './FieldMap';

interface FieldPickerProps {
  fieldSetupId: number;
  battingHand: BattingHand;
  onChange: (fieldSetupId: number) => void;
}

export function FieldPicker({ fieldSetupId, battingHand, onChange }: FieldPickerProps): ReactNode {
  return (
    <Column gap={SPACING.sm}>
      <FieldPreview setup={getFieldSetup(fieldSetupId)} battingHand={battingHand} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Field"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {FIELD_SETUPS.map((setup) => {
          const isSelected = setup.id === fieldSetupId;
          return (
            <OptionTile
              key={setup.id}
              label={setup.name}
              isSelected={isSelected}
              onPress={() => onChange(setup.id)}
              style={styles.tile}
            >
              <FieldMap setup={setup} battingHand={battingHand} size={62} />
              <Column justify="center" style={styles.tileName}>
                <Text
                  variant="labelStrong"
                  color={isSelected ? 'accent' : 'textPrimary'}
                  align="center"
                  maxFontSizeMultiplier={1.15}
                >
                  {setup.name}
                </Text>
              </Column>
            </OptionTile>
          );
        })}
      </ScrollView>
    </Column>
  );
}

function FieldPreview({
  setup,
  battingHand,
}: {
  setup: FieldSetup;
  battingHand: BattingHand;
}): ReactNode {
  const sides = battingHand === 'right' ? ['Leg', 'Off'] : ['Off', 'Leg'];
  const fielderNames = setup.zones.map(({ fielderName }) => fielderName).join(', ');
  return (
    <Column
      gap={SPACING.xs}
      role="img"
      accessible
      aria-label={`${setup.name} field: ${fielderNames}`}
    >
      <Row justify="space-between" gap={SPACING.sm}>
        <Row flex={1} align="baseline" gap={SPACING.sm}>
          <Text variant="overline" color="textSecondary">
            Field
          </Text>
          <Text variant="heading">{setup.name}</Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {setup.id} of {FIELD_SETUPS.length}
        </Text>
      </Row>
      <Column align="center">
        <FieldMap setup={setup} battingHand={battingHand} size={232} hasLabels />
        <Row justify="space-between" style={StyleSheet.absoluteFill}>
          {sides.map((side) => (
            <Text key={side} variant="overline" color="textSecondary">
              {side}
            </Text>
          ))}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  tiles: { paddingHorizontal: GUTTER, paddingTop: CHECK_MARK_OVERHANG, gap: 6 },
  tile: { width: 76, alignItems: 'center', padding: SPACING.xs, paddingTop: 6 },
  tileName: { flexGrow: 1, minHeight: 36 },
});
