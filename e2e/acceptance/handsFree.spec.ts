import { expect, test } from '../support/fixtures';

function pollSpokenTexts(phone) {
  return expect.poll(() => phone.operateServices(({ speech }) => speech.spokenTexts));
}

function pollScreenLock(phone) {
  return expect.poll(() => phone.operateServices(({ keepAwake }) => keepAwake.isLocked()));
}

test('hands-free: a session is spoken except while muted', async ({ battingPhone: phone }) => {
  await phone.playStrokes('coverDrive');
  await pollSpokenTexts(phone).toHaveLength(1);

  await phone.pressButton('Mute voice');
  await expect(phone.getByRole('button', 'Unmute voice')).toBeVisible();
  await phone.playStrokes('pull');
  await phone.waitForShot(2);
  await phone.pressButton('Unmute voice');
  await expect(phone.getByRole('button', 'Mute voice')).toBeVisible();
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(false));

  await pollSpokenTexts(phone).toEqual([
    expect.stringMatching(/^(Two|Four)\. \d+\.$/),
    'Sensor disconnected.',
  ]);
});

test('hands-free: the screen stays awake until the session stops', async ({
  battingPhone: phone,
}) => {
  await pollScreenLock(phone).toBe(true);

  await phone.stopSession();

  await pollScreenLock(phone).toBe(false);
});
