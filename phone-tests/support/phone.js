/** Importing this gives each test a new phone, and fails it for anything that a phone would reject. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { disk } from '../doubles/disk';
import { phone as firebase } from '../doubles/firebase';
import { setConnected } from '../doubles/netInfo';
import { network } from '../doubles/network';
import { person } from '../doubles/pickers';
import { keychain, screenLock, setItemAsync } from '../doubles/secureStore';
import '../doubles/system';
import { nativeFaults } from './nativeFaults';

configure({ asyncUtilTimeout: 30_000 });

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Replies arrive whenever the server sends them, which React would report as outside `act`. */
const IGNORED = /not wrapped in act|not configured to support act/;
let errors = [];
let running;

beforeEach(async () => {
  errors = [];
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation((...words) => {
    if (!IGNORED.test(words[0])) errors.push(words.join(' '));
  });
  // Libraries warn of React Native's deprecations at import.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await takeNewPhone();
});

afterEach(async () => {
  await quit();
  expect(errors).toEqual([]);
});

export async function takeNewPhone() {
  await quit();
  Dimensions.set({ window: PHONE, screen: PHONE });
  for (const storage of [keychain, disk, AsyncStorage]) await storage.clear();
  for (const double of [firebase, network, person]) double.reset();
  screenLock.isLocked = false;
  setConnected(true);
}

export async function quit() {
  if (!running) return;
  errors.push(...nativeFaults(running.UNSAFE_root));
  network.dropAll();
  await running.unmountAsync();
  running = null;
}

/** Starts the app, from a link if there is a `path`, and already signed in if there is an `account`. */
export async function launch({ path, account, url = path && `craftsupply:/${path}`, Root } = {}) {
  await quit();
  if (account) {
    await setItemAsync('session', JSON.stringify({ token: account.token, user: account.user }));
  }
  Linking.getInitialURL.mockResolvedValue(url ?? null);
  // Not imported above, because the app reads its server's address as it loads.
  const App = Root ?? require('../../screens/App').App;
  running = render(<App />);
  await screen.findByRole('tab', { name: 'Home' });
}

/** Waits until the app has stopped asking the server for things. */
export async function settle() {
  let before;
  await waitFor(() => {
    const isQuiet = network.isIdle() && before === network.calls.length;
    before = network.isIdle() ? network.calls.length : undefined;
    expect(isQuiet).toBe(true);
  });
}

function connect(isUp) {
  network.isUp = isUp;
  return act(async () => setConnected(isUp));
}

export const goOffline = () => connect(false);
export const goOnline = () => connect(true);

/** All that the app keeps outside the keychain, by key. */
export const storedValues = async () =>
  Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
