/** @import { BulkFormProps } from './ProductActions' */
import { check } from '../../../../server/rules/fields.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ChipTabs } from '../../../components/ChipTabs';
import { Stitch } from '../../../components/Layout';
import { useForm } from '../../useForm';
import { CollectionPicker } from '../catalog/CollectionPicker';

const WAYS = /** @type {const} */ ([
  { value: 'addCollectionIds', label: 'Add to' },
  { value: 'removeCollectionIds', label: 'Remove from' },
]);

const rules = {
  ids: check((/** @type {string[]} */ ids) => ids.length === 0 && 'Choose a collection.'),
};

/** @param {BulkFormProps} props */
export function CollectionsForm({ count, save }) {
  const form = useForm({
    initial: {
      way: /** @type {(typeof WAYS)[number]['value']} */ ('addCollectionIds'),
      ids: /** @type {string[]} */ ([]),
    },
    rules,
    onSubmit: ({ way, ids }) => save({ [way]: ids }),
  });
  return (
    <>
      <ChipTabs label="Kind of change" options={WAYS} {...form.choice('way')} />
      <Stitch />
      <CollectionPicker {...form.choice('ids')} />
      <Callout tone="bad" text={form.error} />
      <Button label={`Change ${count}`} busy={form.isBusy} onPress={form.submit} />
    </>
  );
}
