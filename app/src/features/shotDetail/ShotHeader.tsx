import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StackHeader } from '../../ui/Header';
import { StatusPill } from '../../ui/StatusPill';
import { describeShot } from '../shots/ShotRow';
import { ShotClipButton } from '../videos/ShotClipButton';
import { ComparePill } from './ComparePill';
import type { ComparisonControl } from './useComparison';

const BEST_SWING_TITLE = 'Best swing';

interface ShotHeaderProps extends ComparisonControl {
  session: Session;
  shot: Shot;
  shotNumber: number;
  bestShotId: string | undefined;
}

export function ShotHeader({
  session,
  shot,
  shotNumber,
  bestShotId,
  comparison,
  compareWith,
}: ShotHeaderProps): ReactNode {
  function renderPill(): ReactNode {
    if (comparison) {
      const title = comparison.shotId === bestShotId ? BEST_SWING_TITLE : comparison.title;
      return <ComparePill title={title} isChecked onPress={() => compareWith(null)} />;
    }
    if (bestShotId === shot.id)
      return <StatusPill text="Personal best" icon={Trophy} color="accent" />;
    return (
      bestShotId && (
        <ComparePill
          title={BEST_SWING_TITLE}
          isChecked={false}
          onPress={() => compareWith(bestShotId)}
        />
      )
    );
  }

  return (
    <StackHeader title={`Shot ${shotNumber}`} subtitle={describeShot(shot, session)}>
      {renderPill()}
      <ShotClipButton session={session} shot={shot} />
    </StackHeader>
  );
}
