import { playFilmedStrokes, startFilmedSession, stopAndOpenVideos } from './video';

/** Goes from the Sessions tab of a new player to Full recordings. */
export async function filmRecording(phone, ...strokes) {
  await phone.pairSensor();
  await startFilmedSession(phone);
  await playFilmedStrokes(phone, ...strokes);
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
