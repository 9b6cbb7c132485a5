import { createContext, useContext, useMemo } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { legibleOn, mix } from './contrast';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 };
export const radius = { s: 8, m: 14, round: 999 };
export const TOUCH_SIZE = 44;
/** The widest that a page's content grows. */
export const pageWidths = { form: 560, reading: 760, wide: 1200 };
const WIDE_WINDOW = 900;

const display = Platform.select({
  web: 'Caprasimo-Regular, Georgia, serif',
  default: 'Caprasimo-Regular',
});

export const typeScale = StyleSheet.create({
  hero: { fontFamily: display, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: display, fontSize: 25, lineHeight: 31 },
  heading: { fontFamily: display, fontSize: 19, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

const LIGHT = {
  ground: '#faf5ee',
  surface: '#fffdfa',
  sunken: '#f1e8dc',
  text: '#261b1f',
  muted: '#6b5b5f',
  stitch: '#d9c9b8',
  outline: '#8f7d7c',
  star: '#bd7400',
  good: '#2c6a46',
  warn: '#85540a',
  bad: '#b3261e',
};
const DARK = {
  ground: '#191416',
  surface: '#241d20',
  sunken: '#30272b',
  text: '#f6eeea',
  muted: '#b9a9ad',
  stitch: '#4a3d42',
  outline: '#8d7b81',
  star: '#f2b843',
  good: '#8fd3a8',
  warn: '#f0c274',
  bad: '#ffb0a8',
};
const BERRY = '#a3245c';

/**
 * @param {boolean} isDark
 * @param {string} [storeAccent]
 */
export function createTheme(isDark, storeAccent = BERRY) {
  const base = isDark ? DARK : LIGHT;
  const colors = { ...base, accent: legibleOn(storeAccent, base.sunken), onAccent: base.surface };
  return {
    isDark,
    colors,
    /** A wash of a color, on which that color still reads as text. */
    tint: (/** @type {keyof typeof colors} */ name) => mix(base.surface, colors[name], 0.11),
  };
}

/** @typedef {ReturnType<typeof createTheme>} Theme */
/** @typedef {keyof Theme['colors']} ColorName */

const ThemeContext = createContext(createTheme(false));

/** @param {{ accent?: string, children: React.ReactNode }} props */
export function ThemeProvider({ accent, children }) {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark, accent), [isDark, accent]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

export const useIsWide = () => useWindowDimensions().width >= WIDE_WINDOW;

/**
 * Makes a hook for styles that depend on the theme. They are built once for each theme.
 * @template {Record<string, import('react-native').ViewStyle | import('react-native').TextStyle>} Styles
 * @param {(theme: Theme) => Styles} build
 * @returns {() => Styles}
 */
export function themedStyles(build) {
  /** @type {WeakMap<Theme, Styles>} */
  const built = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!built.has(theme)) built.set(theme, StyleSheet.create(build(theme)));
    return /** @type {Styles} */ (built.get(theme));
  };
}
