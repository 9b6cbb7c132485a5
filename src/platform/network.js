import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './server';

// Left alone, NetInfo probes a Google address. Our own requests already tell us whether the
// store can be reached, so it is asked only whether there is a connection.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityShouldRun: () => false,
});

/**
 * @param {(isConnected: boolean) => void} onChange
 * @returns {() => void} Stops watching.
 */
export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
