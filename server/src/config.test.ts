import { readConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/cricket',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'codes@example.com',
  MEDIA_DIRECTORY: '/var/lib/cricket',
  MEDIA_SIGNING_SECRET: 's'.repeat(32),
};

test.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test.each([
  ['PORT', 'eighty'],
  ['SMTP_URL', 'localhost:587'],
  ['MAIL_FROM', 'Cricket'],
  ['MEDIA_DIRECTORY', ' '],
  ['MEDIA_SIGNING_SECRET', 'secret'],
  ['VIDEO_QUOTA_GB', '20 GB'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test.each([
  ['HOST', '127.0.0.1'],
  ['PORT', 3000],
])('a blank %s takes its default', (name, expected) => {
  expect(readConfig({ ...REQUIRED_VARIABLES, [name]: '' })[name]).toBe(expected);
});

test('trusts no proxy by default', () => {
  expect(readConfig(REQUIRED_VARIABLES).TRUSTED_PROXIES).toEqual([]);
});

test('splits the list of trusted proxies', () => {
  const config = readConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: ' 10.0.0.0/8, ::1' });

  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
