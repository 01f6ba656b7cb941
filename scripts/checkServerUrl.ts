// Gradle and Xcode run this before they bundle a release build.
import { serverUrl } from '../app/app.json';
import { findServerUrlError } from './findServerUrlError';

const error = findServerUrlError(serverUrl);
if (error) {
  // Xcode lists a line with this prefix among the build's errors.
  console.error(`error: serverUrl "${serverUrl}" in app/app.json ${error}`);
  process.exitCode = 1;
}
