import type { Drill } from '@cricket/core/contracts/session';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { setItemDone } from '../../database/scheduleItems';
import { useDatabase } from '../../database/useDatabaseQuery';
import { CheckMark } from '../../ui/CheckMark';
import { ErrorText } from '../../ui/ErrorText';
import { formatCount } from '../../ui/format';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

/** Counts a live session's shots towards the drill's target, and marks the schedule item done on reaching it. */
export function DrillProgress({
  drill,
  shotCount,
}: {
  drill: Drill;
  shotCount: number;
}): ReactNode {
  const database = useDatabase();
  const isComplete = shotCount >= drill.targetShots;
  const { mutate: markDone, error } = useMutation({
    mutationFn: () => setItemDone(database, drill.scheduleItemId, true),
  });

  useEffect(() => {
    if (isComplete) markDone();
  }, [isComplete, markDone]);

  return (
    <Column style={{ paddingBottom: SPACING.sm }}>
      <Row gap={SPACING.sm}>
        {isComplete && <CheckMark />}
        <Text
          variant="heading"
          color={isComplete ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {isComplete ? 'Drill done' : `${shotCount} of ${formatCount(drill.targetShots, 'shot')}`}
        </Text>
        <Column flex={1}>
          <ProgressBar fraction={shotCount / drill.targetShots} />
        </Column>
      </Row>
      <ErrorText
        message={getErrorMessage(
          error,
          'The drill couldn’t be marked done. Tick it in your schedule.',
        )}
      />
    </Column>
  );
}
