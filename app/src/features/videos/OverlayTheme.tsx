import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeContext, THEMES } from '../../ui/theme';

export const OVERLAY_COLORS = THEMES.dark.colors;

/** What is drawn over a picture keeps the dark colours in both themes. */
export function OverlayTheme({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={THEMES.dark}>{children}</ThemeContext>;
}
