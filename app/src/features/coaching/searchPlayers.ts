import type { Player } from '@cricket/core/contracts/coaching';

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Keeps the players whose name contains every word of `searchText`, ignoring case, accents and apostrophes. */
export function searchPlayers(players: Player[], searchText: string): Player[] {
  const words = foldText(searchText).split(/\s+/);
  return players.filter(({ displayName }) =>
    words.every((word) => foldText(displayName).includes(word)),
  );
}
