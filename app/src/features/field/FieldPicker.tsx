import type { BattingHand } from '@cricket/core/contracts/user';
import { FIELD_SETUPS, getFieldSetup, type FieldSetup } from '@cricket/core/scoring/fieldSetups';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GUTTER, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FieldMap } from './FieldMap';

interface FieldPickerProps {
  fieldSetupId: number;
  battingHand: BattingHand;
  onChange: (fieldSetupId: number) => void;
}

export function FieldPicker({ fieldSetupId, battingHand, onChange }: FieldPickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={SPACING.md}>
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
            <Touchable
              key={setup.id}
              role="radio"
              label={setup.name}
              aria-checked={isSelected}
              onPress={() => onChange(setup.id)}
              style={[
                styles.tile,
                {
                  backgroundColor: isSelected ? colors.accentMuted : colors.surface,
                  borderColor: isSelected ? colors.accent : colors.surface,
                },
              ]}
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
              {isSelected && (
                <View style={styles.checkMark}>
                  <CheckMark />
                </View>
              )}
            </Touchable>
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
    <Column role="img" accessible aria-label={`${setup.name} field: ${fielderNames}`}>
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
  tiles: { paddingHorizontal: GUTTER, gap: 6 },
  tile: {
    width: 76,
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: 6,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
  tileName: { flexGrow: 1, minHeight: 36 },
  checkMark: { position: 'absolute', top: 2, right: 2 },
});
