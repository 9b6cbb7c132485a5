import { useState } from 'react';
import { Choice } from './Choice';
import { FieldNote } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/**
 * @template Value
 * @typedef {{ value: Value, label: string, hint?: string }} Option
 */

/**
 * @template Value
 * @param {{ label: string, options: readonly Option<Value>[], value: Value, onChange: (value: Value) => void }} props
 */
export function RadioList({ label, options, value, onChange }) {
  return (
    <Column gap="none" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          role="radio"
          label={option.label}
          hint={option.hint}
          value={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

/**
 * A field that opens its options in a sheet.
 * @template Value
 * @param {Parameters<typeof RadioList<Value>>[0] & { placeholder?: string, error?: string, fill?: boolean }} props
 */
export function Select({ label, options, value, onChange, placeholder = 'Choose', error, fill }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;

  function choose(/** @type {Value} */ next) {
    setIsOpen(false);
    onChange(next);
  }

  return (
    <Column gap="xs" fill={fill}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setIsOpen(true)}
        style={styles.box}
      >
        <Text color={chosen ? 'text' : 'muted'} numberOfLines={1} style={styles.shown}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      <FieldNote error={error} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioList label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  shown: { flex: 1 },
}));
