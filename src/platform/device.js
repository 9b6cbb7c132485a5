import 'react-native-gesture-handler';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** Runs once, before the app draws. Fonts are built into the phone apps. */
export function prepareDevice() {}
