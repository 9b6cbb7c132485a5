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

/**
 * @param {import('metro-resolver').CustomResolutionContext} context
 * @param {string} name
 * @returns {import('metro-resolver').Resolution}
 */
exports.resolveForWebsite = (context, name) => {
  const found = context.resolveRequest(context, name, 'web');
  if (found.type !== 'sourceFile') return found;
  const path = found.filePath.replaceAll('\\', '/');
  if (UNUSED.some((pattern) => pattern.test(path))) return { type: 'empty' };
  // Metro overlooks RTK Query's `exports`, and takes its larger, slower build for old browsers.
  const filePath = found.filePath.replace(/(rtk-query(-react)?)\.legacy-esm\.js$/, '$1.modern.mjs');
  return { ...found, filePath };
};
