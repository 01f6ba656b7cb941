import { expect } from '@playwright/test';

const LEAD_IN_MS = 2600;
const LEAD_OUT_MS = 1600;

/** Goes from New session to a Live session whose camera is recording. */
export async function startFilmedSession(phone, name) {
  await phone.getByRole('switch', 'Record video').setChecked(true);
  await phone.startSession(name);
  await expect(phone.getByText('Rec')).toBeVisible();
}

/** Plays `strokes` far enough apart for each to get a whole clip of its own. */
export async function playFilmedStrokes(phone, ...strokes) {
  for (const stroke of strokes) {
    await phone.page.waitForTimeout(LEAD_IN_MS);
    await phone.playStrokes(stroke);
    await phone.page.waitForTimeout(LEAD_OUT_MS);
  }
}

/** Goes from Live session to the Videos tab, and waits for the encoder to close the file. */
export async function stopAndOpenVideos(phone) {
  await phone.stopSession();
  await phone.operateServices(({ video }) => video.camera.recording.finished);
  await phone.pressButton('Back');
  await phone.openTab('Videos');
}

/** Selects clips on the Videos tab, which must not be in selection mode. */
export async function selectClips(phone, ...shotNumbers) {
  await phone.pressButton('Compare');
  for (const shotNumber of shotNumbers) {
    await phone.getByRole('checkbox', new RegExp(`^Shot ${shotNumber} clip`)).click();
  }
}
