import type { Session } from '@cricket/core/contracts/session';
import type { BattingHand } from '@cricket/core/contracts/user';
import { REGION_LABELS, REGION_WIDTH_DEG, SCORING_REGIONS } from '@cricket/core/scoring/regions';
import type { ShotScore } from '@cricket/core/scoring/scoreShot';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { formatPoint, getCenteredViewBox, getFieldPoint } from './fieldGeometry';
import { Outfield } from './Outfield';
import { ShotLines } from './ShotLines';

const WIDTH = 358;
const HEIGHT = 320;
const RADIUS = 114;
const RIM = { radius: RADIUS + 6, gapDeg: 2, minWidth: 1, maxWidth: 5 };
/** The labels stand on an ellipse, because they are wider than they are high. */
const LABEL_RADII = { x: 159, y: 147 };

export function WagonWheel({
  session,
  scores,
}: {
  session: Session;
  scores: ShotScore[];
}): ReactNode {
  const { battingHand, summary } = session;
  const regionRuns = SCORING_REGIONS.map((region) => summary.regions[region]?.totalRuns ?? 0);
  const description = SCORING_REGIONS.map(
    (region, index) => `${REGION_LABELS[region]} ${regionRuns[index]}`,
  ).join(', ');
  return (
    <View role="img" accessible aria-label={`Wagon wheel. Runs by region: ${description}`}>
      <Svg width="100%" height={HEIGHT} viewBox={getCenteredViewBox(WIDTH, HEIGHT)}>
        <Outfield radius={RADIUS} />
        {regionRuns.map((runs, index) => (
          <Region
            key={SCORING_REGIONS[index]}
            index={index}
            runs={runs}
            maxRuns={Math.max(1, ...regionRuns)}
            battingHand={battingHand}
          />
        ))}
        <ShotLines scores={scores} radius={RADIUS} battingHand={battingHand} isDetailed />
        <Legend />
      </Svg>
    </View>
  );
}

interface RegionProps {
  index: number;
  runs: number;
  maxRuns: number;
  battingHand: BattingHand;
}

function Region({ index, runs, maxRuns, battingHand }: RegionProps): ReactNode {
  const { colors } = useTheme();
  const fromDeg = index * REGION_WIDTH_DEG;
  const rimStart = getFieldPoint(fromDeg + RIM.gapDeg, RIM.radius, battingHand);
  const rimEnd = getFieldPoint(fromDeg + REGION_WIDTH_DEG - RIM.gapDeg, RIM.radius, battingHand);
  const sweepFlag = battingHand === 'right' ? 1 : 0;
  const direction = getFieldPoint(fromDeg + REGION_WIDTH_DEG / 2, 1, battingHand);
  return (
    <>
      <Path
        d={`M0 0L${formatPoint(getFieldPoint(fromDeg, RADIUS, battingHand))}`}
        stroke={colors.border}
        strokeOpacity={0.35}
      />
      {runs > 0 && (
        <Path
          d={`M${formatPoint(rimStart)}A${RIM.radius} ${RIM.radius} 0 0 ${sweepFlag} ${formatPoint(rimEnd)}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={RIM.minWidth + ((RIM.maxWidth - RIM.minWidth) * runs) / maxRuns}
        />
      )}
      <G transform={`translate(${direction.x * LABEL_RADII.x} ${direction.y * LABEL_RADII.y})`}>
        <SvgText
          y={1}
          textAnchor="middle"
          fontFamily={FONTS.condensedBold}
          fontSize={24}
          fill={runs === maxRuns ? colors.accent : colors.textPrimary}
        >
          {String(runs)}
        </SvgText>
        <SvgText
          y={15}
          textAnchor="middle"
          fontFamily={FONTS.medium}
          fontSize={12}
          fill={colors.textSecondary}
        >
          {REGION_LABELS[SCORING_REGIONS[index]]}
        </SvgText>
      </G>
    </>
  );
}

function Legend(): ReactNode {
  const { colors } = useTheme();
  const textProps = { fontFamily: FONTS.medium, fontSize: 12, fill: colors.textSecondary };
  return (
    <>
      <SvgText x={WIDTH / 2 - 16} y={-HEIGHT / 2 + 16} textAnchor="end" {...textProps}>
        Bowler
      </SvgText>
      <Path
        d={`M${WIDTH / 2 - 6} ${-HEIGHT / 2 + 17}v-10m-4 4l4 -4l4 4`}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.2}
      />
      <G transform={`translate(${-WIDTH / 2} ${HEIGHT / 2 - 26})`}>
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
