import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconSource;
  /** Shown before the text, in place of `icon`. */
  leading?: ReactNode;
  /** Shown after the text. A pressable row has a chevron by default. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** For screen readers. Defaults to the title and subtitle. */
  label?: string;
}

/** A row with a hairline above it. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
  label,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <Row gap={SPACING.md} style={[styles.row, { borderTopColor: colors.divider }]}>
      {icon ? <Icon source={icon} size={22} color={titleColor ?? 'secondary'} /> : leading}
      <Column flex={1}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon source={ChevronRight} size={20} color="textSecondary" />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 10, borderTopWidth: 1 },
});
