import type { SpeedUnit } from '@cricket/core/contracts/user';
import { MIN_INSIGHT_SHOT_COUNT, type Insight } from '@cricket/core/insights/findInsight';
import { formatValueWithUnit } from '@cricket/core/swing/units';
import type { NoticeContent } from '../../ui/Notice';

export function describeInsight(insight: Insight, speedUnit: SpeedUnit): NoticeContent {
  const formatSpeed = (speedKmh: number): string =>
    formatValueWithUnit('maxBatSpeed', speedKmh, speedUnit);
  switch (insight.kind) {
    case 'tiring':
      return {
        title: 'You tired late on',
        message: `The same strokes were ${formatSpeed(insight.differenceKmh)} slower in the second half. Try a short break halfway.`,
        isHighlighted: true,
      };
    case 'slowStart':
      return {
        title: 'You sped up as you settled in',
        message: `The same strokes were ${formatSpeed(insight.differenceKmh)} faster in the second half. Try ten shadow swings before you start.`,
        isHighlighted: true,
      };
    case 'gain':
      return {
        title: 'A real gain in bat speed',
        message: `You swung ${formatSpeed(insight.differenceKmh)} faster than in recent sessions, more than your usual ups and downs.`,
        isHighlighted: true,
      };
    case 'earlyPeak':
      return {
        title: 'Your top speed is missing the ball',
        message: `At impact the bat was ${formatSpeed(insight.differenceKmh)} below its peak, often a sign of swinging early. Let the ball come.`,
        isHighlighted: true,
      };
    case 'neglectedSide':
      return {
        title: `There are runs on the ${insight.side} side`,
        message: `${insight.sideShotCount || 'None'} of your ${insight.shotCount} attacking shots went there. Give it an over or two next time.`,
        isHighlighted: true,
      };
    case 'nothingToClaim':
      return {
        title: 'Nothing stands out',
        message: 'No pattern here is clear enough to tell from normal shot-to-shot variation.',
        isHighlighted: false,
      };
    case 'tooFewShots':
      return {
        title: 'Too few shots to spot a pattern',
        message: `An insight needs at least ${MIN_INSIGHT_SHOT_COUNT} shots in a session.`,
        isHighlighted: false,
      };
  }
}
