import { ActionBar } from '../../components/ActionBar';

/**
 * The footer of a long form, whose faulty field may be out of view.
 * @param {{
 *   label: string, note?: string,
 *   form: Pick<ReturnType<typeof import('../useForm').useForm>, 'error' | 'errors' | 'isBusy' | 'submit'>,
 * }} props
 */
export function SaveBar({ label, note, form }) {
  const hasFaultyField = Object.values(form.errors).some(Boolean);
  return (
    <ActionBar
      label={label}
      note={note}
      problem={form.error || (hasFaultyField && 'Not saved yet. Check the fields marked in red.')}
      busy={form.isBusy}
      onPress={form.submit}
    />
  );
}
