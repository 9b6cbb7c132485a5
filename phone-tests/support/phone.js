import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { PASSWORD } from '../../server/testing/apiClient.js';
import { startServer } from '../../server/testing/serverProcess.js';
import { phone as firebase } from '../doubles/firebase';
import { setConnected } from '../doubles/netInfo';
import { keychain } from '../doubles/secureStore';

configure({ asyncUtilTimeout: 20_000 });
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

/** The real server of the test that is running. */
export let store;

async function serve(env) {
  store = await startServer(env);
  // The app reads its server's address once, so every server of this file takes the same port.
  globalThis.testServerUrl = store.url;
}

/** Replies arrive whenever the server sends them, which React would report as outside `act`. */
const IGNORED = /not wrapped in act|not configured to support act/;
let errors;

beforeEach(async () => {
  errors = [];
  jest.spyOn(console, 'error').mockImplementation((...words) => {
    if (!IGNORED.test(words[0])) errors.push(words.join(' '));
  });
  // Libraries warn of React Native's deprecations at import.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await wipePhone();
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'craft-shop-'));
  await serve({
    DATA_DIR,
    PORT: store ? new URL(store.url).port : '0',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
  });
});

afterEach(async () => {
  await quit();
  await store.stop();
  rmSync(store.env.DATA_DIR, { recursive: true });
  expect(errors).toEqual([]);
});

export async function wipePhone() {
  keychain.clear();
  firebase.reset();
  setConnected(true);
  await AsyncStorage.clear();
}

let running;

export async function quit() {
  await running?.unmountAsync();
  running = null;
}

/** Starts the app, from a link if there is a `path`, and already signed in if there is an `account`. */
export async function launch({ path, account } = {}) {
  await quit();
  if (account)
    keychain.set('session', JSON.stringify({ token: account.token, user: account.user }));
  Linking.getInitialURL.mockResolvedValue(path ? `craftsupply:/${path}` : null);
  const { App } = require('../../screens/App');
  running = render(<App />);
  await screen.findByRole('tab', { name: 'Home' });
}

/** Airplane mode: the phone says so, and the store really cannot be reached. */
export async function goOffline() {
  await store.stop();
  act(() => setConnected(false));
}

export async function goOnline() {
  await serve({ ...store.env, PORT: new URL(store.url).port });
  act(() => setConnected(true));
}

export const see = async (text) => (await screen.findAllByText(text))[0];
export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text)).toEqual([]));

/** Taps the control once it is there and enabled. The last is the one on top. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function signIn({ user }) {
  await fill({ Email: user.email, Password: PASSWORD });
  await tap('Sign in');
  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
}
