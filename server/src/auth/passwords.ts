import { hash, verify } from '@node-rs/argon2';

/** Uses argon2id, the library's default. NFKC gives one hash for a character that keyboards encode differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which addresses are registered. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
