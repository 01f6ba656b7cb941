// react-native-web always reports a font scale of 1 and ignores the props that limit scaling.
import { createContext, useContext, type ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight', 'letterSpacing'] as const;

/** The object that `forwardRef` returns. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Nested text inherits both props from its parent, as on a phone. */
const ScalingContext = createContext({ allowFontScaling: true, maxFontSizeMultiplier: Infinity });

function scaleTextStyle(style: TextProps['style'], multiplier: number): TextStyle {
  const scaledStyle = { ...StyleSheet.flatten(style) };
  for (const property of SCALED_PROPERTIES) {
    if (scaledStyle[property] !== undefined) scaledStyle[property] *= multiplier;
  }
  return scaledStyle;
}

function addFontScaling(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref): ReactNode {
    const { fontScale } = useWindowDimensions();
    const inherited = useContext(ScalingContext);
    const allowFontScaling = props.allowFontScaling ?? inherited.allowFontScaling;
    const maxFontSizeMultiplier = props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier;
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const style = multiplier === 1 ? props.style : scaleTextStyle(props.style, multiplier);
    return (
      <ScalingContext value={{ allowFontScaling, maxFontSizeMultiplier }}>
        {renderUnscaled({ ...props, style }, ref)}
      </ScalingContext>
    );
  };
}

/** Call before the first render. Returns the setter of the emulated system font scale. */
export function emulateFontScale(): (fontScale: number) => void {
  let currentFontScale = 1;
  for (const component of [Text, TextInput]) {
    addFontScaling(component as unknown as ForwardRefComponent);
  }
  // This listener is registered first, so all later ones receive the corrected metrics.
  Dimensions.addEventListener('change', () => {
    Object.assign(Dimensions.get('window'), { fontScale: currentFontScale });
  });
  return (fontScale) => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
