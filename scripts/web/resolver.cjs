/** Keeps out of the website what its libraries import and it never runs. */

const UNUSED = [
  // `Animated` brings both of React Native's own lists. Ours is FlashList.
  /react-native-web\/.*\/Animated(Flat|Section)List\.js$/,
  // It imports all of React Native for one API, which the stack can do without.
  /@react-navigation\/stack\/.*\/InteractionManager\.js$/,
  // The navigators' default header and tabs: screens/ gives them its own.
  /@react-navigation\/(stack|elements)\/.*\/Header\/Header\.js$/,
  /@react-navigation\/bottom-tabs\/.*\/BottomTabItem\.js$/,
  // axios sends through XMLHttpRequest.
  /axios\/lib\/adapters\/fetch\.js$/,
  // A photo's placeholder is one color, and never a hash.
  /expo-image\/.*\/(thumbhash\/thumbhash|blurhash\/decode)\.ts$/,
];

/** @type {[RegExp, string][]} */
const SMALLER_COPIES = [
  // Metro takes RTK Query's build for old browsers, which is larger and slower.
  [/(rtk-query(-react)?)\.legacy-esm\.js$/, '$1.modern.mjs'],
  // A build lists the icons that the app uses. Metro's development server has them all.
  [/^.*glyphmaps.Ionicons\.json$/, process.env.USED_ICONS ?? '$&'],
];

/** @typedef {NonNullable<import('expo/metro-config').MetroConfig['resolver']>} Resolver */

/** @type {NonNullable<Resolver['resolveRequest']>} */
exports.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  if (platform !== 'web' || found.type !== 'sourceFile') return found;
  const path = found.filePath.replaceAll('\\', '/');
  if (UNUSED.some((pattern) => pattern.test(path))) return { type: 'empty' };
  const smaller = SMALLER_COPIES.find(([pattern]) => pattern.test(path));
  return smaller ? { ...found, filePath: found.filePath.replace(...smaller) } : found;
};
