import { MAX_QUERY_LENGTH } from '../../server/rules/limits.js';
import { IconButton } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';

/** @param {Parameters<typeof Field>[0] & { value: string, onChangeText: (text: string) => void }} props */
export function SearchField(props) {
  const clear = () => props.onChangeText('');
  return (
    <Field
      hideLabel
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      before={<Icon name="search" size={18} color="muted" />}
      after={
        props.value !== '' && (
          <IconButton icon="close" size={18} label="Clear search" onPress={clear} />
        )
      }
      {...props}
    />
  );
}
