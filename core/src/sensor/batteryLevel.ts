/** Returns the percentage of a Battery Level value, or null if it is empty or reserved. */
export function decodeBatteryLevel(bytes: Uint8Array): number | null {
  return bytes.length > 0 && bytes[0] <= 100 ? bytes[0] : null;
}
