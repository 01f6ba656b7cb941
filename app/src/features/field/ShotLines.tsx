import type { BattingHand } from '@cricket/core/contracts/user';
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
              strokeWidth={isDetailed && color === 'accent' ? 2 : 1.1}
            />
            {isDetailed && (
              <Path
                d={group.map((score) => `M${formatPoint(getEndPoint(score))}h0.01`).join('')}
                strokeWidth={5}
              />
            )}
          </G>
        );
      })}
      {isDetailed &&
        distinctScores
          .filter(({ runs, isOut }) => isOut || runs === 6)
          .map((score) => (
            <Marker
              key={getScoreKey(score)}
              {...getEndPoint(score, score.isOut ? 0 : MARKER_RADIUS)}
              isOut={score.isOut}
            />
          ))}
      <Circle r={isDetailed ? 4 : 2} fill={colors.textPrimary} />
    </>
  );
}

function getScoreKey({ direction, runs, isOut }: ShotScore): string {
  return `${direction} ${runs} ${isOut}`;
}

function Marker({ x, y, isOut }: Point & { isOut: boolean }): ReactNode {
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
