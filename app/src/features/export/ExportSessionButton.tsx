import { createShotTable } from '@cricket/core/export/createShotTable';
import type { ReactNode } from 'react';
import { useUser } from '../profile/useUser';
import { getSessionTitle } from '../sessions/sessionText';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { ExportButton } from './ExportButton';

/** Renders nothing for a session without shots. */
export function ExportSessionButton({ session, shots }: SessionWithShots): ReactNode {
  const { speedUnit } = useUser();
  if (shots.length === 0) return null;
  const titledSession = { ...session, name: getSessionTitle(session) };
  return (
    <ExportButton
      label="Export shots"
      createTable={() => createShotTable(titledSession, shots, speedUnit)}
    />
  );
}
