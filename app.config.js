/** The one source of `android/` and `ios/`. After a change here, run `npm run native`. */
import { existsSync } from 'node:fs';

const { env } = process;
const APP_ID = env.APP_ID || 'com.craftsupply.shop';
const BUILD_NUMBER = Number(env.APP_BUILD_NUMBER || 1);
const BERRY = '#a3245c';

const serverUrl = env.SERVER_URL?.replace(/\/$/, '') || undefined;
const storeHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;
// Xcode sets CONFIGURATION, and so does the Gradle check in native/release.gradle.
if (env.CONFIGURATION === 'Release' && !storeHost) {
  throw new Error('A release build needs SERVER_URL, in .env, to be an https:// address.');
}

// Firebase's plugin stops without its files, and a made-up file crashes iOS at launch.
const firebaseFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const usesFirebase = env.FIREBASE !== 'off' && Object.values(firebaseFiles).some(existsSync);

const collected = (type, { linked = true } = {}) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const accessed = (category, reason) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const ios = {
  bundleIdentifier: APP_ID,
  buildNumber: String(BUILD_NUMBER),
  supportsTablet: true,
  googleServicesFile: usesFirebase ? firebaseFiles.ios : undefined,
  associatedDomains: storeHost && [`applinks:${storeHost}`, `webcredentials:${storeHost}`],
  // Signing for distribution turns this into "production".
  entitlements: { 'aps-environment': 'development' },
  config: { usesNonExemptEncryption: false },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      ...[
        'Name',
        'EmailAddress',
        'PhysicalAddress',
        'UserID',
        'DeviceID',
        'PaymentInfo',
        'PurchaseHistory',
        'PhotosorVideos',
        'CustomerSupport',
        'OtherUserContent',
      ].map((type) => collected(type)),
      ...['SearchHistory', 'CrashData'].map((type) => collected(type, { linked: false })),
    ],
    NSPrivacyAccessedAPITypes: [
      accessed('UserDefaults', 'CA92.1'),
      accessed('FileTimestamp', 'C617.1'),
      accessed('SystemBootTime', '35F9.1'),
      accessed('DiskSpace', 'E174.1'),
    ],
  },
};

const android = {
  package: APP_ID,
  versionCode: BUILD_NUMBER,
  googleServicesFile: usesFirebase ? firebaseFiles.android : undefined,
  adaptiveIcon: {
    foregroundImage: './assets/icon-foreground.png',
    monochromeImage: './assets/icon-foreground.png',
    backgroundColor: BERRY,
  },
  allowBackup: false,
  permissions: ['android.permission.POST_NOTIFICATIONS'],
  // The template asks for these. The system's photo picker needs no storage permission.
  blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE'].map(
    (name) => `android.permission.${name}`,
  ),
  intentFilters: storeHost && [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host: storeHost }],
    },
  ],
};

const plugins = [
  [
    'expo-build-properties',
    {
      // Firebase and Stripe both need dynamic frameworks, which the precompiled modules are not.
      ios: {
        useFrameworks: 'dynamic',
        buildReactNativeFromSource: true,
        usePrecompiledModules: false,
      },
    },
  ],
  [
    'expo-font',
    {
      fonts: [
        './assets/fonts/Caprasimo-Regular.ttf',
        './node_modules/react-native-vector-icons/Fonts/Ionicons.ttf',
      ],
    },
  ],
  [
    'expo-splash-screen',
    { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: BERRY },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Take a photo for a review, a message to the store or a product.',
      photosPermission: 'Choose a photo for a review, a message to the store or a product.',
      microphonePermission: false,
    },
  ],
  [
    '@stripe/stripe-react-native',
    { merchantIdentifier: env.APPLE_MERCHANT_ID || [], enableGooglePay: true },
  ],
  './native/withAndroidRelease.cjs',
  ...(usesFirebase
    ? [
        '@react-native-firebase/app',
        [
          '@react-native-firebase/messaging',
          { android: { notificationIcon: 'notification_icon' } },
        ],
      ]
    : []),
];

export default {
  name: env.APP_NAME || 'Craft Supply',
  slug: 'craft-supply',
  version: '1.0.0',
  scheme: env.APP_SCHEME || 'craftsupply',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios,
  android,
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins,
  extra: { serverUrl, appleMerchantId: env.APPLE_MERCHANT_ID || undefined },
};
