/** Bounds the requests of a coach whose whole squad is batting. */
export const MIN_REFETCH_INTERVAL_MS = 1000;

/** When a server process stops, the session channels rejoin first, because they carry the shots. */
export const SQUAD_REJOIN_DELAY_MS = 8000;
