import type { ReactNode } from 'react';
import { CheckMark } from '../../ui/CheckMark';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, type ColorName } from '../../ui/theme';
import type { ResultText } from './goalText';

function getStatusColor({ isOnTarget }: ResultText): ColorName {
  if (isOnTarget === null) return 'textSecondary';
  return isOnTarget ? 'accent' : 'secondary';
}

export function ResultStatus({
  result,
  isLarge,
}: {
  result: ResultText;
  isLarge?: boolean;
}): ReactNode {
  return (
    <Row gap={isLarge ? 6 : SPACING.xs}>
      {result.isOnTarget && <CheckMark size={isLarge ? 20 : 14} />}
      <Text
        variant={isLarge ? 'rowTitle' : 'captionStrong'}
        color={getStatusColor(result)}
        maxFontSizeMultiplier={1.5}
      >
        {result.status}
      </Text>
    </Row>
  );
}

/** An average above its status, at the end of a row. */
export function ResultValue({
  result,
  size,
}: {
  result: ResultText;
  size: 'statistic' | 'parameter';
}): ReactNode {
  return (
    <Column align="flex-end">
      <Numeral
        size={size}
        value={result.value}
        unit={result.unit}
        color={result.isOnTarget ? 'accent' : 'textPrimary'}
      />
      <ResultStatus result={result} />
    </Column>
  );
}
