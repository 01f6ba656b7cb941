import fc from 'fast-check';
import { splitIntoNotifications } from '../../dev/simulator/encodeSensorMessage';
import { createMessageBytes } from '../../test/factories';
import { MessageAssembler } from './MessageAssembler';
import { decodeMessageHeader } from './sensorMessage';

const firstMessage = createMessageBytes({ seq: 1 });
const secondMessage = createMessageBytes({ seq: 2 });

function addFragments(assembler, fragments, receivedAtMs = 0) {
  return fragments
    .map((fragment) => assembler.addFragment(fragment, receivedAtMs)?.bytes)
    .filter(Boolean);
}

test.each([20, 182, 509, 4000])('joins notifications of %i bytes', (byteCount) => {
  expect(
    addFragments(new MessageAssembler(), splitIntoNotifications(firstMessage, byteCount)),
  ).toEqual([firstMessage]);
});

test.each([
  ['a truncated', splitIntoNotifications(firstMessage.slice(0, 1000), 182)],
  ['an oversized', splitIntoNotifications(Uint8Array.from([...firstMessage, 1, 2, 3]), 182)],
  ['an empty', [new Uint8Array()]],
])('returns only the good message that follows %s one', (_, damagedFragments) => {
  const fragments = [...damagedFragments, ...splitIntoNotifications(secondMessage, 182)];

  expect(addFragments(new MessageAssembler(), fragments)).toEqual([secondMessage]);
});

describe.each([20, 182, 509])('with notifications of %i bytes', (byteCount) => {
  test('returns no part of a message that lost any one fragment', () => {
    const fragments = splitIntoNotifications(firstMessage, byteCount);
    const results = fragments.flatMap((_, lostIndex) =>
      addFragments(new MessageAssembler(), [
        ...fragments.filter((_, index) => index !== lostIndex),
        ...splitIntoNotifications(secondMessage, byteCount),
      ]),
    );

    expect(results.filter((bytes) => decodeMessageHeader(bytes).seq === 1)).toEqual([]);
  });
});

test('reports the arrival time of the first fragment', () => {
  const assembler = new MessageAssembler();
  const results = splitIntoNotifications(firstMessage, 509).map((fragment, index) =>
    assembler.addFragment(fragment, 1000 + 30 * index),
  );

  expect(results.at(-1).firstFragmentAtMs).toBe(1000);
});

test('recovers from any bytes after a pause of 3 s', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 512, size: 'max' })), (randomFragments) => {
      const assembler = new MessageAssembler();
      addFragments(assembler, randomFragments, 0);

      expect(addFragments(assembler, splitIntoNotifications(secondMessage, 182), 3000)).toEqual([
        secondMessage,
      ]);
    }),
  );
});
