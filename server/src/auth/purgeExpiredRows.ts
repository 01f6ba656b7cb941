import { lte } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { rateLimitCounters } from '../rateLimits/tables';
import { resetCodes, signIns, signInTombstones } from './tables';

export async function purgeExpiredRows({ database, getTime }: Dependencies): Promise<void> {
  const expiryColumns = [
    signIns.expiresAt,
    signInTombstones.expiresAt,
    resetCodes.expiresAt,
    rateLimitCounters.expire,
  ];
  for (const column of expiryColumns)
    await database.delete(column.table).where(lte(column, getTime()));
}
