import type { BattingHand } from '@cricket/core/contracts/user';
import { BOUNDARY_DISTANCE_M, type FieldSetup } from '@cricket/core/scoring/fieldSetups';
import type { ReactNode } from 'react';
import Svg, { Circle, Rect, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { getCenteredViewBox, getFieldPoint } from './fieldGeometry';
import { LABEL_FONT_SIZE, layOutLabels } from './layOutLabels';
import { Outfield } from './Outfield';

const PITCH_LENGTH_M = 20;
const PITCH_WIDTH_M = 5.5;
const LABEL_MARGIN = 40;
const FIXED_FIELDERS = ['Bowler', 'Keeper'];
/** These stand too close to the first slip for labels of their own. */
const OUTER_SLIPS = ['Second slip', 'Third slip'];

interface FieldMapProps {
  setup: FieldSetup;
  battingHand: BattingHand;
  size: number;
  hasLabels?: boolean;
}

function getLabel(fielderName: string, { zones }: FieldSetup): string {
  if ([...FIXED_FIELDERS, ...OUTER_SLIPS].includes(fielderName)) return '';
  const hasOuterSlips = zones.some((zone) => OUTER_SLIPS.includes(zone.fielderName));
  return fielderName === 'Slip' && hasOuterSlips ? 'Slips' : fielderName;
}

export function FieldMap({ setup, battingHand, size, hasLabels }: FieldMapProps): ReactNode {
  const { colors } = useTheme();
  const radius = size / 2 - 1;
  const pointsPerMetre = radius / BOUNDARY_DISTANCE_M;
  const width = hasLabels ? size + 2 * LABEL_MARGIN : size;
  const fielders = setup.zones.map(({ fielderName, fielderBearingDeg, fielderDistanceM }) => ({
    name: fielderName,
    text: hasLabels ? getLabel(fielderName, setup) : '',
    ...getFieldPoint(fielderBearingDeg, fielderDistanceM * pointsPerMetre, battingHand),
  }));
  return (
    <Svg width={width} height={size} viewBox={getCenteredViewBox(width, size)} aria-hidden>
      <Outfield radius={radius} />
      <Rect
        x={-PITCH_WIDTH_M / 2}
        y={2 - PITCH_LENGTH_M}
        width={PITCH_WIDTH_M}
        height={PITCH_LENGTH_M}
        rx={1}
        transform={`scale(${pointsPerMetre})`}
        fill={colors.pitch}
      />
      {fielders.map(({ name, x, y }) => (
        <Circle
          key={name}
          cx={x}
          cy={y}
          r={hasLabels ? 5 : 2}
          fill={hasLabels && !FIXED_FIELDERS.includes(name) ? colors.accent : colors.textPrimary}
          stroke={colors.background}
          strokeWidth={hasLabels ? 1 : 0}
        />
      ))}
      {layOutLabels(fielders, radius).map(({ text, x, y }) => (
        <SvgText
          key={text}
          x={x}
          y={y + LABEL_FONT_SIZE / 3}
          textAnchor="middle"
          fontFamily={FONTS.semiBold}
          fontSize={LABEL_FONT_SIZE}
          fill={colors.textPrimary}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}
