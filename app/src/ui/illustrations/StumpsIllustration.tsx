import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme';
import { BatShape, WillowGradient } from './BatShape';
import { SignalRings } from './SignalRings';

const STUMP_POSITIONS = [104, 136, 168];

/** A bat with its sensor, leaning on the stumps. Grows to fill the free height. */
export function StumpsIllustration(): ReactNode {
  const { colors, isDark } = useTheme();
  const [willowId, grassId] = [useId(), useId()];
  const grassColor = isDark ? '#1F6B41' : '#A9CE8A';
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 360 400" style={StyleSheet.absoluteFill}>
        <Defs>
          <WillowGradient id={willowId} />
          <RadialGradient id={grassId}>
            <Stop offset="0" stopColor={grassColor} />
            <Stop offset="1" stopColor={grassColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={180} cy={215} r={180} fill={`url(#${grassId})`} opacity={0.25} />
        <Ellipse cx={180} cy={338} rx={180} ry={62} fill={`url(#${grassId})`} />
        <Ellipse cx={180} cy={328} rx={165} ry={1.3} fill="#FFFFFF" opacity={0.55} />
        <SignalRings x={176} y={62} radius={60} />
        {STUMP_POSITIONS.map((x) => (
          <G key={x}>
            <Path d={`M${x} 328h12l-34 46h-14z`} fill="#000000" opacity={isDark ? 0.3 : 0.12} />
            <Rect x={x} y={111} width={12} height={218} rx={4} fill={`url(#${willowId})`} />
            <Rect x={x} y={153} width={12} height={34} fill="#12805F" />
          </G>
        ))}
        <Path d="M113 109h24M147 109h24" stroke="#E9D3A0" strokeWidth={5.5} strokeLinecap="round" />
        <Ellipse cx={246} cy={353} rx={34} ry={6} fill="#000000" opacity={isDark ? 0.35 : 0.15} />
        <BatShape transform="translate(176 62) rotate(-14.5)" />
        <Ellipse cx={76} cy={357} rx={18} ry={4} fill="#000000" opacity={isDark ? 0.35 : 0.15} />
        <Circle cx={80} cy={343} r={15} fill={isDark ? '#E8EDE6' : colors.danger} />
        <Path
          d="M83 329q0 14 -12 25M88 331q0 14 -12 26"
          fill="none"
          stroke={isDark ? '#12805F' : '#FFFFFF'}
          strokeWidth={1.2}
          strokeDasharray="2 1.5"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 150, maxHeight: 400 } });
