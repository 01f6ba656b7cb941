import { expect } from '@playwright/test';

/** Gives all of a coach's players a session goal on max bat speed. Ends on the Goals tab. */
export async function setSpeedGoal(coachPhone, targetKmh) {
  await coachPhone.openTab('Goals');
  await coachPhone.pressButton('Set a goal');
  await coachPhone.fillField('Target', String(targetKmh));
  await coachPhone.pressButton('Save goal');
  await expect(coachPhone.getByRole('button', /Max bat speed,? at least/i)).toBeVisible();
}
