import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetInfoNetwork } from './netInfoNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  NetInfoStateType: { wifi: 'wifi' },
}));

test.each([
  ['wifi', true, { isOnline: true, isWifi: true }],
  ['cellular', true, { isOnline: true, isWifi: false }],
  ['none', false, { isOnline: false, isWifi: false }],
  ['unknown', null, { isOnline: true, isWifi: false }],
])('type %s with isConnected %s gives %j', (type, isConnected, expectedState) => {
  const network = createNetInfoNetwork();
  const [listener] = addEventListener.mock.lastCall;

  listener({ type, isConnected });

  expect(network.getState()).toEqual(expectedState);
});

test('turns off the reachability requests of the library', () => {
  createNetInfoNetwork();
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
