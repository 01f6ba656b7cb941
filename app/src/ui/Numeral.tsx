import type { ReactNode } from 'react';
import { Row } from './Stack';
import { FONTS, Text, type TextProps } from './Text';

const FONT_SIZES = {
  hero: 180,
  lead: 88,
  summary: 72,
  card: 60,
  smallCard: 48,
  row: 36,
  statistic: 30,
  parameter: 24,
  table: 20,
};

/** System text scaling enlarges a numeral only up to this size. */
const MAX_SCALED_FONT_SIZE = 36;

interface NumeralProps extends Omit<TextProps, 'variant' | 'children'> {
  size: keyof typeof FONT_SIZES;
  value: string | number;
  unit?: string;
  /** A longer `value` shrinks to the width of this many characters. */
  fitLength?: number;
}

export function Numeral({
  size,
  value,
  unit,
  fitLength = Infinity,
  style,
  ...props
}: NumeralProps): ReactNode {
  const fullSize = FONT_SIZES[size];
  const fontSize = fullSize * Math.min(1, fitLength / String(value).length);
  const numeral = (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fullSize)}
      style={[
        {
          fontFamily: FONTS.condensedBold,
          fontVariant: ['tabular-nums'],
          fontSize,
          lineHeight: fullSize + 2,
          flexShrink: 0,
        },
        style,
      ]}
      {...props}
    >
      {value}
    </Text>
  );
  if (!unit) return numeral;

  const isLarge = fullSize >= FONT_SIZES.smallCard;
  return (
    <Row align="baseline" gap={isLarge ? 8 : 2}>
      {numeral}
      <Text
        variant={isLarge ? 'bodyStrong' : 'labelStrong'}
        color="textSecondary"
        numberOfLines={1}
      >
        {unit}
      </Text>
    </Row>
  );
}
