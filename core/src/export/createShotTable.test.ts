import { createParams } from '../../test/factories';
import { createShotTable } from './createShotTable';

const SESSION = { name: 'Nets', localDate: '2027-01-05', startedAt: 1000, scoringOn: true };
const SHOT = {
  timestamp: 31_000,
  hasContact: true,
  runs: 4,
  isOut: false,
  direction: 50,
  params: createParams({ impactLiftAngle: -6.5 }),
};

function getCellsByHeader(session, speedUnit) {
  const { header, rows } = createShotTable(session, [SHOT], speedUnit);
  return Object.fromEntries(header.map((name, index) => [name, rows[0][index]]));
}

test('each value is under a header with its unit', () => {
  expect(getCellsByHeader(SESSION, 'kmh')).toMatchObject({
    Session: 'Nets',
    Shot: 1,
    'Time from start (s)': 30,
    Runs: 4,
    Region: 'Cover',
    'Max bat speed (km/h)': 100,
    'Lift angle (degrees)': -6.5,
    'Time to impact (ms)': 250,
  });
});

test('speeds follow the speed unit', () => {
  expect(getCellsByHeader(SESSION, 'mph')['Max bat speed (mph)']).toBe(62.1);
});

test('there are no runs without the score game', () => {
  expect(getCellsByHeader({ ...SESSION, scoringOn: false }, 'kmh')).not.toHaveProperty('Runs');
});
