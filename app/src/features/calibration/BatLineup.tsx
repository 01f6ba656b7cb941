import { BAT_SIZES, type BatSize } from '@cricket/core/swing/batSizes';
import type { ReactNode } from 'react';
import { SignalRings } from '../../ui/illustrations/SignalRings';
import { useTheme } from '../../ui/theme';
import type { Point } from '../parameters/diagrams/geometry';
import { Bat } from '../parameters/diagrams/shapes';
import { Illustration } from './Illustration';

const GROUND_Y = 262;
const POINTS_PER_CM = 2.6;
const BAT_SPACING = 37;

function getSensorPoint(size: BatSize): Point {
  return {
    x: 30 + BAT_SPACING * BAT_SIZES.indexOf(size),
    y: GROUND_Y - POINTS_PER_CM * size.lengthCm,
  };
}

/** Every bat size to scale, with `selectedSize` lit. Grows to fill the free height. */
export function BatLineup({ selectedSize }: { selectedSize: BatSize }): ReactNode {
  const { isDark } = useTheme();
  const dimmedOpacity = isDark ? 0.2 : 0.35;
  return (
    <Illustration viewBox="0 0 360 290" grass={{ cx: 180, cy: GROUND_Y, rx: 180, ry: 26 }}>
      <SignalRings {...getSensorPoint(selectedSize)} radius={30} />
      {BAT_SIZES.map((size) => (
        <Bat
          key={size.label}
          origin={getSensorPoint(size)}
          angleDeg={0}
          length={POINTS_PER_CM * size.lengthCm}
          opacity={size === selectedSize ? 1 : dimmedOpacity}
        />
      ))}
    </Illustration>
  );
}
