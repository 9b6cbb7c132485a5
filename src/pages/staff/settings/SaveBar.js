import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../components/theme';

/**
 * The footer of a long form, whose faulty field may be out of view.
 * @param {{
 *   label: string, note?: string,
 *   form: Pick<ReturnType<typeof import('../../useForm').useForm>, 'error' | 'errors' | 'isBusy' | 'submit'>,
 * }} props
 */
export function SaveBar({ label, note, form }) {
  const isWide = useIsWide();
  const hasFaultyField = Object.values(form.errors).some(Boolean);
  const fault = form.error || (hasFaultyField && 'Not saved yet. Check the fields marked in red.');
  const Bar = isWide ? Row : Column;
  return (
    <Bar gap="s" justify="flex-end">
      {fault || note ? (
        <Text
          variant="small"
          color={fault ? 'bad' : 'muted'}
          role="status"
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          {fault || note}
        </Text>
      ) : null}
      <Button label={label} busy={form.isBusy} onPress={form.submit} />
    </Bar>
  );
}
