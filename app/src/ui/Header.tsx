import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { GUTTER, SPACING } from './theme';

interface TabHeaderProps {
  title: string;
  /** Actions, shown after the title. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <Row gap={SPACING.sm} style={styles.tabHeader}>
      <Column flex={1}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

interface StackHeaderProps extends TabHeaderProps {
  subtitle?: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
}

export function StackHeader({ title, subtitle, isModal, children }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap={SPACING.xs} style={styles.stackHeader}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <Column flex={1}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 56, paddingHorizontal: GUTTER },
  stackHeader: {
    minHeight: 56,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
});
