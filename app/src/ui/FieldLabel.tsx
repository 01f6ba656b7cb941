import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

/** The caption above a form control. Pass `aria-hidden` when the control announces the label itself. */
export function FieldLabel(props: Pick<TextProps, 'children' | 'aria-hidden'>): ReactNode {
  return <Text variant="captionStrong" color="textSecondary" {...props} />;
}
