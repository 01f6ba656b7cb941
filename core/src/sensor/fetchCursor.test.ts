import { advanceCursor, getOverwrittenSeqs, isExpectedSeq, resumeCursor } from './fetchCursor';

const cursor = { bootId: 7, newestSeq: 10, missingSeqs: [8] };
const status = { bootId: 7, uptimeMs: 0, newestSeq: 12, storedCount: 3 };

test('resuming adds the messages recorded meanwhile to the missing ones', () => {
  expect(resumeCursor(cursor, status).missingSeqs).toEqual([8, 11, 12]);
});

test.each([
  ['no cursor', null],
  ['a cursor of another boot', { ...cursor, bootId: 6 }],
  ['a cursor that appears to be ahead', { ...cursor, newestSeq: 20_000 }],
])('with %s, every stored message is missing', (_, previous) => {
  expect(resumeCursor(previous, status).missingSeqs).toEqual([10, 11, 12]);
});

test('advances across the wrap of seq', () => {
  const beforeWrap = { bootId: 7, newestSeq: 65534, missingSeqs: [] };

  expect(advanceCursor(beforeWrap, 1).missingSeqs).toEqual([65535, 0, 1]);
});

test('does not move back for a status that a notification overtook', () => {
  expect(advanceCursor(cursor, 9)).toEqual(cursor);
});

test('expects only a missing seq or the next one', () => {
  expect([7, 8, 9, 10, 11, 12].filter((seq) => isExpectedSeq(cursor, seq))).toEqual([8, 11]);
});

test('finds the missing messages that the sensor has overwritten', () => {
  expect(getOverwrittenSeqs({ ...cursor, missingSeqs: [8, 9, 10] }, status)).toEqual([8, 9]);
});
