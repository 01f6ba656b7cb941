import type { Calibration } from '@cricket/core/contracts/session';
import type { SensorCursor } from '@cricket/core/sensor/sensorEvents';
import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { recordingsTable } from './recordings';
import { commitChanges, Table, type Change } from './Table';

export interface PairedSensor {
  /** The serial number, which is the same on every phone. */
  id: string;
  /** The Bluetooth id, which is valid on this phone only. */
  deviceId: string;
  name: string;
  firmware: string;
  lastBattery: number;
  pairedAt: number;
  /** Only the values that the player chose or measured. Null before any. */
  calibration: Partial<Calibration> | null;
}

/** Completes the sensor's calibration with the defaults. */
export function getCalibration({ calibration }: PairedSensor): Calibration {
  return { ...DEFAULT_CALIBRATION, ...calibration };
}

/** True once the drives have measured the angles. A bat size alone does not count. */
export function isCalibrated({ calibration }: PairedSensor): boolean {
  return calibration?.mountAngleDeg !== undefined;
}

/** Holds at most one row. */
const sensorsTable = new Table<PairedSensor>('sensors', {
  deviceId: { type: 'string' },
  name: { type: 'string' },
  firmware: { type: 'string' },
  lastBattery: { type: 'number' },
  pairedAt: { type: 'number' },
  calibration: { type: 'json' },
});

/** The calibration of each sensor that was paired before, by serial number. */
const formerSensorsTable = new Table<Pick<PairedSensor, 'id' | 'calibration'>>('formerSensors', {
  calibration: { type: 'json' },
});

export const SENSOR_TABLES = [sensorsTable, formerSensorsTable, recordingsTable];

export function observePairedSensor(database: Database): Observable<PairedSensor | null> {
  return sensorsTable.observeRows(database).pipe(map(([sensor]) => sensor ?? null));
}

export async function getPairedSensor(database: Database): Promise<PairedSensor | null> {
  const [sensor] = await sensorsTable.getRows(database);
  return sensor ?? null;
}

/** Returns the calibration of a sensor that is paired now or was paired before. */
export async function findCalibration(
  database: Database,
  sensorId: string,
): Promise<PairedSensor['calibration']> {
  const sensor =
    (await sensorsTable.findRow(database, sensorId)) ??
    (await formerSensorsTable.findRow(database, sensorId));
  return sensor?.calibration ?? null;
}

export function replacePairedSensor(database: Database, sensor: PairedSensor): Promise<void> {
  return database.write(() =>
    commitChanges(
      database,
      prepareFormerSensor(database),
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
  return database.write(() =>
    commitChanges(database, prepareFormerSensor(database), sensorsTable.prepareDelete(database)),
  );
}

async function prepareFormerSensor(database: Database): Promise<Change[]> {
  return formerSensorsTable.prepareUpsert(database, await sensorsTable.getRows(database));
}

export async function getSensorCursor(
  database: Database,
  sensorId: string,
): Promise<SensorCursor | null> {
  return (await database.localStorage.get<SensorCursor>(getCursorKey(sensorId))) ?? null;
}

export function saveSensorCursor(
  database: Database,
  sensorId: string,
  cursor: SensorCursor,
): Promise<void> {
  return database.localStorage.set(getCursorKey(sensorId), cursor);
}

function getCursorKey(sensorId: string): string {
  return `sensorCursor:${sensorId}`;
}
