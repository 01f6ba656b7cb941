import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCount, formatDay } from '../../../ui/format';
import { Column } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { useToday } from '../../../ui/useToday';
import { getSessionTitle } from '../../sessions/sessionText';
import { COMPARE_COLORS } from '../../shots/DifferenceTable';
import { PictureTag } from '../playback/PictureTag';
import type { PlaybackController } from '../playback/PlaybackController';
import { TrackView } from '../playback/TrackView';
import type { ComparedShot, ComparedShots } from './comparedShots';
import { getPictureLayout } from './pictureLayout';

const LANDSCAPE_ASPECT_RATIO = 16 / 9;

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
  // Of the narrower video.
  const [aspectRatio, setAspectRatio] = useState(LANDSCAPE_ASPECT_RATIO);
  const { isStacked, pictureHeight, resizeMode } = getPictureLayout(
    aspectRatio,
    useWindowDimensions(),
  );
  const isOneSession = shots[0].session.id === shots[1].session.id;
  return (
    <View style={{ flexDirection: isStacked ? 'column' : 'row', columnGap: SPACING.xs }}>
      {shots.map((compared, index) => (
        <Column
          key={index}
          flex={isStacked ? undefined : 1}
          style={{ borderBottomWidth: 3, borderBottomColor: colors[COMPARE_COLORS[index]] }}
        >
          <View style={{ height: pictureHeight }}>
            <TrackView
              controller={controller}
              trackIndex={index}
              label={`Video of shot ${compared.shotNumber}`}
              uri={compared.clip.video.uri}
              renewUri={compared.clip.video.renewUri}
              resizeMode={resizeMode}
              isMuted
              onAspectRatio={(videoRatio) => setAspectRatio((ratio) => Math.min(ratio, videoRatio))}
            >
              <PictureTag text={getTagText(compared)} color={COMPARE_COLORS[index]} />
            </TrackView>
          </View>
          {!isOneSession && (
            <Text
              variant="labelStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.session, { backgroundColor: colors.surfaceRaised }]}
            >
              {formatDay(compared.session.localDate, today)} · {getSessionTitle(compared.session)}
            </Text>
          )}
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  session: { paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
