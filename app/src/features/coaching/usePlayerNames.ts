import { useMemo } from 'react';
import { formatCount } from '../../ui/format';
import { usePlayers } from './playerQueries';

/** The names of the user's linked players by id, in alphabetical order. */
export function usePlayerNames(): Map<string, string> {
  const { data: players } = usePlayers();
  return useMemo(
    () => new Map(players?.map(({ id, displayName }) => [id, displayName])),
    [players],
  );
}

/** "Arjun Rao" or "12 players". Undefined for the user's own id. */
export function usePlayersTitle(playerIds: string[]): string | undefined {
  const playerNames = usePlayerNames();
  return playerIds.length === 1
    ? playerNames.get(playerIds[0])
    : formatCount(playerIds.length, 'player');
}
