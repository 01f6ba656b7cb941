import { customType } from 'drizzle-orm/pg-core';

/** A timestamptz column that is read and written as milliseconds since the Unix epoch. */
export const epochTime = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (time) => new Date(time).toISOString(),
  fromDriver: (text) => Date.parse(text),
});
