/** Only what is native code on a phone is replaced. Everything else in the app is real. */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('../doubles/netInfo'));
jest.mock('@react-native-firebase/app', () => require('../doubles/firebase').app);
jest.mock('@react-native-firebase/messaging', () => require('../doubles/firebase').messaging);
jest.mock('@stripe/stripe-react-native', () => require('../doubles/stripe').library);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-document-picker', () => require('../doubles/pickers').documentPicker);
jest.mock('expo-file-system', () => require('../doubles/disk').fileSystem);
jest.mock('expo-image-picker', () => require('../doubles/pickers').imagePicker);
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => require('../doubles/disk').sharing);
jest.mock('expo-secure-store', () => require('../doubles/secureStore'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('../doubles/network'));
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.Blob = require('react-native/Libraries/Blob/Blob').default;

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

// Node has these and Hermes does not. Lint keeps them out of our code; this covers the libraries.
for (const name of ['toSorted', 'toSpliced']) delete Array.prototype[name];
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
  delete Intl[name];
