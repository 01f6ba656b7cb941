import { lte } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { rateLimitCounters } from '../rateLimits/tables';
import { resetCodes, signIns, signInTombstones } from './tables';

const PURGE_INTERVAL_MS = 60 * 60_000;

async function purgeExpiredRows({ database, getTime }: Dependencies): Promise<void> {
  const expiryColumns = [
    signIns.expiresAt,
    signInTombstones.expiresAt,
    resetCodes.expiresAt,
    rateLimitCounters.expire,
  ];
  for (const column of expiryColumns)
    await database.delete(column.table).where(lte(column, getTime()));
}

/** Purges at start-up and then every `PURGE_INTERVAL_MS`. Several processes can do so at once. */
export function scheduleExpiredRowPurge(server: FastifyInstance, dependencies: Dependencies): void {
  const runPurge = (): Promise<void> =>
    purgeExpiredRows(dependencies).catch((error) =>
      server.log.error(error, 'purge of expired rows failed'),
    );
  const interval = setInterval(runPurge, PURGE_INTERVAL_MS).unref();
  server.addHook('onReady', runPurge);
  server.addHook('onClose', async () => clearInterval(interval));
}
