import { dirname } from 'node:path';
import BlobUtil from 'react-native-blob-util';
import { sendRangeWithBlobUtil } from './blobUtilRangeSender';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {} },
  wrap: (path) => `ReactNativeBlobUtil-file://${path}`,
}));
jest.mock('./video/blobUtilVideoFiles', () => ({ toAbsolutePath: (path) => `/documents/${path}` }));

const slicePaths = new Set();
let controller;

/** Like the library, returns a promise whose `cancel` method rejects it. */
function mockFetch(settleTask) {
  BlobUtil.fetch = jest.fn(() => {
    let cancel;
    const task = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      setTimeout(() => settleTask(resolve, reject));
    });
    return Object.assign(task, { cancel });
  });
}

function sendRange() {
  return sendRangeWithBlobUtil({
    url: 'https://example.com/uploads/id',
    headers: {},
    range: { localPath: 'recording.mp4', start: 3e9, end: 3e9 + 100 },
    signal: controller.signal,
  });
}

beforeEach(() => {
  controller = new AbortController();
  slicePaths.clear();
  Object.assign(BlobUtil.fs, {
    slice: jest.fn(async (_, slicePath) => slicePaths.add(slicePath)),
    exists: async (path) => slicePaths.has(path),
    unlink: async (path) => slicePaths.delete(path) || Promise.reject(new Error('not deleted')),
  });
  mockFetch((resolve) =>
    resolve({ info: () => ({ status: 204, headers: { 'upload-offset': '7' } }) }),
  );
});

test('sends a copy of the range, not the recording', async () => {
  await sendRange();

  const [[sourcePath, slicePath, start, end]] = BlobUtil.fs.slice.mock.calls;
  expect([sourcePath, start, end]).toEqual(['/documents/recording.mp4', 3e9, 3e9 + 100]);
  expect(BlobUtil.fetch.mock.calls[0][3]).toBe(BlobUtil.wrap(slicePath));
});

test('puts the copy where a deletion of the recording removes it', async () => {
  await sendRange();

  const [[sourcePath, slicePath]] = BlobUtil.fs.slice.mock.calls;
  expect(dirname(slicePath)).toBe(dirname(sourcePath));
});

test('reads response headers in any case', async () => {
  expect((await sendRange()).headers.get('Upload-Offset')).toBe('7');
});

test('deletes the copy after a network failure', async () => {
  mockFetch((_, reject) => reject(new Error('The request timed out.')));

  await sendRange();

  expect(slicePaths.size).toBe(0);
});

test('cancels the request when aborted', async () => {
  mockFetch(() => controller.abort());

  expect(await sendRange()).toBeNull();
});

test('sends nothing when aborted during the copy', async () => {
  const result = sendRange();
  controller.abort();
  await result;

  expect(BlobUtil.fetch).not.toHaveBeenCalled();
});

test('rejects when the recording cannot be read', async () => {
  BlobUtil.fs.slice.mockRejectedValue(new Error('No such file'));

  await expect(sendRange()).rejects.toThrow('No such file');
});
