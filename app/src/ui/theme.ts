import { createContext, use } from 'react';

const DARK_COLORS = {
  background: '#06110D',
  surface: '#0F2019',
  surfaceRaised: '#193127',
  chartSurface: '#123A26',
  chartSurfaceAlt: '#17462E',
  divider: '#22392E',
  textPrimary: '#F3F7EE',
  textSecondary: '#A3B8AB',
  border: '#648272',
  accent: '#C9F73A',
  onAccent: '#0A1A0F',
  accentMuted: '#22350F',
  secondary: '#F0DFB4',
  comparison: '#A9CBFF',
  danger: '#D7262E',
  onDanger: '#FFFFFF',
  dangerText: '#FF8C84',
  warning: '#FFC24B',
  onWarning: '#241700',
  warningText: '#FFC24B',
  pitch: '#C9B582',
  scrim: '#000000B3',
  transparent: 'transparent',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#F4F6EE',
  surface: '#FFFFFF',
  surfaceRaised: '#E5EBDD',
  chartSurface: '#D8EAC4',
  chartSurfaceAlt: '#CBE2B3',
  divider: '#D3DBCB',
  textPrimary: '#0B1F15',
  textSecondary: '#45594C',
  border: '#6C7F72',
  accent: '#14632F',
  onAccent: '#FFFFFF',
  accentMuted: '#E1F2BC',
  secondary: '#6F5314',
  comparison: '#1F56B0',
  danger: '#C41E26',
  dangerText: '#B0171F',
  warningText: '#7D4E00',
  scrim: '#0B1F1580',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const THEMES = {
  dark: { isDark: true, colors: DARK_COLORS },
  light: { isDark: false, colors: LIGHT_COLORS },
} satisfies Record<string, Theme>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const GUTTER = SPACING.lg;
export const RADII = { badge: 6, thumbnail: 10, control: 14, card: 16, sheet: 24, full: 999 };
export const MIN_TARGET_SIZE = 48;

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}
