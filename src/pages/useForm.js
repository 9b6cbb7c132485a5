import { useRef, useState } from 'react';
import { fieldErrors } from '../../server/rules/fields.js';
import { messageOf } from '../state/http';

/**
 * A form's values, its errors from the shared rules and from the server, and its submission.
 * What was typed stays, whatever fails.
 * @template {Record<string, unknown>} Values
 * @param {{
 *   initial: Values, rules?: import('../../server/rules/fields.js').Constraints,
 *   onSubmit: (values: Values) => Promise<unknown>, clearsOnSuccess?: boolean,
 * }} form `onSubmit` throws to refuse, as a mutation's `unwrap()` does.
 */
export function useForm({ initial, rules = {}, onSubmit, clearsOnSuccess = false }) {
  const [saved, setSaved] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState(/** @type {Record<string, string | undefined>} */ ({}));
  const [error, setError] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  // State changes too late to stop the second tap of a double tap.
  const isSubmitting = useRef(false);

  /** @param {Partial<Values>} changes */
  function set(changes) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) => ({
      ...current,
      ...Object.fromEntries(Object.keys(changes).map((name) => [name, undefined])),
    }));
  }

  async function submit() {
    const faults = fieldErrors(rules, values);
    setErrors(faults ?? {});
    setError('');
    if (faults || isSubmitting.current) return;
    isSubmitting.current = true;
    setIsBusy(true);
    try {
      await onSubmit(values);
      if (clearsOnSuccess) setValues(saved);
      else setSaved(values);
    } catch (refusal) {
      const { fields = {} } = /** @type {Partial<import('../state/http').ApiError>} */ (refusal);
      setErrors(fields);
      if (!Object.keys(fields).some((name) => name in values)) setError(messageOf(refusal));
    } finally {
      isSubmitting.current = false;
      setIsBusy(false);
    }
  }

  return {
    values,
    errors,
    /** A failure that belongs to no field. */
    error,
    isBusy,
    /** False during a submission, so that its own navigation is not questioned. */
    hasUnsavedChanges: !isBusy && JSON.stringify(values) !== JSON.stringify(saved),
    set,
    submit,
    reset(next = initial) {
      setSaved(next);
      setValues(next);
      setErrors({});
      setError('');
    },
    /** Props for a `Field`. @param {keyof Values & string} name */
    field: (name) => ({
      value: String(values[name] ?? ''),
      onChangeText: (/** @type {string} */ text) =>
        set(/** @type {Partial<Values>} */ ({ [name]: text })),
      error: errors[name],
    }),
    /**
     * Props for a `Select`, `RadioList`, `Toggle` or `Choice`.
     * @template {keyof Values & string} Name
     * @param {Name} name
     */
    choice: (name) => ({
      value: values[name],
      onChange: (/** @type {Values[Name]} */ value) =>
        set(/** @type {Partial<Values>} */ (/** @type {unknown} */ ({ [name]: value }))),
      error: errors[name],
    }),
  };
}
