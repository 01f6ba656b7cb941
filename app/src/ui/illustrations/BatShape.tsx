import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const GRIP_RIBS = Array.from({ length: 15 }, (_, index) => `M-6 ${12 + index * 5.6}l12 -2.5`).join(
  '',
);

/** The rounded shading of willow, across the width of a shape. */
export function WillowGradient({ id }: { id: string }): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
      <Stop offset="0" stopColor="#F7EBC9" />
      <Stop offset="0.55" stopColor="#E9D3A0" />
      <Stop offset="1" stopColor="#B4955A" />
    </LinearGradient>
  );
}

/** An SVG group: a bat 300 long that hangs from its sensor at the origin. */
export function BatShape({ transform }: { transform: string }): ReactNode {
  const willowId = useId();
  return (
    <G transform={transform}>
      <Defs>
        <WillowGradient id={willowId} />
      </Defs>
      <Path
        d="M-6 92C-6 104 -19 104 -19 120V288Q-19 300 -6 300H6Q19 300 19 288V120C19 104 6 104 6 92Z"
        fill={`url(#${willowId})`}
      />
      <Path
        d="M-11 180V292M-4 184V296M4 184V296M11 180V292"
        stroke="#B4955A"
        strokeWidth={0.5}
        opacity={0.45}
      />
      <Path d="M-15 130L0 122L15 130V166L0 178L-15 166Z" fill="#0B4D3A" />
      <Path d="M-15 137L0 151L15 137V149L0 163L-15 149Z" fill="#C9F73A" />
      <Rect x={-6} y={4} width={12} height={92} rx={3} fill="#14946F" />
      <Rect x={2} y={4} width={4} height={92} rx={2} fill="#0B6B50" />
      <Path d={GRIP_RIBS} stroke="#07503B" strokeWidth={1} />
      <Rect
        x={-8.5}
        y={-7}
        width={17}
        height={15}
        rx={4.5}
        fill="#EEF2EA"
        stroke="#8A9A8E"
        strokeWidth={0.5}
      />
      <Rect x={-8.5} y={-1.5} width={17} height={4.5} fill="#0A1A0F" />
      <Rect x={-4} y={-0.4} width={8} height={2.2} rx={1.1} fill="#C9F73A" />
    </G>
  );
}
