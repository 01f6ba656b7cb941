import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { StumpsIllustration } from '../../../ui/illustrations/StumpsIllustration';
import { LiveBadge } from '../../../ui/LiveBadge';
import { Numeral } from '../../../ui/Numeral';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useUser } from '../../profile/useUser';
import { describeTotal, formatAverage, formatScore } from '../../sessions/sessionText';
import { SmallSwing } from '../../swing/SmallSwing';
import { toSessionTarget, type LivePlayer } from '../liveQueries';
import { describeProgress } from './describeProgress';
import { useSwing } from './useSwing';

export function LiveNowCard(props: LivePlayer): ReactNode {
  const { displayName, session, latestShot } = props;
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const canShowSwing = !useHasLargeText();
  const { summary } = session;
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {canShowSwing && (
        <View style={styles.swing}>
          {latestShot ? (
            <LatestSwing session={session} shot={latestShot} />
          ) : (
            <StumpsIllustration />
          )}
        </View>
      )}
      <Column gap={SPACING.md} style={styles.content}>
        <Column gap={SPACING.sm} style={canShowSwing && styles.besideSwing}>
          <View style={styles.atStart}>
            <LiveBadge text="Live now" />
          </View>
          <Column>
            <Text variant="rowTitle" numberOfLines={2}>
              {displayName}
            </Text>
            {session.scoringOn ? (
              <Numeral
                size="card"
                fitLength={5}
                value={formatScore(summary)}
                aria-label={describeTotal(summary)}
              />
            ) : (
              <Numeral
                size="card"
                value={formatAverage(summary, 'maxBatSpeed', speedUnit)}
                unit="avg"
              />
            )}
            <Text variant="caption" color="textSecondary">
              {describeProgress(props, speedUnit)}
            </Text>
          </Column>
        </Column>
        <Button
          isCompact
          title="Watch live"
          label={`Watch ${displayName} live`}
          icon={Eye}
          onPress={() => navigation.navigate('WatchLive', toSessionTarget(session))}
          style={styles.atStart}
        />
      </Column>
    </View>
  );
}

function LatestSwing({ session, shot }: { session: Session; shot: Shot }): ReactNode {
  const swing = useSwing(session, shot);
  return swing && <SmallSwing {...swing} />;
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, borderRadius: RADII.card, overflow: 'hidden' },
  // On the card, Yoga would subtract this padding before it resolves the swing's percentage width.
  content: { padding: SPACING.lg },
  swing: { position: 'absolute', top: SPACING.lg, bottom: 0, right: 0, width: '52%' },
  besideSwing: { width: '48%' },
  atStart: { alignSelf: 'flex-start' },
});
