import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@cricket/core/contracts/auth';
import { syncEndpoints } from '@cricket/core/contracts/sync';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { setUpTestServer, TEST_PASSWORD } from '../../test/testServer';
import { findUserByEmail, replacePassword } from './queries';
import { resetCodes } from './tables';
import { createSignIn } from './tokens';

const sendMail = jest.fn(async () => undefined);
const testServer = setUpTestServer({ sendMail, logger: { level: 'silent' } });
const { callEndpoint, signUpUser } = testServer;

function requestResetCode({ email }) {
  return callEndpoint(null, authEndpoints.requestResetCode, { body: { email } });
}

/** Returns every row of every table as text. */
async function dumpDatabase() {
  const pool = testServer.dependencies.database.$client;
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const results = await Promise.all(
    tables.rows.map(({ tablename }) => pool.query(`TABLE ${tablename}`)),
  );
  return JSON.stringify(results.map(({ rows }) => rows));
}

test('stores a password as an argon2id hash', async () => {
  const { user } = await signUpUser();

  const { passwordHash } = await findUserByEmail(testServer.dependencies.database, user.email);

  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

test('stores a reset code as an argon2id hash', async () => {
  await requestResetCode((await signUpUser()).user);

  const [{ codeHash }] = await testServer.dependencies.database.select().from(resetCodes);

  expect(codeHash).toMatch(/^\$argon2id\$/);
});

test('stores no part of a token', async () => {
  const { accessToken, refreshToken } = await signUpUser();

  const dump = await dumpDatabase();

  for (const secret of [accessToken, ...refreshToken.split('.')])
    expect(dump).not.toContain(secret);
});

test.each([
  ['never ends', () => new Promise(() => undefined)],
  ['fails', () => Promise.reject(new Error('ECONNREFUSED'))],
])('a code request succeeds when mail delivery %s', async (_, deliverMail) => {
  const { user } = await signUpUser();
  sendMail.mockImplementationOnce(deliverMail);

  expect((await requestResetCode(user)).status).toBe(200);
});

test('refuses a sign-in whose password was replaced during its verification', async () => {
  const { dependencies } = testServer;
  const verifiedUser = await findUserByEmail(
    dependencies.database,
    (await signUpUser()).user.email,
  );

  await replacePassword(dependencies.database, verifiedUser.email, 'another hash');

  await expect(createSignIn(dependencies, verifiedUser)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('account deletion leaves nothing of the user in any table', async () => {
  const player = await signUpUser();
  const changes = toRowChanges(createSessionWithShots({ playerId: player.user.id }));
  await callEndpoint(player, syncEndpoints.pushChanges, {
    body: { clientId: randomUUID(), changes },
  });
  await requestResetCode(player.user);
  const identifiers = [player.user.id, player.user.email, ...changes.map(({ id }) => id)];
  const findIdentifiers = (dump) => identifiers.filter((identifier) => dump.includes(identifier));
  expect(findIdentifiers(await dumpDatabase())).toEqual(identifiers);

  await callEndpoint(player, authEndpoints.deleteAccount, { body: { password: TEST_PASSWORD } });

  expect(findIdentifiers(await dumpDatabase())).toEqual([]);
});

test('deleting a user cascades to every table whose rows have an owner', async () => {
  const { rows } = await testServer.dependencies.database.execute(`
    WITH RECURSIVE cascaded(oid) AS (
      SELECT 'users'::regclass::oid
      UNION
      SELECT conrelid FROM pg_constraint JOIN cascaded ON confrelid = cascaded.oid WHERE confdeltype = 'c'
    )
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND to_regclass(tablename) NOT IN (TABLE cascaded)
    ORDER BY tablename`);

  expect(rows.map(({ tablename }) => tablename)).toEqual([
    'rate_limit_counters',
    'reset_codes',
    'sign_in_tombstones',
    // `purgeVideos` deletes these rows, together with their files.
    'videos',
  ]);
});
