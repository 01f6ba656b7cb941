import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconSource;
  title: string;
  message?: string;
  action?: { title: string; onPress: () => void };
  /** Shown after the text. */
  children?: ReactNode;
}

export function Banner({ icon, title, message, action, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: colors.warning }]}>
      <Icon source={icon} color="onWarning" />
      <Column flex={1} role="alert" accessible aria-live="polite" style={styles.text}>
        <Text variant="bodyStrong" color="onWarning" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="onWarning" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
      {action && (
        <Touchable label={action.title} onPress={() => action.onPress()}>
          <Text
            variant="button"
            color="onWarning"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {action.title}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  text: { paddingVertical: SPACING.sm },
});
