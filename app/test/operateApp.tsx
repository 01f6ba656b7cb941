import { DEMO_PASSWORD } from '@cricket/core/dev/demo/demoUsers';
import { render } from '@testing-library/react-native';
import { App } from '../src/App';
import { createMemoryServices } from './createMemoryServices';
import { fillField, pressControl } from './userActions';

/** Renders a fresh install, and returns its services. */
export function launchApp() {
  const services = createMemoryServices();
  // A string outside Text is an error on a phone only.
  render(<App services={services} />, { unstable_validateStringsRenderedWithinText: true });
  return services;
}

export async function signUp(email = 'arjun@example.com') {
  await pressControl('Create an account');
  await fillField('Name', 'Arjun Rao');
  await fillField('E-mail', email);
  await fillField('Password', DEMO_PASSWORD);
  await pressControl('Create account');
}
