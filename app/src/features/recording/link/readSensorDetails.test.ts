import { readSensorDetails } from './readSensorDetails';

function createConnection(serialNumber) {
  const values = { serialNumber, firmware: '1.4.2', battery: '\x52' };
  return { readCharacteristic: async (name) => new TextEncoder().encode(values[name]) };
}

test('removes the padding of a fixed-length serial number', async () => {
  expect(await readSensorDetails(createConnection('CBS-1 \0\0'))).toEqual({
    id: 'CBS-1',
    firmware: '1.4.2',
    lastBattery: 82,
  });
});

test.each([
  ['an empty serial number', '\0\0', 'serialNumber is empty'],
  ['a serial number of 61 characters', 'X'.repeat(61), '60'],
])('rejects %s', async (_, serialNumber, expectedMessage) => {
  await expect(readSensorDetails(createConnection(serialNumber))).rejects.toThrow(expectedMessage);
});
