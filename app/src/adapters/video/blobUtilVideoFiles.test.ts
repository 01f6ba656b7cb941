import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createThumbnail } from 'react-native-create-thumbnail';
import { Images } from 'react-native-nitro-image';
import { blobUtilVideoFiles as files } from './blobUtilVideoFiles';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/documents' }, df: jest.fn(), exists: jest.fn(), unlink: jest.fn() },
}));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const { fs } = BlobUtil;
const { signal } = new AbortController();
const resizeAsync = jest.fn(async () => ({ saveToFileAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  fs.exists.mockImplementation(async (path) => path === '/documents/a.mp4');
  createThumbnail.mockResolvedValue({ path: '/cache/frame.jpeg', width: 1080, height: 1920 });
  Images.loadFromFileAsync.mockResolvedValue({ resizeAsync });
});

test.each([
  ['ios', { free: 5e9 }],
  ['android', { internal_free: '5000000000', external_free: '-1' }],
])('reads the free space on %s', async (platform, usage) => {
  jest.replaceProperty(Platform, 'OS', platform);
  fs.df.mockResolvedValue(usage);
  expect(await files.getFreeByteCount()).toBe(5e9);
});

test.each([
  ['ios', '/documents/a.mp4'],
  ['android', 'file:///documents/a.mp4'],
])('on %s a thumbnail is read from %s', async (platform, url) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await files.getThumbnailUri('a.mp4', 2500, signal)).toBe(
    'file:///documents/a.mp4.2500.jpg',
  );
  expect(createThumbnail.mock.lastCall[0]).toMatchObject({ url, timeStamp: 2500 });
});

test('a full-size frame is scaled down', async () => {
  await files.getThumbnailUri('a.mp4', 2500, signal);
  expect(resizeAsync).toHaveBeenCalledWith(405, 720);
});

test('a missing video never reaches the thumbnail module', async () => {
  await expect(files.getThumbnailUri('missing.mp4', 0, signal)).rejects.toThrow('does not exist');
  expect(createThumbnail).not.toHaveBeenCalled();
});

test('an aborted thumbnail does not delay the next', async () => {
  const controller = new AbortController();
  const requests = [
    files.getThumbnailUri('a.mp4', 1000, controller.signal),
    files.getThumbnailUri('a.mp4', 2000, signal),
  ];
  controller.abort();
  await Promise.allSettled(requests);
  expect(createThumbnail.mock.calls).toMatchObject([[{ timeStamp: 2000 }]]);
});

test('a missing directory is not unlinked', async () => {
  await files.deleteDirectory('missing');
  expect(fs.unlink).not.toHaveBeenCalled();
});
