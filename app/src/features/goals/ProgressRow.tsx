import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatResultLabel, type ResultText } from './goalText';
import { ResultValue } from './ResultValue';

interface ProgressRowProps {
  title: string;
  subtitle: string;
  result: ResultText;
  onPress: () => void;
  /** The bar under the text. */
  children: ReactNode;
}

export function ProgressRow({
  title,
  subtitle,
  result,
  onPress,
  children,
}: ProgressRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${title}, ${subtitle}, ${formatResultLabel(result)}`}
      onPress={() => onPress()}
      style={[styles.row, { borderTopColor: colors.divider }]}
    >
      <Row align="flex-end" gap={SPACING.sm}>
        <Column flex={1}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        <ResultValue result={result} size="statistic" />
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingTop: 6, paddingBottom: SPACING.md, borderTopWidth: 1 },
});
