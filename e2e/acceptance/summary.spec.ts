import { readFile } from 'node:fs/promises';
import { csvParse } from 'd3-dsv';
import { expect, test } from '../support/fixtures';
import { playDrives } from '../support/playDrives';

test('chase: the result stands from the winning shot', async ({ phone }) => {
  await phone.signUp();
  await phone.pairSensor();
  await phone.toggleSwitch('Chase a target');
  await phone.startSession();
  await expect(phone.getByText('25 needed from 12')).toBeVisible();

  await playDrives(phone, 9, 90);
  await phone.waitForShot(9);
  await phone.stopSession();

  await expect(phone.getByText('Won by 3 wickets')).toBeVisible();
  await expect(phone.getByText('28/0 from 7 balls, chasing 25 in 2 overs.')).toBeVisible();
});

test('insight: a slower second half is called tiring', async ({ battingPhone: phone }) => {
  await playDrives(phone, 7, 90);
  await playDrives(phone, 7, 65);
  await phone.waitForShot(14);

  await phone.stopSession();

  await expect(phone.getByText('You tired late on')).toBeVisible();
});

test('export: a session is shared with one row for each shot', async ({ phone }) => {
  await phone.signUp();
  await phone.pairSensor();
  await phone.startSession('=नेट्स, 1');
  await phone.playStrokes('coverDrive', 'pull');
  await phone.waitForShot(2);
  await phone.stopSession();

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Export shots'),
  ]);

  const rows = csvParse(new TextDecoder().decode(await readFile(await download.path())));
  expect([...rows]).toMatchObject([
    { Shot: '1', Session: "'=नेट्स, 1" },
    { Shot: '2', 'Face angle (degrees)': expect.stringMatching(/^-\d+/) },
  ]);
});
