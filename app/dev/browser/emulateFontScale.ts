// react-native-web always reports a font scale of 1, and never scales a TextInput.
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';

/** The object that `forwardRef` returns. */
interface ForwardRefComponent {
  render: (props: TextInputProps, ref: unknown) => ReactNode;
}

function addFontScaling(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledTextInput(props, ref): ReactNode {
    const { fontScale } = useWindowDimensions();
    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const fontSize = StyleSheet.flatten(props.style)?.fontSize;
    const style = [props.style, { fontSize: fontSize && fontSize * multiplier }];
    return renderUnscaled({ ...props, style }, ref);
  };
}

/** Call before the first render. Returns the setter of the emulated system font scale. */
export function emulateFontScale(): (fontScale: number) => void {
  let currentFontScale = 1;
  addFontScaling(TextInput as unknown as ForwardRefComponent);
  // This listener is registered first, so all later ones receive the corrected metrics.
  Dimensions.addEventListener('change', () => {
    Object.assign(Dimensions.get('window'), { fontScale: currentFontScale });
  });
  return (fontScale) => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
