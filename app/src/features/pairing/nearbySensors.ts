import { interpolateNumber } from '@cricket/core/math/scalar';
import type { Advertisement } from '../../services/Bluetooth';

/** The weight of a new reading. Consecutive readings of a bat at rest differ by up to 10 dB. */
const RSSI_SMOOTHING_FACTOR = 0.3;
const OUT_OF_RANGE_TIMEOUT_MS = 6000;

export interface NearbySensor extends Advertisement {
  lastSeenAt: number;
  isInRange: boolean;
}

/** Appends new sensors strongest first. A listed sensor keeps its index, so no row moves under a thumb. */
export function updateNearbySensors(
  sensors: NearbySensor[],
  advertisements: Advertisement[],
  now: number,
): NearbySensor[] {
  const sensorsById = new Map(sensors.map((sensor) => [sensor.deviceId, sensor]));
  for (const advertisement of sortByStrength(advertisements)) {
    const previous = sensorsById.get(advertisement.deviceId) ?? advertisement;
    sensorsById.set(advertisement.deviceId, {
      ...advertisement,
      rssiDbm: interpolateNumber(previous.rssiDbm, advertisement.rssiDbm, RSSI_SMOOTHING_FACTOR),
      batteryPercent: advertisement.batteryPercent ?? previous.batteryPercent,
      lastSeenAt: now,
      isInRange: true,
    });
  }
  return [...sensorsById.values()].map((sensor) => ({
    ...sensor,
    isInRange: now - sensor.lastSeenAt < OUT_OF_RANGE_TIMEOUT_MS,
  }));
}

export function findClosestSensor(sensors: NearbySensor[]): NearbySensor | undefined {
  return sortByStrength(sensors).find(({ isInRange }) => isInRange);
}

function sortByStrength<Sensor extends Advertisement>(sensors: Sensor[]): Sensor[] {
  return [...sensors].sort((a, b) => b.rssiDbm - a.rssiDbm);
}
