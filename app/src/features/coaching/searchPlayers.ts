import type { Player } from '@cricket/core/contracts/coaching';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Keeps the players whose name contains every word of `searchText`, ignoring case, accents and apostrophes. */
export function searchPlayers(players: Player[], searchText: string): Player[] {
  const words = normalizeText(searchText).split(/\s+/);
  return players.filter(({ displayName }) =>
    words.every((word) => normalizeText(displayName).includes(word)),
  );
}
