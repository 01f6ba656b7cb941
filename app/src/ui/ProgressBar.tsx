import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme, type ColorName } from './theme';

/** Hidden from screen readers, so the text beside it must give the value. */
export function ProgressBar({
  fraction,
  color = 'accent',
}: {
  fraction: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
      <View
        style={[
          styles.bar,
          { width: `${100 * Math.min(1, fraction)}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADII.full } });
