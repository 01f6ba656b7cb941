import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ErrorText } from './ErrorText';

const announceText = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announceText.mockClear());

test('announces its message on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<ErrorText message="Enter your name" />);

  expect(announceText).toHaveBeenCalledWith('Enter your name', { queue: true });
});

test('leaves the announcement to its live region on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<ErrorText message="Enter your name" />);

  expect(announceText).not.toHaveBeenCalled();
});
