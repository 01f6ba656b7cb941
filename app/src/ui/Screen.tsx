import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING, useTheme } from './theme';

/** Keeps a field's error line and the control under it above the keyboard. */
const KEYBOARD_CLEARANCE = 96;

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content: the screen's main action. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. Such content applies `GUTTER` itself too. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, the gutter, scrolling and the keyboard. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: isAboveTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, gap: SPACING.sm },
});
