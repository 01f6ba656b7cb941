import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { FONTS, Text, type TextProps } from './Text';

const FONT_SIZES = {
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

/** The font's own line height. Below it iOS raises the digits, and Android keeps them centred. */
const LINE_HEIGHT_RATIO = 1.2;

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
  const lineHeight = LINE_HEIGHT_RATIO * fullSize;
  // Negative margins trim the line to 1 pt more than the font size on each side.
  const trim = (lineHeight - fullSize) / 2 - 1;
  const { marginTop = 0, marginBottom = 0 } = StyleSheet.flatten([style]);
  const numeral = (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fullSize)}
      style={[
        {
          fontFamily: FONTS.condensedBold,
          fontVariant: ['tabular-nums'],
          fontSize,
          lineHeight,
          flexShrink: 0,
        },
        style,
        { marginTop: Number(marginTop) - trim, marginBottom: Number(marginBottom) - trim },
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
        allowFontScaling={props.allowFontScaling}
        numberOfLines={1}
      >
        {unit}
      </Text>
    </Row>
  );
}
