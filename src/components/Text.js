import { StyleSheet, Text as NativeText } from 'react-native';
import { themedStyles, typeScale } from './theme';

/** @type {Partial<Record<keyof typeof typeScale, number>>} */
const HEADING_LEVELS = { hero: 1, title: 1, heading: 2 };

/** A phone's largest text is over three times the usual, at which a heading would fill the page. */
const MAX_HEADING_SCALE = 1.6;

/**
 * The display variants are announced as headings, unless `role` says otherwise.
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof typeScale, color?: import('./theme').ColorName, align?: 'center' | 'right',
 * }} props
 */
export function Text({ variant = 'body', color = 'text', align, style, ...rest }) {
  const inks = useInks();
  const level = rest.role ? undefined : HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant in HEADING_LEVELS ? MAX_HEADING_SCALE : undefined}
      style={[typeScale[variant], inks[color], align && ALIGNMENTS[align], style]}
      {...rest}
    />
  );
}

const ALIGNMENTS = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useInks = themedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
