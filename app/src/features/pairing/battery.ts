const LOW_BATTERY_PERCENT = 20;

export function isBatteryLow(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent < LOW_BATTERY_PERCENT;
}

export function formatBattery(batteryPercent: number | null): string {
  if (batteryPercent === null) return 'Unknown';
  return isBatteryLow(batteryPercent) ? `${batteryPercent}% · Low` : `${batteryPercent}%`;
}
