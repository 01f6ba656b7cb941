import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { BatShape } from '../../../ui/illustrations/BatShape';
import { FONTS } from '../../../ui/Text';
import { RADII, useTheme, type ColorName } from '../../../ui/theme';
import { DIAGRAM_SIZE, formatArc, getPolarPoint, type Point } from './geometry';

const BAT_SHAPE_LENGTH = 300;
const BALL_COLOR = '#D7262E';

interface Ray {
  origin: Point;
  angleDeg: number;
  length: number;
}

export function Diagram({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={[styles.diagram, { backgroundColor: colors.surface }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_SIZE.width} ${DIAGRAM_SIZE.height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface LabelProps extends Point {
  text: string;
  color?: ColorName;
  anchor?: 'start' | 'middle' | 'end';
}

export function Label({
  x,
  y,
  text,
  color = 'textSecondary',
  anchor = 'middle',
}: LabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      fill={colors[color]}
      fontFamily={FONTS.semiBold}
      fontSize={13}
      textAnchor={anchor}
    >
      {text}
    </SvgText>
  );
}

export function Bat({
  origin,
  angleDeg,
  length,
  opacity = 1,
}: Ray & { opacity?: number }): ReactNode {
  const scale = length / BAT_SHAPE_LENGTH;
  return (
    <G opacity={opacity}>
      <BatShape
        transform={`translate(${origin.x} ${origin.y}) rotate(${angleDeg}) scale(${scale})`}
      />
    </G>
  );
}

export function Ball({ x, y }: Point): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={6} fill={BALL_COLOR} />
      <Path d="M1.5 -5.5Q2 1 -3.5 4.5" fill="none" stroke="#FFFFFF" strokeDasharray="1.4 1" />
    </G>
  );
}

/** A dashed line that an angle is measured from. */
export function ReferenceLine({ origin, angleDeg, length }: Ray): ReactNode {
  const { colors } = useTheme();
  const end = getPolarPoint(origin, length, angleDeg);
  return (
    <Line
      x1={origin.x}
      y1={origin.y}
      x2={end.x}
      y2={end.y}
      stroke={colors.textSecondary}
      strokeDasharray="3 4"
    />
  );
}

export function Arrow({ origin, angleDeg, length }: Ray): ReactNode {
  const { colors } = useTheme();
  return (
    <Path
      d={`M0 0V${length}m-6 -8l6 8l6 -8`}
      transform={`translate(${origin.x} ${origin.y}) rotate(${angleDeg})`}
      fill="none"
      stroke={colors.accent}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface SectorProps {
  center: Point;
  radius: number;
  fromDeg: number;
  toDeg: number;
}

export function AngleSector({ center, radius, fromDeg, toDeg }: SectorProps): ReactNode {
  const { colors } = useTheme();
  const arc = formatArc(center, radius, fromDeg, toDeg);
  return (
    <>
      <Path d={`M${center.x} ${center.y}L${arc}Z`} fill={colors.accent} fillOpacity={0.2} />
      <Path
        d={`M${arc}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}

const styles = StyleSheet.create({
  diagram: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    aspectRatio: DIAGRAM_SIZE.width / DIAGRAM_SIZE.height,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
