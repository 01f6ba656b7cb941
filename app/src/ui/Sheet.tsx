import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { GUTTER, RADII, SPACING, useTheme } from './theme';

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 300;

/** Returns a `translateY` that runs to 0 after mounting. Modal's own slide would move the scrim too. */
function useSlideIn(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return translateY;
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** False for content that scrolls by itself. The sheet then takes its full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. iOS drops a modal transition that starts during
 * another, so one update must not mount or unmount two sheets. Android opens no keyboard for
 * `autoFocus` in a modal.
 */
export function Sheet({ title, onClose, isScrollable = true, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            {
              backgroundColor: colors.background,
              borderColor: colors.divider,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '85%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  fill: { flex: 1 },
  header: { paddingLeft: GUTTER, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  title: { paddingVertical: SPACING.sm },
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg, gap: SPACING.md },
});
