import { startFilmedSession, stopAndOpenVideos } from './video';

/** Long enough for a test to see the clip play on from impact. */
const SHORT_LEAD_OUT_MS = 1000;

/** Goes from the Sessions tab of a new player to Full recordings. */
export async function recordShortClip(phone) {
  await phone.pairSensor();
  await startFilmedSession(phone);
  await phone.playStrokes('coverDrive');
  await Promise.all([phone.waitForShot(1), phone.page.waitForTimeout(SHORT_LEAD_OUT_MS)]);
  await stopAndOpenVideos(phone);
  await phone.selectOption('Full recordings');
}

export async function shareRecording(phone) {
  await phone.pressButton(/^Share recording of/);
  await phone.pressButton(/^Share [\d.]+ MB$/);
}

export async function openPlayerPage(coachPhone) {
  await coachPhone.openTab('Players');
  await coachPhone.pressButton(/^Arjun Rao/);
}

export function setWifi(phone, isWifi) {
  return phone.operateServices(({ network }, state) => network.setState(state), { isWifi });
}
