import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING, useTheme } from './theme';

/** Measured from the caret. Keeps a field's error line and the next control above the keyboard. */
const KEYBOARD_CLEARANCE = 128;
/** Keeps a field's error line above the footer. */
const FOOTER_CLEARANCE = 44;

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. Such content applies `GUTTER` itself too. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, the gutter, scrolling and the keyboard. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - SPACING.sm > viewportHeight;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footer ? footerHeight + FOOTER_CLEARANCE : KEYBOARD_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors.background }]}
        >
          {isOverflowing && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, gap: SPACING.sm },
});
