/** Holds one secret in the keychain. */
export interface SecureStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
