import { randomBytes } from 'node:crypto';
import { AppRegistry, NativeModules } from 'react-native';
import { network } from './doubles/network';
import { eventually, see } from './support/hands';
import { launch, storedValues } from './support/phone';

test('a first launch with no global crypto, no Firebase and no store makes a deviceId', async () => {
  delete globalThis.crypto;
  // Without this the polyfill takes Jest for a browser's debugger, and uses Math.random.
  globalThis.nativeCallSyncHook = () => {};
  const getRandomBase64 = jest.fn((length) => randomBytes(length).toString('base64'));
  NativeModules.RNGetRandomValues = { getRandomBase64 };
  network.isUp = false;
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => {});

  require('../index');
  const [name, getRoot] = AppRegistry.registerComponent.mock.lastCall;
  // The name that the native projects start.
  expect(name).toBe('main');
  await launch({ Root: getRoot() });

  await see("Couldn't load, tap to retry");
  await eventually(
    async () => JSON.parse((await storedValues()).cart).deviceId,
    expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
  );
  expect(getRandomBase64).toHaveBeenCalled();
});
