import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { SettingsPage } from '../services/Bluetooth';

const ANDROID_12_API_LEVEL = 31;

const NEARBY_DEVICES_PERMISSIONS: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];
const LOCATION_PERMISSIONS: Permission[] = ['android.permission.ACCESS_FINE_LOCATION'];

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Android 11 and older require the location permission to scan, and no permission to connect. */
export function isLocationRequired(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;
}

/** Shows no dialog. True on iOS, which reports a refusal as the `Unauthorized` state. */
export async function hasConnectionPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android' || isLocationRequired()) return true;
  const results = await Promise.all(
    NEARBY_DEVICES_PERMISSIONS.map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

/** Does nothing on iOS, which asks by itself. Android shows no dialog for a granted permission. */
export async function requestRuntimePermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await PermissionsAndroid.requestMultiple(
    isLocationRequired() ? LOCATION_PERMISSIONS : NEARBY_DEVICES_PERMISSIONS,
  );
}

export function openSettings(page: SettingsPage): Promise<void> {
  // iOS lets an app open only its own settings page.
  if (Platform.OS !== 'android' || page === 'app') return Linking.openSettings();
  return Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
}
