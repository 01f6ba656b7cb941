import type { Session } from '@cricket/core/contracts/session';
import ListVideo from 'lucide-react-native/icons/list-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { formatCount } from '../../../ui/format';
import { getSessionTitle } from '../../sessions/sessionText';
import { SessionHeading } from './SessionHeading';

interface ClipsHeadingProps {
  session: Session;
  /** Set when the session and its videos come from the server. */
  playerId?: string;
  clipCount: number;
  isSelecting: boolean;
}

export function ClipsHeading(props: ClipsHeadingProps): ReactNode {
  const { session, playerId, clipCount, isSelecting } = props;
  const navigation = useStackNavigation();
  return (
    <SessionHeading session={session} detail={`${formatCount(clipCount, 'clip')}, auto-cut`}>
      {clipCount > 1 && !isSelecting && (
        <Button
          variant="link"
          title="Play all shots"
          label={`Play all shots of ${getSessionTitle(session)}`}
          icon={ListVideo}
          onPress={() => navigation.navigate('VideoPlayer', { sessionId: session.id, playerId })}
          style={styles.playAll}
        />
      )}
    </SessionHeading>
  );
}

const styles = StyleSheet.create({ playAll: { paddingHorizontal: 0 } });
