import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { SettingsPage } from '../services/Bluetooth';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Empty on iOS, which asks by itself and reports a refusal as the `Unauthorized` state. */
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** Shows no dialog. */
export async function hasRuntimePermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestRuntimePermissions(): Promise<void> {
  if (await hasRuntimePermissions()) return;
  await PermissionsAndroid.requestMultiple(getRuntimePermissions());
}

export function openSettings(page: SettingsPage): Promise<void> {
  // iOS lets an app open only its own settings page.
  if (Platform.OS !== 'android' || page === 'app') return Linking.openSettings();
  return Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
}
