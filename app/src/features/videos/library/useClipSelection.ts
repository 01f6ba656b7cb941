import { useState } from 'react';
import { locateShot, type Clip } from '../clips';
import type { ShotReference } from '../videoRoutes';

export interface ClipSelection {
  /** At most two shots. Null outside selection mode. */
  selection: ShotReference[] | null;
  startSelection: () => void;
  cancelSelection: () => void;
  /** A third shot replaces the second, so one shot can be compared with several in turn. */
  toggleShot: (shot: ShotReference) => void;
}

/** A selected shot that leaves `clips` leaves the selection. */
export function useClipSelection(clips: Clip<unknown>[]): ClipSelection {
  const [storedSelection, setSelection] = useState<ShotReference[] | null>(null);
  const selection = storedSelection?.filter(({ shotId }) => locateShot(clips, shotId)) ?? null;

  function toggleShot(shot: ShotReference): void {
    const selectedShots = selection ?? [];
    const otherShots = selectedShots.filter(({ shotId }) => shotId !== shot.shotId);
    const wasSelected = otherShots.length < selectedShots.length;
    setSelection(wasSelected ? otherShots : [...selectedShots.slice(0, 1), shot]);
  }

  return {
    selection,
    startSelection: () => setSelection([]),
    cancelSelection: () => setSelection(null),
    toggleShot,
  };
}
