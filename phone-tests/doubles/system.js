/** What the operating system tells the app, through the preset's own mocks. */
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';
import { phone as firebase } from './firebase';

function eventsOf(module, name) {
  const listeners = new Set();
  module.addEventListener.mockImplementation((event, listener) => {
    if (event === name) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (value) => act(async () => [...listeners].forEach((listener) => listener(value)));
}

const changeAppState = eventsOf(AppState, 'change');
const sendUrl = eventsOf(Linking, 'url');

if (Platform.OS === 'android') {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async () => (firebase.answerDialog() ? 'granted' : 'denied'));
}

export const openLink = (url) => sendUrl({ url });

export async function leaveAndReturn(meanwhile = () => {}) {
  await changeAppState('background');
  await meanwhile();
  await changeAppState('active');
}

/** Android's Back. An open modal is a window of its own, which takes the press. */
export function pressBack() {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress', {}),
  );
}

/** Android reports the keyboard only after it has moved. @param {'Show' | 'Hide'} move */
export function moveKeyboard(move) {
  const height = move === 'Show' ? 300 : 0;
  const endCoordinates = { screenX: 0, screenY: 844 - height, width: 390, height };
  const moments = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  return act(async () => {
    for (const moment of moments) {
      DeviceEventEmitter.emit(`keyboard${moment}${move}`, { endCoordinates, duration: 0 });
    }
  });
}
