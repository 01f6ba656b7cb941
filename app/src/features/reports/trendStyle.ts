import type { TrendVerdict } from '@cricket/core/insights/assessTrend';
import { PARAMETERS, type BestKind, type ParameterName } from '@cricket/core/swing/parameters';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { IconSource } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme';

export const TREND_LABELS: Record<TrendVerdict, string> = {
  rising: 'A real rise',
  falling: 'A real fall',
  withinVariation: 'Within normal variation',
  tooFewSessions: 'Too early for a trend',
};

/** Only a real trend has an icon. */
export const TREND_ICONS: Partial<Record<TrendVerdict, IconSource>> = {
  rising: TrendingUp,
  falling: TrendingDown,
};

const IMPROVING_TRENDS: Partial<Record<BestKind, TrendVerdict>> = {
  highest: 'rising',
  quickest: 'falling',
};

/** A real trend in a direction or a tilt is neither good nor bad. */
export function getTrendColor(name: ParameterName, trend: TrendVerdict): ColorName {
  if (trend !== 'rising' && trend !== 'falling') return 'textSecondary';
  const improvingTrend = IMPROVING_TRENDS[PARAMETERS[name].bestKind];
  if (!improvingTrend) return 'textPrimary';
  return trend === improvingTrend ? 'accent' : 'warningText';
}
