import { findServerUrlError } from './findServerUrlError';

test.each(['https://bat.club.org', 'https://club.org:8443', 'https://club.org/api'])(
  'accepts %s',
  (serverUrl) => {
    expect(findServerUrlError(serverUrl)).toBeNull();
  },
);

test.each([
  ['', 'is not a URL'],
  ['club.org', 'is not a URL'],
  ['http://club.org', 'must use https'],
  ['https://cricket-bat-sensor.example', 'is a placeholder'],
  ['https://club.org/', 'must be written as "https://club.org"'],
  ['https://club.org/api/', 'must be written as "https://club.org/api"'],
  ['https://club.org?team=1', 'must be written as "https://club.org"'],
  [' HTTPS://club.org', 'must be written as "https://club.org"'],
])('reports that "%s" %s', (serverUrl, expectedError) => {
  expect(findServerUrlError(serverUrl)).toContain(expectedError);
});
