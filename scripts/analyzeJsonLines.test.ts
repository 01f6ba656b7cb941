import { createMessageBytes } from '@cricket/core/test/factories';
import { analyzeJsonLines } from './analyzeJsonLines';

const MESSAGE = Buffer.from(createMessageBytes()).toString('base64');

function createLine(fields) {
  return JSON.stringify({ id: 'a', message: MESSAGE, ...fields });
}

test.each(['\n', '\r\n', '\r', '\n\n'])('splits lines at %j', (separator) => {
  expect(analyzeJsonLines([createLine(), createLine({ id: 2 })].join(separator))).toMatchObject([
    { id: 'a', isAccepted: true },
    { id: 2, isAccepted: true },
  ]);
});

test('normalizes the spelling of battingHand', () => {
  expect(analyzeJsonLines(createLine({ battingHand: ' LEFT ' }))).toEqual(
    analyzeJsonLines(createLine({ battingHand: 'left' })),
  );
});

test.each([
  ['message: Invalid base64', { message: 'not base64!' }],
  ['bytes, received 30', { message: MESSAGE.slice(0, 40) }],
  ['battingHand: Invalid option', { battingHand: 'both' }],
  ['calibration.sweetSpotDistanceM: Too big', { calibration: { sweetSpotDistanceM: 68 } }],
  ['Unrecognized key: "mountAngle"', { calibration: { mountAngle: 90 } }],
])('reports %s', (expectedError, fields) => {
  expect(analyzeJsonLines(createLine(fields))).toEqual([
    { id: 'a', error: expect.stringContaining(expectedError) },
  ]);
});

test('continues after a line that is not JSON', () => {
  expect(analyzeJsonLines(`// comment\n${createLine()}`)).toMatchObject([
    { id: null, error: expect.stringContaining('line 1: expected one JSON object per line') },
    { id: 'a', isAccepted: true },
  ]);
});
