/** @import { BulkFormProps } from './ProductActions' */
import { check } from '../../../../server/rules/fields.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Field } from '../../../components/Field';
import { useForm } from '../../useForm';
import { typedList } from '../typed';

const tagsFormRules = {
  add: check(
    (/** @type {string} */ add, /** @type {{ remove: string }} */ { remove }) =>
      typedList(`${add},${remove}`).length === 0 && 'Name a tag to add or to remove.',
  ),
};

/** @param {BulkFormProps} props */
export function TagsForm({ count, save }) {
  const form = useForm({
    initial: { add: '', remove: '' },
    rules: tagsFormRules,
    onSubmit: ({ add, remove }) => save({ addTags: typedList(add), removeTags: typedList(remove) }),
  });
  return (
    <>
      <Field
        label="Tags to add"
        hint="With commas between: holiday, color:teal, finish:matte"
        autoCapitalize="none"
        {...form.field('add')}
      />
      <Field label="Tags to remove" autoCapitalize="none" {...form.field('remove')} />
      <Callout tone="bad" text={form.error} />
      <Button label={`Change ${count}`} busy={form.isBusy} onPress={form.submit} />
    </>
  );
}
