import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatCount, formatDay } from '../../../ui/format';
import { Column, Row } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { useToday } from '../../../ui/useToday';
import { getSessionTitle } from '../../sessions/sessionText';
import { COMPARE_COLORS } from '../../shots/DifferenceTable';
import { OVERLAY_COLORS } from '../OverlayTheme';
import { PictureTag } from '../playback/PictureTag';
import type { PlaybackController } from '../playback/PlaybackController';
import { TrackView } from '../playback/TrackView';
import type { ComparedShot, ComparedShots } from './comparedShots';

/** A wider video is cropped to its middle, where the batter stands. */
const MAX_ASPECT_RATIO = 0.86;
const MAX_HEIGHT_FRACTION = 0.42;

function getTagText({ shot, shotNumber, session }: ComparedShot): string {
  if (!session.scoringOn) return `Shot ${shotNumber}`;
  return `Shot ${shotNumber} · ${shot.isOut ? 'Out' : formatCount(shot.runs, 'run')}`;
}

interface ComparePicturesProps {
  controller: PlaybackController;
  shots: ComparedShots;
}

export function ComparePictures({ controller, shots }: ComparePicturesProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(MAX_ASPECT_RATIO);
  const isOneSession = shots[0].session.id === shots[1].session.id;
  return (
    <Row
      align="stretch"
      gap={SPACING.xs}
      style={{ height: Math.min(width / 2 / aspectRatio, MAX_HEIGHT_FRACTION * height) }}
    >
      {shots.map((compared, index) => (
        <Column
          key={index}
          flex={1}
          style={{ borderBottomWidth: 3, borderBottomColor: colors[COMPARE_COLORS[index]] }}
        >
          <TrackView
            controller={controller}
            trackIndex={index}
            label={`Video of shot ${compared.shotNumber}`}
            uri={compared.clip.video.uri}
            renewUri={compared.clip.video.renewUri}
            resizeMode="cover"
            isMuted
            onAspectRatio={(videoRatio) => setAspectRatio((ratio) => Math.min(ratio, videoRatio))}
          >
            <PictureTag text={getTagText(compared)} color={COMPARE_COLORS[index]} />
            {!isOneSession && (
              <Text
                variant="labelStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.session}
              >
                {formatDay(compared.session.localDate, today)} · {getSessionTitle(compared.session)}
              </Text>
            )}
          </TrackView>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  session: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
});
