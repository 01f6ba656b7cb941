import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { IconSource } from '../../ui/Icon';

const LOW_BATTERY_PERCENT = 20;
const HIGH_BATTERY_PERCENT = 70;

export function isBatteryLow(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent < LOW_BATTERY_PERCENT;
}

export function getBatteryIcon(batteryPercent: number | null): IconSource {
  if (batteryPercent === null) return Battery;
  if (isBatteryLow(batteryPercent)) return BatteryLow;
  return batteryPercent < HIGH_BATTERY_PERCENT ? BatteryMedium : BatteryFull;
}

export function formatBattery(batteryPercent: number | null): string {
  if (batteryPercent === null) return 'Unknown';
  return isBatteryLow(batteryPercent) ? `${batteryPercent}% · Low` : `${batteryPercent}%`;
}
