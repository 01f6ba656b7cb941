import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { Arrow } from '../parameters/diagrams/shapes';
import { GROUND_Y, SWING_CENTER, SwingingBat, SwingTrail } from '../parameters/diagrams/SideView';
import { Illustration } from './Illustration';

const BAT_ANGLES_DEG = [140, 100, 52, 0, -58, -118];

/** A straight drive from the side, as a multiple exposure. Grows to fill the free height. */
export function DriveIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration
      viewBox="44 16 240 192"
      grass={{ cx: SWING_CENTER.x, cy: GROUND_Y + 4, rx: 120, ry: 18 }}
    >
      {[0, 1, 2].map((index) => (
        <Rect
          key={index}
          x={56 + 6 * index}
          y={GROUND_Y - 56 - 2 * index}
          width={3}
          height={62}
          rx={1.5}
          fill={colors.pitch}
        />
      ))}
      <SwingTrail fromDeg={150} toDeg={-118} />
      {BAT_ANGLES_DEG.map((angleDeg, index) => (
        <SwingingBat
          key={angleDeg}
          angleDeg={angleDeg}
          opacity={(index + 1) / BAT_ANGLES_DEG.length}
        />
      ))}
      <Arrow origin={{ x: 224, y: GROUND_Y - 8 }} angleDeg={-90} length={52} />
    </Illustration>
  );
}
