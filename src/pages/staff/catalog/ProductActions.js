/** @import { Repricing } from '../../../../server/rules/catalog.js' */
/** @import { BulkEdit } from '../../../../server/rules/shapes/catalogEdits.js' */
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { repricingRules, REPRICINGS } from '../../../../server/rules/catalog.js';
import { check, fieldErrors } from '../../../../server/rules/fields.js';
import { formatCents } from '../../../../server/rules/money.js';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { Field } from '../../../components/Field';
import { MoneyField } from '../../../components/MoneyField';
import { RadioList } from '../../../components/Select';
import { BAR_BUTTON, SelectionBar } from '../../../components/SelectionBar';
import { Sheet } from '../../../components/Sheet';
import { useEditInBulkMutation } from '../../../state/staffCatalog';
import { toastShown, useAttempt } from '../../../state/toast';
import { useForm } from '../../useForm';
import { typedCents, typedList, typedNumber } from '../typed';

const STATUS_ACTIONS = /** @type {const} */ ([
  {
    status: 'active',
    label: 'Publish',
    done: 'Published',
    effect: 'Shoppers can see and buy them at once, scheduled drops included.',
  },
  {
    status: 'draft',
    label: 'Unpublish',
    done: 'Unpublished',
    effect: 'They become drafts, which only staff can see.',
  },
  {
    status: 'archived',
    label: 'Archive',
    done: 'Archived',
    effect: 'They leave the store, and stay in past orders and wishlists.',
  },
]);

/** @type {import('../../../components/Select').Option<Repricing>[]} */
const PRICE_MODES = [
  { value: 'sale', label: 'Start a sale', hint: 'Shoppers see the regular price crossed out' },
  { value: 'end_sale', label: 'End the sale', hint: 'Back to the regular price' },
  { value: 'raise', label: 'Raise prices' },
  { value: 'lower', label: 'Lower prices' },
  { value: 'set', label: 'Set one price' },
];
const EXAMPLE = { priceCents: 1000, compareAtCents: null };

/** @typedef {{ count: string, save: (edit: Omit<BulkEdit, 'ids'>) => Promise<unknown> }} FormProps */

/** @param {{ ids: string[], onClear: () => void }} props */
export function ProductActions({ ids, onClear }) {
  const [editInBulk, { isLoading }] = useEditInBulkMutation();
  const [sheet, setSheet] = useState(/** @type {'tags' | 'prices' | null} */ (null));
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const count = counted(ids.length, 'product');
  const close = () => setSheet(null);

  /** @param {(typeof STATUS_ACTIONS)[number]} action */
  async function changeStatus({ status, label, done, effect }) {
    if (!(await confirm({ title: `${label} ${count}?`, text: effect, yes: `${label} ${count}` })))
      return;
    if (await attempt(editInBulk({ ids, status }), `${done} ${count}`)) onClear();
  }

  /** The selection stays, since tags and prices often change together. @param {Omit<BulkEdit, 'ids'>} edit */
  async function save(edit) {
    await editInBulk({ ids, ...edit }).unwrap();
    dispatch(toastShown({ text: `Changed ${count}` }));
    close();
  }

  const button = { ...BAR_BUTTON, disabled: isLoading };
  return (
    <SelectionBar count={count} onClear={onClear}>
      {STATUS_ACTIONS.map((action) => (
        <Button
          key={action.status}
          {...button}
          label={action.label}
          onPress={() => changeStatus(action)}
        />
      ))}
      <Button {...button} label="Tags" onPress={() => setSheet('tags')} />
      <Button {...button} label="Prices" onPress={() => setSheet('prices')} />
      <Sheet title="Change tags" isOpen={sheet === 'tags'} onClose={close}>
        <TagsForm count={count} save={save} />
      </Sheet>
      <Sheet title="Change prices" isOpen={sheet === 'prices'} onClose={close}>
        <PricesForm count={count} save={save} />
      </Sheet>
    </SelectionBar>
  );
}

const tagsFormRules = {
  add: check(
    (/** @type {string} */ add, /** @type {{ remove: string }} */ { remove }) =>
      typedList(`${add},${remove}`).length === 0 && 'Name a tag to add or to remove.',
  ),
};

/** @param {FormProps} props */
function TagsForm({ count, save }) {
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

/** @param {{ mode: Repricing, value: string }} values */
const priceChange = ({ mode, value }) => ({
  mode,
  value: mode === 'end_sale' ? 0 : ((mode === 'set' ? typedCents : typedNumber)(value) ?? NaN),
});

/** @param {FormProps} props */
function PricesForm({ count, save }) {
  const form = useForm({
    initial: { mode: /** @type {Repricing} */ ('sale'), value: '' },
    onSubmit: () => (fields ? Promise.reject({ fields }) : save({ price })),
  });
  /** @type {ReturnType<typeof priceChange>} */
  const price = priceChange(form.values);
  const fields = fieldErrors(repricingRules, price);
  const example = fields
    ? undefined
    : `${formatCents(EXAMPLE.priceCents)} becomes ${formatCents(REPRICINGS[price.mode](EXAMPLE, price.value).priceCents)}.`;
  return (
    <>
      <RadioList label="Kind of change" options={PRICE_MODES} {...form.choice('mode')} />
      {price.mode === 'set' && (
        <MoneyField label="Price of every variant" {...form.field('value')} />
      )}
      {price.mode !== 'set' && price.mode !== 'end_sale' && (
        <Field label="Percent" inputMode="numeric" hint={example} {...form.field('value')} />
      )}
      <Callout tone="bad" text={form.error} />
      <Button label={`Change ${count}`} busy={form.isBusy} onPress={form.submit} />
    </>
  );
}
