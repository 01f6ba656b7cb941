import type { FastifyInstance } from 'fastify';
import { purgeExpiredRows } from './auth/purgeExpiredRows';
import type { Dependencies } from './dependencies';
import { markInterruptedSessions } from './sessions/markInterruptedSessions';

const MAINTENANCE_INTERVAL_MS = 60 * 60_000;

/** Runs at start-up and then every `MAINTENANCE_INTERVAL_MS`. Several processes can do so at once. */
export function scheduleMaintenance(server: FastifyInstance, dependencies: Dependencies): void {
  async function runMaintenance(): Promise<void> {
    try {
      await purgeExpiredRows(dependencies);
      await markInterruptedSessions(dependencies.database);
    } catch (error) {
      server.log.error(error, 'maintenance failed');
    }
  }
  const interval = setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS).unref();
  server.addHook('onReady', runMaintenance);
  server.addHook('onClose', async () => clearInterval(interval));
}
