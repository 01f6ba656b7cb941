import {
  symbol,
  symbolCircle,
  symbolCross,
  symbolDiamond,
  symbolSquare,
  symbolTriangle,
  type SymbolType,
} from 'd3-shape';
import type { ColorName } from '../../../ui/theme';

export interface SeriesStyle {
  color: ColorName;
  marker: SymbolType;
  /** Alternating lengths of dash and gap. A solid line has none. */
  dashIntervals?: number[];
}

/** Each differs in marker and line pattern as well as in colour. */
export const SERIES_STYLES: SeriesStyle[] = [
  { color: 'accent', marker: symbolCircle },
  { color: 'comparison', marker: symbolSquare, dashIntervals: [8, 6] },
  { color: 'warningText', marker: symbolTriangle, dashIntervals: [0.5, 5] },
  { color: 'textPrimary', marker: symbolDiamond, dashIntervals: [10, 5, 0.5, 5] },
  { color: 'dangerText', marker: symbolCross, dashIntervals: [3, 6] },
];

export const GOAL_LINE = { strokeWidth: 1.5, dashIntervals: [5, 5] };

/** Returns an SVG path, centred on the origin, that covers `area` square points. */
export function createMarkerPath({ marker }: SeriesStyle, area: number): string {
  return symbol(marker, area)() ?? '';
}
