import { useRef } from 'react';

/**
 * Makes the keyboard's return key go to the next field, and `submit` from the last.
 * @param {string[]} names
 * @param {() => void} [submit]
 * @returns {(name: string) => import('./account/fields').FieldProps}
 */
export function useFieldOrder(names, submit) {
  const inputs = useRef(
    /** @type {Record<string, import('react-native').TextInput | null>} */ ({}),
  );
  return (name) => {
    const next = names[names.indexOf(name) + 1];
    return {
      ref: (input) => void (inputs.current[name] = input),
      enterKeyHint: next ? 'next' : 'done',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: next ? () => inputs.current[next]?.focus() : submit,
    };
  };
}
