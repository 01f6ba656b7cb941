import { findClosestSensor, updateNearbySensors } from './nearbySensors';

const createAdvertisement = (deviceId, rssiDbm, batteryPercent = 50) => ({
  deviceId,
  name: deviceId,
  rssiDbm,
  batteryPercent,
});
const getIds = (sensors) => sensors.map(({ deviceId }) => deviceId);
const sensors = updateNearbySensors(
  [],
  [createAdvertisement('weak', -60), createAdvertisement('strong', -50)],
  0,
);

test('lists the first sensors strongest first', () => {
  expect(getIds(sensors)).toEqual(['strong', 'weak']);
});

test('moves no row when stronger signals arrive', () => {
  const advertisements = [createAdvertisement('weak', -10), createAdvertisement('new', -20)];

  expect(getIds(updateNearbySensors(sensors, advertisements, 500))).toEqual([
    'strong',
    'weak',
    'new',
  ]);
});

test('keeps the closest sensor through one noisy reading', () => {
  const updated = updateNearbySensors(sensors, [createAdvertisement('weak', -45)], 500);

  expect(findClosestSensor(updated).deviceId).toBe('strong');
});

test('does not call a sensor that has stopped advertising the closest', () => {
  const updated = updateNearbySensors(sensors, [createAdvertisement('weak', -60)], 6000);

  expect(findClosestSensor(updated).deviceId).toBe('weak');
});

test('keeps the battery level when an advertisement omits it', () => {
  const [sensor] = updateNearbySensors(sensors, [createAdvertisement('strong', -50, null)], 500);

  expect(sensor.batteryPercent).toBe(50);
});
