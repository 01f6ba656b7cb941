import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { DEMO_PASSWORD, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { createTemporaryDatabase } from '../dev/devDatabase';
import { setUpSmtpServer } from '../test/smtpServer';

const JSON_HEADERS = { 'content-type': 'application/json' };
const ACCOUNT = {
  password: 'correct horse',
  displayName: 'Priya',
  role: 'player',
  battingHand: 'left',
};

const smtpServer = setUpSmtpServer();
const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'cricket-media-'));
const serverProcesses = [];
let temporaryDatabase;
let sharedServer;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  sharedServer = await startServer();
});

afterAll(async () => {
  for (const serverProcess of serverProcesses) serverProcess.kill('SIGKILL');
  await temporaryDatabase.dropDatabase();
  rmSync(mediaDirectory, { recursive: true });
});

function spawnServer(env) {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'main.ts')],
    { env },
  );
  serverProcesses.push(serverProcess);
  return serverProcess;
}

async function startServer() {
  const serverProcess = spawnServer({
    DATABASE_URL: temporaryDatabase.databaseUrl,
    SMTP_URL: smtpServer.smtpUrl,
    MAIL_FROM: 'codes@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    MEDIA_SIGNING_SECRET: 's'.repeat(32),
    PORT: '0',
  });
  const log = createInterface(serverProcess.stdout);
  async function waitForLog(pattern) {
    for await (const [line] of on(log, 'line'))
      if (pattern.test(line)) return line.match(pattern)[0];
  }
  return { serverProcess, waitForLog, serverUrl: await waitForLog(/http:\/\/127\.0\.0\.1:\d+/) };
}

function postJson(urlPath, body) {
  return fetch(sharedServer.serverUrl + urlPath, {
    method: 'POST',
    headers: JSON_HEADERS,
    body: JSON.stringify(body),
  });
}

test('exits with the names of missing variables', async () => {
  const serverProcess = spawnServer({});

  const [output, [exitCode]] = await Promise.all([
    text(serverProcess.stderr),
    once(serverProcess, 'exit'),
  ]);

  expect({ exitCode, output }).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/DATABASE_URL.*SMTP_URL.*MAIL_FROM/s),
  });
});

test('has no demo account', async () => {
  const response = await postJson('/auth/sign-in', {
    email: DEMO_PLAYER.email,
    password: DEMO_PASSWORD,
  });

  expect(response.status).toBe(403);
});

test('resets a password with a code that was sent over SMTP', async () => {
  const email = 'priya@example.com';
  await postJson('/auth/sign-up', { ...ACCOUNT, email });
  const message = smtpServer.waitForMessage();
  await postJson('/auth/reset-code', { email });
  const [, code] = (await message).source.match(/Your code is (\d{6})/);

  const response = await postJson('/auth/reset-password', {
    email,
    code,
    password: 'new password',
  });

  expect(response.status).toBe(200);
});

test('finishes a request in flight before it exits on SIGTERM', async () => {
  const { serverProcess, serverUrl, waitForLog } = await startServer();
  const exit = once(serverProcess, 'exit');
  const agent = new Agent({ keepAlive: true });
  const signUp = request(`${serverUrl}/auth/sign-up`, {
    method: 'POST',
    headers: JSON_HEADERS,
    agent,
  });
  signUp.flushHeaders();
  await waitForLog(/incoming request/);

  serverProcess.kill('SIGTERM');
  await waitForLog(/shutting down/);
  signUp.end(JSON.stringify({ ...ACCOUNT, email: 'zara@example.com' }));

  const [[{ statusCode }], [exitCode]] = await Promise.all([once(signUp, 'response'), exit]);
  expect({ statusCode, exitCode }).toEqual({ statusCode: 200, exitCode: 0 });
});
