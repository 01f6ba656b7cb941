import type { Session } from '@cricket/core/contracts/session';
import type { BattingHand } from '@cricket/core/contracts/user';
import { REGION_LABELS, REGION_WIDTH_DEG, SCORING_REGIONS } from '@cricket/core/scoring/regions';
import type { ShotScore } from '@cricket/core/scoring/scoreShot';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../ui/Text';
import { GUTTER, useTheme } from '../../ui/theme';
import { formatPoint, getCenteredViewBox, getFieldPoint, type Point } from './fieldGeometry';
import { Outfield } from './Outfield';
import { ShotLines } from './ShotLines';

const MAX_RADIUS = 114;
/** The space around the field, which holds the labels. */
const MARGIN = { x: 65, y: 46 };
/** From the boundary. The labels stand on an ellipse, because they are wider than they are high. */
const LABEL_OFFSET = { x: 45, y: 36 };
const RIM = { offset: 6, gapDeg: 2, minWidth: 1, maxWidth: 5 };

interface WagonWheelProps {
  session: Session;
  scores: ShotScore[];
}

/** Memoized, because a render reads every one of `scores`. */
export const WagonWheel = memo(function WagonWheel({
  session,
  scores,
}: WagonWheelProps): ReactNode {
  const { colors } = useTheme();
  const radius = Math.min(MAX_RADIUS, useWindowDimensions().width / 2 - GUTTER - MARGIN.x);
  const corner = { x: radius + MARGIN.x, y: radius + MARGIN.y };
  const { battingHand, summary } = session;
  const regionRuns = SCORING_REGIONS.map((region) => summary.regions[region]?.totalRuns ?? 0);
  const description = SCORING_REGIONS.map(
    (region, index) => `${REGION_LABELS[region]} ${regionRuns[index]}`,
  ).join(', ');
  const spokes = SCORING_REGIONS.map(
    (_, index) =>
      `M0 0L${formatPoint(getFieldPoint(index * REGION_WIDTH_DEG, radius, battingHand))}`,
  );
  return (
    <View role="img" accessible aria-label={`Wagon wheel. Runs by region: ${description}`}>
      <Svg
        width="100%"
        height={2 * corner.y}
        viewBox={getCenteredViewBox(2 * corner.x, 2 * corner.y)}
      >
        <Outfield radius={radius} />
        <Path d={spokes.join('')} stroke={colors.border} strokeOpacity={0.35} />
        {regionRuns.map((runs, index) => (
          <Region
            key={SCORING_REGIONS[index]}
            index={index}
            runs={runs}
            maxRuns={Math.max(1, ...regionRuns)}
            radius={radius}
            battingHand={battingHand}
          />
        ))}
        <ShotLines scores={scores} radius={radius} battingHand={battingHand} isDetailed />
        <Legend corner={corner} />
      </Svg>
    </View>
  );
});

interface RegionProps {
  index: number;
  runs: number;
  maxRuns: number;
  radius: number;
  battingHand: BattingHand;
}

function Region({ index, runs, maxRuns, radius, battingHand }: RegionProps): ReactNode {
  const { colors } = useTheme();
  const fromDeg = index * REGION_WIDTH_DEG;
  const rimRadius = radius + RIM.offset;
  const rimStart = getFieldPoint(fromDeg + RIM.gapDeg, rimRadius, battingHand);
  const rimEnd = getFieldPoint(fromDeg + REGION_WIDTH_DEG - RIM.gapDeg, rimRadius, battingHand);
  const sweepFlag = battingHand === 'right' ? 1 : 0;
  const direction = getFieldPoint(fromDeg + REGION_WIDTH_DEG / 2, 1, battingHand);
  const labelX = direction.x * (radius + LABEL_OFFSET.x);
  const labelY = direction.y * (radius + LABEL_OFFSET.y);
  return (
    <>
      {runs > 0 && (
        <Path
          d={`M${formatPoint(rimStart)}A${rimRadius} ${rimRadius} 0 0 ${sweepFlag} ${formatPoint(rimEnd)}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={RIM.minWidth + ((RIM.maxWidth - RIM.minWidth) * runs) / maxRuns}
        />
      )}
      <SvgText
        x={labelX}
        y={labelY + 1}
        textAnchor="middle"
        fontFamily={FONTS.condensedBold}
        fontSize={24}
        fill={runs === maxRuns ? colors.accent : colors.textPrimary}
      >
        {String(runs)}
      </SvgText>
      <SvgText
        x={labelX}
        y={labelY + 15}
        textAnchor="middle"
        fontFamily={FONTS.medium}
        fontSize={12}
        fill={colors.textSecondary}
      >
        {REGION_LABELS[SCORING_REGIONS[index]]}
      </SvgText>
    </>
  );
}

/** `corner` is the bottom right corner of the view box. */
function Legend({ corner }: { corner: Point }): ReactNode {
  const { colors } = useTheme();
  const textProps = { fontFamily: FONTS.medium, fontSize: 12, fill: colors.textSecondary };
  return (
    <>
      <SvgText x={corner.x - 16} y={-corner.y + 16} textAnchor="end" {...textProps}>
        Bowler
      </SvgText>
      <Path
        d={`M${corner.x - 6} ${-corner.y + 17}v-10m-4 4l4 -4l4 4`}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.2}
      />
      <G transform={`translate(${-corner.x} ${corner.y - 26})`}>
        <Path d="M0 0h12" stroke={colors.accent} strokeWidth={2} />
        <SvgText x={16} y={4} {...textProps}>
          4 or 6
        </SvgText>
        <Path d="M0 16h12" stroke={colors.secondary} strokeWidth={1.2} />
        <SvgText x={16} y={20} {...textProps}>
          1 or 2
        </SvgText>
      </G>
    </>
  );
}
