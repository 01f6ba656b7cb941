import type { Session } from '@cricket/core/contracts/session';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { RunsBadge } from '../../shots/RunsBadge';
import { describeShot } from '../../shots/ShotRow';
import type { ClipShot } from '../clips';

interface ShotSwitcherProps {
  session: Session;
  clipShot: ClipShot;
  /** Null at the first shot. */
  onPrevious: (() => void) | null;
  /** Null at the last shot. */
  onNext: (() => void) | null;
}

export function ShotSwitcher({
  session,
  clipShot: { shot, shotNumber },
  onPrevious,
  onNext,
}: ShotSwitcherProps): ReactNode {
  return (
    <ListRow
      title={`Shot ${shotNumber}`}
      subtitle={describeShot(shot, session)}
      leading={session.scoringOn && <RunsBadge score={shot} size={36} />}
      trailing={
        <Row gap={SPACING.sm}>
          <IconButton
            icon={ChevronLeft}
            label="Previous shot"
            background="surfaceRaised"
            isDisabled={!onPrevious}
            onPress={() => onPrevious?.()}
          />
          <IconButton
            icon={ChevronRight}
            label="Next shot"
            background="surfaceRaised"
            isDisabled={!onNext}
            onPress={() => onNext?.()}
          />
        </Row>
      }
    />
  );
}
