import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Text } from './Text';

function renderText(fontScale, props) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Text {...props}>Sessions</Text>);
  return screen.getByText('Sessions');
}

test('follows the system font scale', () => {
  expect(renderText(2)).toHaveStyle({ fontSize: 30, lineHeight: 40 });
});

test('limits the line height to maxFontSizeMultiplier', () => {
  expect(renderText(2, { maxFontSizeMultiplier: 1.25 })).toHaveStyle({ lineHeight: 25 });
});

test('scales a font size from the style prop', () => {
  expect(renderText(1.5, { style: { fontSize: 24 } })).toHaveStyle({ fontSize: 36 });
});

test('keeps its size when allowFontScaling is false', () => {
  expect(renderText(2, { allowFontScaling: false })).toHaveStyle({ fontSize: 15 });
});

test('turns off native scaling, which would apply the scale twice', () => {
  expect(renderText(2)).toHaveProp('allowFontScaling', false);
});
