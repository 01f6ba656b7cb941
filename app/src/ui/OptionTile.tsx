import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CheckMark } from './CheckMark';
import { RADII, useTheme } from './theme';
import { Touchable } from './Touchable';

/** How far the check mark extends above the tile. A scrolling parent must pad by this much. */
export const CHECK_MARK_OVERHANG = 5;

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a radio group. */
export function OptionTile({ isSelected, style, children, ...props }: OptionTileProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentMuted, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.surface };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, colorStyle, style]}
      {...props}
    >
      {children}
      {isSelected && (
        <View style={styles.checkMark}>
          <CheckMark />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 2, borderRadius: RADII.control },
  checkMark: { position: 'absolute', top: -CHECK_MARK_OVERHANG, right: -CHECK_MARK_OVERHANG },
});
