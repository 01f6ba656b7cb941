import { ApiError } from '../contracts/ApiError';

export function requireLinkedPlayers(playerIds: string[], linkedPlayerIds: string[]): void {
  if (!playerIds.every((id) => linkedPlayerIds.includes(id))) {
    throw new ApiError('notFound', 'A player you chose is no longer linked to you.');
  }
}
