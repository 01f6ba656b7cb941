import { shotsTable } from '../../app/src/database/sessionTables';
import { updateShotVideos } from '../../app/src/database/shotWrites';
import { updateProfile, usersTable } from '../../app/src/database/users';
import { createUnavailableError } from '../../app/src/services/ApiTransport';
import { setUpPhones } from '../test/setUpPhones';
import { syncPhones } from '../test/TestPhone';

let backend;
let phone;
let otherPhone;
setUpPhones((created) => ({ backend, phone, otherPhone } = created));

/** Makes the next push of `phone` time out. Returns the function that delivers it to the backend. */
async function delayPush() {
  phone.sendRequest.mockRejectedValueOnce(createUnavailableError());
  await phone.requestSync();
  const request = phone.sendRequest.mock.lastCall;
  return () => backend.sendRequest(...request);
}

describe('a delayed push', () => {
  test('does not overwrite a later video link', async () => {
    const { session, shots } = await phone.recordSession({ shotCount: 1 });
    const link = { id: shots[0].shot.id, videoId: session.id, videoOffsetMs: 4000 };
    const deliverPush = await delayPush();
    await updateShotVideos(phone.database, [link]);
    await phone.requestSync();

    await deliverPush();

    await otherPhone.requestSync();
    expect(await otherPhone.getRows(shotsTable)).toMatchObject([link]);
  });

  test('does not overwrite a profile edit of the next launch', async () => {
    await updateProfile(phone.database, { displayName: 'First' });
    const deliverPush = await delayPush();
    await phone.restartApp();
    await updateProfile(phone.database, { displayName: 'Second' });
    await phone.requestSync();

    await deliverPush();

    await otherPhone.requestSync();
    expect(await otherPhone.getRows(usersTable)).toMatchObject([{ displayName: 'Second' }]);
  });
});

describe('profile edits', () => {
  test('of different fields on two phones are merged', async () => {
    await updateProfile(otherPhone.database, { speedUnit: 'mph' });
    await updateProfile(phone.database, { displayName: 'Zara' });

    await syncPhones(otherPhone, phone);

    expect(await phone.getRows(usersTable)).toMatchObject([
      { displayName: 'Zara', speedUnit: 'mph' },
    ]);
  });

  test('of one field on two phones keep the value that is pushed last', async () => {
    await updateProfile(otherPhone.database, { displayName: 'First' });
    await updateProfile(phone.database, { displayName: 'Second' });

    await syncPhones(otherPhone, phone, otherPhone);

    expect(await otherPhone.getRows(usersTable)).toMatchObject([{ displayName: 'Second' }]);
  });

  test('accumulate until they are pushed', async () => {
    await updateProfile(phone.database, { speedUnit: 'mph' });
    await updateProfile(phone.database, { displayName: 'Zara' });

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.getRows(usersTable)).toMatchObject([
      { displayName: 'Zara', speedUnit: 'mph' },
    ]);
  });
});
