/** Groups of several players keep their order. Those of one player follow, in the order of `playerIds`. */
export function sortSharedFirst<Row>(
  groups: Row[][],
  playerIds: string[],
  getPlayerId: (row: Row) => string,
): Row[][] {
  const indexesById = Object.fromEntries(playerIds.map((id, index) => [id, index]));
  const getRank = (group: Row[]): number =>
    group.length > 1 ? -1 : indexesById[getPlayerId(group[0])];
  return [...groups].sort((a, b) => getRank(a) - getRank(b));
}
