import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { getCenteredViewBox } from '../../field/fieldGeometry';
import { Outfield } from '../../field/Outfield';
import { ShotLines } from '../../field/ShotLines';

const VIEW_SIZE = 110;
const FIELD_RADIUS = 44;
/** With the score game off, every line reaches the boundary. */
const UNSCORED_RESULT = { runs: 4, isOut: false } as const;

interface ShotDirectionPictureProps {
  session: Session;
  shot: Shot;
  style: StyleProp<ViewStyle>;
}

/** Replaces the thumbnail of a video on the server, which would cost a download for each tile. */
export function ShotDirectionPicture({
  session,
  shot,
  style,
}: ShotDirectionPictureProps): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={getCenteredViewBox(VIEW_SIZE)}>
        <Outfield radius={FIELD_RADIUS} />
        <ShotLines
          scores={[session.scoringOn ? shot : { ...shot, ...UNSCORED_RESULT }]}
          radius={FIELD_RADIUS}
          battingHand={session.battingHand}
          isDetailed
        />
      </Svg>
    </View>
  );
}
