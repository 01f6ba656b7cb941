import type { BattingHand } from '@cricket/core/contracts/user';
import { clamp } from '@cricket/core/math/scalar';
import type { Runs, ShotScore } from '@cricket/core/scoring/scoreShot';
import type { ReactNode } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';
import { formatPoint, getFieldPoint, type Point } from './fieldGeometry';

const LENGTH_SHARE_BY_RUNS: Record<Runs, number> = { 0: 0.2, 1: 0.44, 2: 0.7, 4: 1, 6: 1 };
const OUT_LENGTH_SHARE = 0.58;
const SIX_CURVE_DEG = 14;
const MARKER_RADIUS = 8.5;
/** A closer marker would cover the letter of its neighbour. */
const MIN_MARKER_DISTANCE = 13;
/** More lines than this are drawn thinner, so that they do not merge into a solid sector. */
const MAX_FULL_WIDTH_LINE_COUNT = 60;
const MIN_LINE_WIDTH_SCALE = 0.3;
const COLOR_BY_RUNS: Record<Runs, ColorName> = {
  0: 'textSecondary',
  1: 'secondary',
  2: 'secondary',
  4: 'accent',
  6: 'accent',
};
const COLORS_IN_DRAW_ORDER: ColorName[] = ['textSecondary', 'secondary', 'accent', 'dangerText'];

interface ShotLinesProps {
  scores: ShotScore[];
  radius: number;
  battingHand: BattingHand;
  /** Adds end points, and markers for sixes and outs. */
  isDetailed?: boolean;
}

/** SVG lines from the origin. One path holds each colour, so the cost stays flat in a long session. */
export function ShotLines({ scores, radius, battingHand, isDetailed }: ShotLinesProps): ReactNode {
  const { colors } = useTheme();
  const distinctScores = [...new Map(scores.map((score) => [getScoreKey(score), score])).values()];
  const widthScale = clamp(
    MAX_FULL_WIDTH_LINE_COUNT / distinctScores.length,
    MIN_LINE_WIDTH_SCALE,
    1,
  );

  function getEndPoint({ direction, runs, isOut }: ShotScore, inset = 0): Point {
    return getFieldPoint(
      direction,
      radius * (isOut ? OUT_LENGTH_SHARE : LENGTH_SHARE_BY_RUNS[runs]) - inset,
      battingHand,
    );
  }

  function formatLine(score: ShotScore): string {
    const endPoint = formatPoint(getEndPoint(score));
    if (score.runs !== 6) return `M0 0L${endPoint}`;
    return `M0 0Q${formatPoint(getFieldPoint(score.direction - SIX_CURVE_DEG, radius / 2, battingHand))} ${endPoint}`;
  }

  const markers = distinctScores
    .filter(({ runs, isOut }) => isDetailed && (isOut || runs === 6))
    .map((score) => ({
      ...getEndPoint(score, score.isOut ? 0 : MARKER_RADIUS),
      isOut: score.isOut,
    }));

  return (
    <>
      {COLORS_IN_DRAW_ORDER.map((color) => {
        const group = distinctScores.filter(
          ({ runs, isOut }) => (isOut ? 'dangerText' : COLOR_BY_RUNS[runs]) === color,
        );
        if (group.length === 0) return null;
        return (
          <G key={color} stroke={colors[color]} strokeLinecap="round" fill="none">
            <Path
              d={group.map(formatLine).join('')}
              strokeWidth={widthScale * (isDetailed && color === 'accent' ? 2 : 1.1)}
            />
            {isDetailed && (
              <Path
                d={group.map((score) => `M${formatPoint(getEndPoint(score))}h0.01`).join('')}
                strokeWidth={widthScale * 5}
              />
            )}
          </G>
        );
      })}
      {removeOverlappingMarkers(markers).map((marker) => (
        <Marker key={formatPoint(marker)} {...marker} />
      ))}
      <Circle r={isDetailed ? 4 : 2} fill={colors.textPrimary} />
    </>
  );
}

function getScoreKey({ direction, runs, isOut }: ShotScore): string {
  return `${direction} ${runs} ${isOut}`;
}

interface MarkerProps extends Point {
  isOut: boolean;
}

function removeOverlappingMarkers(markers: MarkerProps[]): MarkerProps[] {
  const keptMarkers: MarkerProps[] = [];
  for (const marker of markers) {
    const distances = keptMarkers.map(({ x, y }) => Math.hypot(marker.x - x, marker.y - y));
    if (Math.min(...distances) >= MIN_MARKER_DISTANCE) keptMarkers.push(marker);
  }
  return keptMarkers;
}

function Marker({ x, y, isOut }: MarkerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={isOut ? colors.danger : colors.accent}
        stroke={colors.chartSurface}
      />
      <SvgText
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={FONTS.condensedBold}
        fontSize={13}
        fill={isOut ? colors.onDanger : colors.onAccent}
      >
        {isOut ? 'W' : '6'}
      </SvgText>
    </>
  );
}
