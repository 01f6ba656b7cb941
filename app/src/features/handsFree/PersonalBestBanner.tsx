import { formatValueWithUnit } from '@cricket/core/swing/units';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';
import { SpringIn } from '../../ui/SpringIn';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';

export function PersonalBestBanner({ speedKmh }: { speedKmh: number }): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  return (
    <SpringIn>
      <Row
        accessible
        role="alert"
        gap={SPACING.sm}
        style={[styles.banner, { backgroundColor: colors.accent }]}
      >
        <Icon source={Trophy} color="onAccent" />
        <Text variant="heading" color="onAccent" allowFontScaling={false} style={styles.title}>
          New personal best
        </Text>
        <Numeral
          size="parameter"
          color="onAccent"
          allowFontScaling={false}
          value={formatValueWithUnit('maxBatSpeed', speedKmh, speedUnit)}
        />
      </Row>
    </SpringIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  title: { flex: 1 },
});
