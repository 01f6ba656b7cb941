import { expect } from '@playwright/test';

/** Goes from the Sessions tab of a linked player to Live session. */
export async function startSharedSession(playerPhone, name) {
  await playerPhone.pairSensor();
  await playerPhone.toggleSwitch('Share live with coach');
  await playerPhone.startSession(name);
}

export async function watchPlayer(coachPhone, displayName = 'Arjun Rao') {
  await coachPhone.openTab('Players');
  await coachPhone.pressButton(`Watch ${displayName} live`);
  await expect(coachPhone.getByLabel('Message')).toBeVisible();
}

export async function sendMessage(phone, text) {
  await phone.fillField('Message', text);
  await phone.pressButton('Send message');
  await expect(phone.getByLabel(`You: ${text}`)).toBeVisible();
}
