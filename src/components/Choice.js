/** @import { TouchableProps } from './Touchable' */
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

/**
 * @typedef {object} ChoiceProps
 * @property {string} label
 * @property {string} [hint]
 * @property {boolean} value
 * @property {(value: boolean) => void} onChange
 * @property {boolean} [disabled]
 */

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

/** @param {ChoiceProps & { role?: keyof typeof MARKS, hideLabel?: boolean }} props */
export function Choice({ role = 'checkbox', label, hint, hideLabel, value, onChange, disabled }) {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      aria-label={hideLabel ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[layout.row, hideLabel && layout.alone]}
    >
      <Icon name={MARKS[role][Number(value)]} size={24} color={value ? 'accent' : 'outline'} />
      {!hideLabel && <Wording label={label} hint={hint} />}
    </Touchable>
  );
}

/** @param {ChoiceProps} props */
export function Toggle({ label, hint, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={layout.row}
    >
      <Wording label={label} hint={hint} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

/** @param {{ label: string, hint?: string }} props */
function Wording({ label, hint }) {
  return (
    <Column gap="none" fill>
      <Text>{label}</Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/**
 * A filter or an option. With `selected` it is a checkbox, unless `role` says otherwise.
 * @param {TouchableProps & { label: string, selected?: boolean, isFaint?: boolean, before?: React.ReactNode, icon?: string }} props
 *   `icon` follows the label, such as "close" on a chip that a tap removes.
 *   A faint one can be chosen but not had, such as a size that is sold out.
 */
export function Chip({ label, selected, isFaint, before, icon, style, ...rest }) {
  const styles = useStyles();
  const ink = isFaint ? 'muted' : 'text';
  const color = selected ? 'accent' : ink;
  return (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      style={[styles.chip, selected && styles.chipOn, isFaint && layout.faint, style]}
      {...rest}
    >
      {before}
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

const layout = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
  },
  alone: { width: TOUCH_SIZE, justifyContent: 'center' },
  faint: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  shrink: { flexShrink: 1 },
});

const useStyles = themedStyles(({ colors, tint }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.surface },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.stitch,
    backgroundColor: colors.surface,
  },
  chipOn: { borderColor: colors.accent, backgroundColor: tint('accent') },
}));
