import { MAX_QUERY_LENGTH } from '../../server/rules/limits.js';
import { IconButton } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';

/** @param {Parameters<typeof Field>[0] & { value: string, onChangeText: (text: string) => void, onClear?: () => void }} props */
export function SearchField({ onClear, ...props }) {
  const clear = onClear ?? (() => props.onChangeText(''));
  return (
    <Field
      hideLabel
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      before={<Icon name="search-outline" size={20} color="muted" />}
      after={
        props.value !== '' && (
          <IconButton icon="close-circle" color="muted" label="Clear search" onPress={clear} />
        )
      }
      {...props}
    />
  );
}
