import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type ColorName } from './theme';

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensedSemiBold: 'BarlowCondensed-SemiBold',
  condensedBold: 'BarlowCondensed-Bold',
};

export const MAX_FONT_SCALE = 2;
/** For text that is large already, or that is in a bar or control with no room to wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

const variants = StyleSheet.create({
  title: {
    fontFamily: FONTS.condensedBold,
    fontSize: 34,
    lineHeight: 36,
    textTransform: 'uppercase',
  },
  // Android clips descenders at a line height below the font's own, which is 1.2 times its size.
  headline: { fontFamily: FONTS.condensedBold, fontSize: 32, lineHeight: 39 },
  heading: {
    fontFamily: FONTS.condensedBold,
    fontSize: 22,
    lineHeight: 26,
    textTransform: 'uppercase',
  },
  button: {
    fontFamily: FONTS.condensedBold,
    fontSize: 20,
    lineHeight: 24,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  overline: {
    fontFamily: FONTS.condensedSemiBold,
    fontSize: 14,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
});

type Variant = keyof typeof variants;

/** Large styles scale less than body text, as in both platforms' own type scales. */
const MAX_VARIANT_FONT_SCALES: Partial<Record<Variant, number>> = {
  title: MAX_COMPACT_FONT_SCALE,
  headline: MAX_COMPACT_FONT_SCALE,
  heading: 1.5,
  button: MAX_COMPACT_FONT_SCALE,
};

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  /** Defaults to left, so that a right-to-left name lines up with the text around it. */
  align?: TextStyle['textAlign'];
}

function scaleFont(variant: Variant, style: TextProps['style'], scale: number): TextStyle {
  const { fontSize, lineHeight } = { ...variants[variant], ...StyleSheet.flatten(style) };
  return { fontSize: scale * fontSize, lineHeight: scale * lineHeight };
}

/**
 * Applies the system font scale itself, because Android limits `fontSize` to
 * `maxFontSizeMultiplier` but not `lineHeight`.
 */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const maxScale = maxFontSizeMultiplier ?? MAX_VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        variants[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
        scale !== 1 && scaleFont(variant, style, scale),
      ]}
      {...props}
    />
  );
}
