import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { nativeShareSheet } from './nativeShareSheet';

jest.mock('react-native-blob-util', () => {
  const { existsSync, promises } = jest.requireActual('node:fs');
  const { mkdir, writeFile, rm } = promises;
  const unlink = (path) => rm(path, { recursive: true });
  return { fs: { dirs: {}, exists: existsSync, mkdir, writeFile, unlink } };
});

// Behaves as the library does when the user dismisses the sheet.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { dismissedAction: true, success: false };
  }),
}));

const FILE = { fileName: 'shots.csv', mimeType: 'text/csv', text: '\uFEFFअर्जुन\n' };
const { dirs } = BlobUtil.fs;

beforeEach(() => {
  dirs.CacheDir = mkdtempSync(`${tmpdir()}/share-sheet-`);
});
afterEach(() => rmSync(dirs.CacheDir, { recursive: true }));

test('the shared URL holds the text as UTF-8', async () => {
  await nativeShareSheet.shareFile(FILE);

  const [{ url }] = Share.open.mock.lastCall;
  expect(readFileSync(fileURLToPath(url), 'utf8')).toBe(FILE.text);
});

test('dismissing the sheet is not an error', async () => {
  await expect(nativeShareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

test('an export deletes the previous one', async () => {
  await nativeShareSheet.shareFile(FILE);
  await nativeShareSheet.shareFile({ ...FILE, fileName: 'report.csv' });

  expect(readdirSync(`${dirs.CacheDir}/exports`)).toEqual(['report.csv']);
});
