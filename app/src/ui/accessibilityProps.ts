import { Platform, type Role, type ViewProps } from 'react-native';

/** iOS has no trait for the role `tab`, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

/**
 * For a view that a screen reader adjusts through `onAccessibilityAction`. Set no `role` on it:
 * iOS maps `slider` to no trait, and VoiceOver then offers neither action.
 */
export const SLIDER_PROPS = {
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
} satisfies ViewProps;
