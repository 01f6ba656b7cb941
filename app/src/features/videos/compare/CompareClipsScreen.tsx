import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { FallbackScreen } from '../../../navigation/FallbackScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { StackHeader } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { getSessionTitle } from '../../sessions/sessionText';
import { useSessionFootage } from '../useSessionFootage';
import { findComparedShot } from './comparedShots';
import { ComparePlayer } from './ComparePlayer';

export function CompareClipsScreen({ route }: ScreenProps<'CompareClips'>): ReactNode {
  const { params } = route;
  const firstQuery = useSessionFootage(params.first);
  const secondQuery = useSessionFootage(params.second);
  const first = firstQuery.data && findComparedShot(firstQuery.data, params.first.shotId);
  const second = secondQuery.data && findComparedShot(secondQuery.data, params.second.shotId);
  const [isSwapped, setIsSwapped] = useState(false);
  if (!first) return <FallbackScreen title="Video" query={firstQuery} />;
  if (!second) return <FallbackScreen title="Video" query={secondQuery} />;

  const isOneSession = first.session.id === second.session.id;
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Compare"
          subtitle={`${isOneSession ? getSessionTitle(first.session) : 'Two sessions'} · aligned at impact`}
        >
          <IconButton
            icon={ArrowLeftRight}
            label="Swap sides"
            onPress={() => setIsSwapped(!isSwapped)}
          />
        </StackHeader>
      }
    >
      <ComparePlayer
        key={String(isSwapped)}
        shots={isSwapped ? [second, first] : [first, second]}
      />
    </Screen>
  );
}
