/** @import { ColorName } from './theme' */
/** @import { TouchableProps } from './Touchable' */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './Touchable';

/** @type {Record<'primary' | 'secondary' | 'quiet' | 'danger', { ink: ColorName, fill?: ColorName, edge?: ColorName }>} */
const KINDS = {
  primary: { ink: 'onAccent', fill: 'accent', edge: 'accent' },
  secondary: { ink: 'text', fill: 'surface', edge: 'outline' },
  quiet: { ink: 'accent' },
  danger: { ink: 'bad', fill: 'surface', edge: 'bad' },
};

/**
 * @param {TouchableProps & { label: string, kind?: keyof typeof KINDS, icon?: string, small?: boolean, flush?: boolean, busy?: boolean }} props
 *   `flush` lines a quiet button's label up with the text above it.
 */
export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  flush,
  busy,
  disabled,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const { ink, fill, edge } = KINDS[kind];
  const paint = {
    backgroundColor: fill && colors[fill],
    borderColor: edge ? colors[edge] : 'transparent',
  };
  return (
    <Touchable
      style={[
        styles.button,
        small && styles.small,
        !fill && styles.quiet,
        flush && styles.flush,
        paint,
        style,
      ]}
      disabled={disabled || busy}
      aria-busy={busy}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={small ? 'label' : 'strong'}
        color={ink}
        align={flush ? undefined : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {TouchableProps & { icon: string, label: string, color?: ColorName, size?: number }} props */
export function IconButton({ icon, label, color, size, style, ...rest }) {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...rest}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: 50,
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: space.l },
  quiet: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: space.xs },
  flush: { justifyContent: 'flex-start', paddingHorizontal: 0, borderWidth: 0 },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
