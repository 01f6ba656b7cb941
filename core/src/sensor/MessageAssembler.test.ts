import fc from 'fast-check';
import { splitIntoNotifications } from '../../dev/simulator/encodeSensorMessage';
import { createMessageBytes } from '../../test/factories';
import { MessageAssembler } from './MessageAssembler';

const firstMessage = createMessageBytes({ seq: 1 });
const secondMessage = createMessageBytes({ seq: 2 });

function addFragments(assembler, fragments, receivedAtMs = 0) {
  return fragments.map((fragment) => assembler.addFragment(fragment, receivedAtMs)).filter(Boolean);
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

test('recovers from any bytes after a pause of 500 ms', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 512, size: 'max' })), (randomFragments) => {
      const assembler = new MessageAssembler();
      addFragments(assembler, randomFragments, 0);

      expect(addFragments(assembler, splitIntoNotifications(secondMessage, 182), 500)).toEqual([
        secondMessage,
      ]);
    }),
  );
});
