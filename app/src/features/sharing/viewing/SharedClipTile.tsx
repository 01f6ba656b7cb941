import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Icon } from '../../../ui/Icon';
import { RADII } from '../../../ui/theme';
import { getCenteredViewBox } from '../../field/fieldGeometry';
import { Outfield } from '../../field/Outfield';
import { ShotLines } from '../../field/ShotLines';
import type { ClipTileProps } from '../../videos/library/ClipTarget';
import { TileFrame } from '../../videos/library/ClipTile';
import { OVERLAY_COLORS } from '../../videos/OverlayTheme';

const VIEW_SIZE = 110;
const FIELD_RADIUS = 44;

/** Shows where the shot went, because a frame of a remote video would cost a download for each tile. */
export function SharedClipTile(props: ClipTileProps<unknown>): ReactNode {
  const { session, clipShot } = props;
  return (
    <TileFrame {...props}>
      <View aria-hidden style={styles.picture}>
        <Svg width="100%" height="100%" viewBox={getCenteredViewBox(VIEW_SIZE)}>
          <Outfield radius={FIELD_RADIUS} />
          <ShotLines
            scores={[clipShot.shot]}
            radius={FIELD_RADIUS}
            battingHand={session.battingHand}
            isDetailed={session.scoringOn}
          />
        </Svg>
        <View style={styles.playMark}>
          <Icon source={Play} size={12} isFilled />
        </View>
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, backgroundColor: OVERLAY_COLORS.surface },
  playMark: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 6,
    borderRadius: RADII.full,
    backgroundColor: OVERLAY_COLORS.surfaceRaised,
  },
});
