import { findInsight, RECENT_SESSION_COUNT } from '@cricket/core/insights/findInsight';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo, type ReactNode } from 'react';
import { observeSummariesBefore } from '../../database/sessionHistory';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { Notice } from '../../ui/Notice';
import { useUser } from '../profile/useUser';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { describeInsight } from './describeInsight';

export function InsightCard({ session, shots }: SessionWithShots): ReactNode {
  const { speedUnit } = useUser();
  const { data: history, error } = useDatabaseQuery(
    observeSummariesBefore,
    session.playerId,
    session.startedAt,
    RECENT_SESSION_COUNT,
  );
  const { regions } = session.summary;
  const isLoading = !history && !error;
  const insight = useMemo(() => {
    if (isLoading) return null;
    const recentRegions = (history ?? []).map((summary) => summary.regions);
    return findInsight({ shots, regions, recentRegions });
  }, [isLoading, shots, regions, history]);
  return insight && <Notice icon={Lightbulb} {...describeInsight(insight, speedUnit)} />;
}
