import fc from 'fast-check';
import { hasMovieBox } from './hasMovieBox';

function createBox(type, byteCount, sizeField = byteCount) {
  const box = Buffer.alloc(byteCount);
  box.writeUInt32BE(sizeField);
  box.write(type, 4);
  return box;
}

function checkFile(...parts) {
  const file = Buffer.concat(parts);
  return hasMovieBox(file.length, async (start, end) => file.subarray(start, end));
}

const FILE_TYPE = createBox('ftyp', 24);

test.each([
  ['after the media', [createBox('mdat', 500), createBox('moov', 100)]],
  ['before unfinished media', [createBox('moov', 100), createBox('mdat', 500, 0)]],
])('finds an index %s', async (_, boxes) => {
  expect(await checkFile(FILE_TYPE, ...boxes)).toBe(true);
});

test.each([
  ['no index', [createBox('mdat', 500)]],
  ['media whose size was never written', [createBox('mdat', 500, 0)]],
  ['a truncated index', [createBox('mdat', 500), createBox('moov', 60, 100)]],
])('rejects a file with %s', async (_, boxes) => {
  expect(await checkFile(FILE_TYPE, ...boxes)).toBe(false);
});

test('skips a box with a 64-bit size', async () => {
  const media = createBox('mdat', 500, 1);
  media.writeBigUInt64BE(500n, 8);
  expect(await checkFile(FILE_TYPE, media, createBox('moov', 100))).toBe(true);
});

test('rejects arbitrary bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ max: 24, maxLength: 200, size: 'max' }), async (bytes) => {
      expect(await checkFile(bytes)).toBe(false);
    }),
  );
});
