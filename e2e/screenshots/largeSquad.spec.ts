import { openSignedInPhone } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { createLargeSquad, LONG_NAME, startLiveSessions } from '../support/largeSquad';
import { captureScreen, followSystemTheme } from '../support/screenshots';

async function scrollToEnd({ page }) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 10_000);
}

test('a squad of 30, with long and non-Latin names', async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone, await createLargeSquad());
  await followSystemTheme(phone);
  await phone.openTab('Goals');
  await phone.pressButton('Set a goal');
  await phone.fillField('Target', '90');
  await captureScreen(phone, 'large-squad-goal-form');
  await phone.pressButton('Save goal');

  await phone.openTab('Players');
  await phone.pressButton('Compare squad');
  await phone.pressButton('Sort by name');
  await phone.pressButton('Sorted by name, ascending');
  await phone.getByRole('checkbox', `Chart ${LONG_NAME}`).click();
  await captureScreen(phone, 'large-squad-table');
  await phone.pressButton(new RegExp(`^${LONG_NAME}, average`));
  await captureScreen(phone, 'large-squad-report');
  await phone.pressButton('Choose player');
  await captureScreen(phone, 'large-squad-report-players');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await scrollToEnd(phone);
  await captureScreen(phone, 'large-squad-players');
});

test('a squad of 30 with 28 live', async ({ openPhone }) => {
  const squad = await createLargeSquad();
  const connections = await startLiveSessions(squad.players.slice(0, 28));
  const phone = await openSignedInPhone(openPhone, squad);
  await followSystemTheme(phone);
  await phone.openTab('Players');
  await expect(phone.getByText('Also batting · 27')).toBeVisible();
  await captureScreen(phone, 'players-many-live');

  await phone.pressButton('Search players');
  await phone.fillField('Player’s name', 'imran');
  await captureScreen(phone, 'players-search-live');
  await phone.pressButton(/^Imran de Kock, Live now/);
  await captureScreen(phone, 'player-live');

  await phone.pressButton('Watch Imran de Kock live');
  await phone.openTab('Imran Walsh');
  connections.at(-1).sendMessage('Better on that one?');
  await expect(phone.getByRole('tab', 'Imran de Kock, new message')).toBeVisible();
  await captureScreen(phone, 'watch-many-live');
  for (const connection of connections) connection.closeSocket();
});
