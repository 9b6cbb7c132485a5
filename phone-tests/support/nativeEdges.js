/** Only what is native code on a phone is replaced. Everything else in the app is real. */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('../doubles/netInfo'));
jest.mock('@react-native-firebase/app', () => require('../doubles/firebase').app);
jest.mock('@react-native-firebase/messaging', () => require('../doubles/firebase').messaging);
jest.mock('@stripe/stripe-react-native', () => require('../doubles/stripe').library);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-secure-store', () => require('../doubles/secureStore'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      scheme: 'craftsupply',
      get extra() {
        return { serverUrl: globalThis.testServerUrl };
      },
    },
  },
}));

// Nothing is laid out here, so the grid is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const phone = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: phone,
    measureFirstChildLayout: phone,
    measureItemLayout: () => ({ x: 0, y: 0, width: 180, height: 240 }),
  };
});
