import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

const MAIL_DIRECTORY = 'test-results/mail';

/** Passes the latest mail of each recipient from the server's process to the test workers. */
export async function writeMail({ to, text }) {
  const filePath = `${MAIL_DIRECTORY}/${to}`;
  await mkdir(MAIL_DIRECTORY, { recursive: true });
  await writeFile(`${filePath}.partial`, text);
  await rename(`${filePath}.partial`, filePath);
}

export async function waitForResetCode(email) {
  const filePath = `${MAIL_DIRECTORY}/${email}`;
  await expect.poll(() => existsSync(filePath)).toBe(true);
  return (await readFile(filePath, 'utf8')).match(/\d{6}/)[0];
}
