import type { ReactNode } from 'react';
import { QueryFallback } from '../../ui/QueryView';
import { useCoach, useCoachRefresh } from './coachQueries';
import { InviteCodeForm } from './InviteCodeForm';
import { LinkedCoach } from './LinkedCoach';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function CoachLinkView(): ReactNode {
  const coach = useCoach();
  const refresh = useCoachRefresh();
  useRefetchOnFocus(refresh);
  if (coach) return <LinkedCoach coach={coach} />;
  // A new phone remembers no coach, so only the server can say that there is none.
  return refresh.data === null ? <InviteCodeForm /> : <QueryFallback query={refresh} />;
}
