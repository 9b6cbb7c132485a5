import { Text as NativeText } from 'react-native';
import { typeScale, useTheme } from './theme';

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
  const { colors } = useTheme();
  const level = rest.role ? undefined : HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant in HEADING_LEVELS ? MAX_HEADING_SCALE : undefined}
      style={[typeScale[variant], { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}
