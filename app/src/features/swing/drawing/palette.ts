import { scaleLinear } from 'd3-scale';
import { THEMES, type Theme } from '../../../ui/theme';
import { createRange } from '../model/geometry';

const SPEED_COLOR_COUNT = 64;

export interface Material {
  shade: string;
  base: string;
  highlight: string;
}

export const MATERIALS = {
  shirt: { shade: '#869E99', base: '#E2EAE4', highlight: '#FFFFFF' },
  sleeve: { shade: '#A3B6B1', base: '#E6EEE8', highlight: '#FFFFFF' },
  trousers: { shade: '#657E7A', base: '#C3D1CB', highlight: '#EEF4F0' },
  pad: { shade: '#93A5A0', base: '#E4EAE4', highlight: '#FFFFFF' },
  trim: { shade: '#06352B', base: '#0F7A5C', highlight: '#3CC79A' },
  skin: { shade: '#5A3824', base: '#A9744E', highlight: '#D6A47A' },
  grip: { shade: '#5F7E10', base: '#B2DE2A', highlight: '#E6FF8E' },
  wood: { shade: '#8C7342', base: '#DCC48E', highlight: '#FBF0CF' },
  ball: { shade: '#6B0B12', base: '#D7262E', highlight: '#FF9C8F' },
  steel: { shade: '#62766F', base: '#DDE8E3', highlight: '#FFFFFF' },
} satisfies Record<string, Material>;

function createColorRamp(offsets: number[], colors: string[]): string[] {
  return createRange(0, 1, SPEED_COLOR_COUNT).map(scaleLinear(offsets, colors));
}

const DARK_PALETTE = {
  background: THEMES.dark.colors.background,
  comparison: THEMES.dark.colors.comparison,
  sky: '#0A1D18',
  stand: '#10291F',
  crowd: '#9FD8BE1C',
  hoarding: '#15443A',
  farGrass: '#092015',
  grass: '#103A25',
  grassStripe: '#6EDC8C0C',
  pitch: '#514D33',
  pitchWear: '#FFF0C00A',
  crease: '#D3D6C2',
  floodlight: '#FFF6C8',
  shadow: '#020A06',
  shadowOpacity: 0.3,
  ghostBat: '#F0DFB4',
  markerRing: '#FFFFFF',
  impactMarker: THEMES.dark.colors.accent,
  /** From rest to the shot's top speed. */
  speedColors: createColorRamp([0, 0.4, 0.78, 1], ['#1592A6', '#22CF8E', '#C9F73A', '#FAFFB8']),
  hasGlow: true,
  edge: null as string | null,
};

export type Palette = typeof DARK_PALETTE;

const LIGHT_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: THEMES.light.colors.background,
  comparison: THEMES.light.colors.comparison,
  sky: '#E6F0EA',
  stand: '#D3E0D6',
  crowd: '#45594C30',
  hoarding: '#8DB89C',
  farGrass: '#C3DDA9',
  grass: '#A9CE8A',
  grassStripe: '#FFFFFF22',
  pitch: '#D5C391',
  pitchWear: '#FFFFFF1C',
  crease: '#FFFFFF',
  shadow: '#2A2A12',
  shadowOpacity: 0.18,
  ghostBat: '#6F5314',
  markerRing: THEMES.light.colors.textPrimary,
  speedColors: createColorRamp([0, 0.45, 1], ['#1F7FA8', '#0E8F5A', '#0B5424']),
  hasGlow: false,
  edge: '#3A5246',
};

export function getPalette({ isDark }: Pick<Theme, 'isDark'>): Palette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

export function getSpeedColor({ speedColors }: Palette, speedShare: number): string {
  'worklet';
  return speedColors[Math.round(speedShare * (speedColors.length - 1))];
}
