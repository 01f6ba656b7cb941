import type { Calibration } from '@cricket/core/contracts/session';
import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { commitChanges, Table } from './Table';

export interface PairedSensor {
  /** The serial number, which is the same on every phone. */
  id: string;
  /** The Bluetooth id, which is valid on this phone only. */
  deviceId: string;
  name: string;
  firmware: string;
  lastBattery: number;
  pairedAt: number;
  /** Null until the player calibrates. */
  calibration: Calibration | null;
}

/** Holds at most one row. */
export const sensorsTable = new Table<PairedSensor>('sensors', {
  deviceId: { type: 'string' },
  name: { type: 'string' },
  firmware: { type: 'string' },
  lastBattery: { type: 'number' },
  pairedAt: { type: 'number' },
  calibration: { type: 'json' },
});

export const SENSOR_TABLES = [sensorsTable];

export function observePairedSensor(database: Database): Observable<PairedSensor | null> {
  return sensorsTable.observeRows(database).pipe(map(([sensor]) => sensor ?? null));
}

export async function getPairedSensor(database: Database): Promise<PairedSensor | null> {
  const [sensor] = await sensorsTable.getRows(database);
  return sensor ?? null;
}

export function replacePairedSensor(database: Database, sensor: PairedSensor): Promise<void> {
  return database.write(() =>
    commitChanges(
      database,
      sensorsTable.prepareDelete(database, Q.where('id', Q.notEq(sensor.id))),
      sensorsTable.prepareUpsert(database, [sensor]),
    ),
  );
}

export function updatePairedSensor(
  database: Database,
  changes: Partial<Omit<PairedSensor, 'id'>>,
): Promise<void> {
  return database.write(async () => {
    const sensor = await getPairedSensor(database);
    if (sensor)
      await commitChanges(
        database,
        sensorsTable.prepareUpsert(database, [{ ...sensor, ...changes }]),
      );
  });
}

export function deletePairedSensor(database: Database): Promise<void> {
  return database.write(() => commitChanges(database, sensorsTable.prepareDelete(database)));
}
