import { useState } from 'react';
import { TextInput } from 'react-native';
import { useAnnouncement } from '../platform/screenReader';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { radius, space, themedStyles, useTheme } from './theme';

/**
 * @param {Omit<import('react-native').TextInputProps, 'style'> & {
 *   label: string, hideLabel?: boolean, hint?: string, error?: string, fill?: boolean,
 *   before?: React.ReactNode, after?: React.ReactNode, ref?: React.Ref<TextInput>,
 * }} props `before` and `after` sit inside the box, such as a "$" or a clear button.
 */
export function Field({ label, hideLabel, hint, error, fill, before, after, ...input }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Column gap="xs" fill={fill}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap="none"
        style={[
          styles.box,
          Boolean(before) && styles.inset,
          Boolean(error) && styles.invalid,
          hasFocus && styles.focused,
        ]}
      >
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.multiline]}
          // It grows instead, so that iOS scrolls the page to keep the caret in view.
          scrollEnabled={input.multiline ? false : undefined}
          {...input}
          onFocus={(event) => {
            setHasFocus(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            input.onBlur?.(event);
          }}
        />
        {after}
      </Row>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

/** @param {{ error?: string, hint?: string }} props */
export function FieldNote({ error, hint }) {
  useAnnouncement(error);
  if (error)
    return (
      <Text variant="small" color="bad" role="alert">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="small" color="muted">
      {hint}
    </Text>
  ) : null;
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  inset: { paddingLeft: space.m },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, paddingVertical: space.m, textAlignVertical: 'top' },
}));
