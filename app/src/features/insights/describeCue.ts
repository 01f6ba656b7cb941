import { MIN_CUE_SHOT_COUNT, type CueAssessment } from '@cricket/core/insights/assessCue';
import type { ParameterChange } from '@cricket/core/insights/compareShots';
import { PARAMETER_NAMES, PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { formatCount } from '../../ui/format';
import type { NoticeContent } from '../../ui/Notice';

/** "Backlift angle went up". Empty when nothing changed. */
function describeRealChanges(changes: Record<ParameterName, ParameterChange>): string {
  const names = PARAMETER_NAMES.filter((name) => changes[name].isReal);
  if (names.length === 0) return '';
  const { averageBefore, averageAfter } = changes[names[0]];
  const firstChange = `${PARAMETERS[names[0]].label} went ${averageAfter > averageBefore ? 'up' : 'down'}`;
  return names.length === 1 ? firstChange : `${firstChange}, and ${names.length - 1} more changed`;
}

export function describeCue(assessment: CueAssessment): NoticeContent {
  const counts = `${formatCount(assessment.beforeCount, 'shot')} before this message and ${assessment.afterCount} after`;
  switch (assessment.status) {
    case 'tooFewShots':
      return {
        title: 'Too few shots to tell',
        message: `${counts}. It takes at least ${MIN_CUE_SHOT_COUNT} on each side.`,
        isHighlighted: false,
      };
    case 'differentStrokes':
      return {
        title: 'Too few similar shots to tell',
        message: `${counts}, but mostly different strokes, so a comparison wouldn’t be fair.`,
        isHighlighted: false,
      };
    case 'compared': {
      const realChanges = describeRealChanges(assessment.changes);
      return {
        title: realChanges || 'No clear change',
        message: `${realChanges ? 'Beyond' : 'Within'} normal variation, comparing the same strokes in ${counts}.`,
        isHighlighted: realChanges !== '',
      };
    }
  }
}
