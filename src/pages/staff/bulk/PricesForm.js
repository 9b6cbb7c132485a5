/** @import { Repricing } from '../../../../server/rules/catalog.js' */
/** @import { BulkFormProps } from './ProductActions' */
import { repricingRules, REPRICINGS } from '../../../../server/rules/catalog.js';
import { fieldErrors } from '../../../../server/rules/fields.js';
import { formatCents } from '../../../../server/rules/money.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Field } from '../../../components/Field';
import { MoneyField } from '../../../components/MoneyField';
import { RadioList } from '../../../components/Select';
import { useForm } from '../../useForm';
import { typedCents, typedNumber } from '../typed';

/** @type {import('../../../components/Select').Option<Repricing>[]} */
const PRICE_MODES = [
  { value: 'sale', label: 'Start a sale', hint: 'Shoppers see the regular price crossed out' },
  { value: 'end_sale', label: 'End the sale', hint: 'Back to the regular price' },
  { value: 'raise', label: 'Raise prices' },
  { value: 'lower', label: 'Lower prices' },
  { value: 'set', label: 'Set one price' },
];
const EXAMPLE = { priceCents: 1000, compareAtCents: null };

/** @param {{ mode: Repricing, value: string }} values */
const priceChange = ({ mode, value }) => ({
  mode,
  value: mode === 'end_sale' ? 0 : ((mode === 'set' ? typedCents : typedNumber)(value) ?? NaN),
});

/** @param {BulkFormProps} props */
export function PricesForm({ count, save }) {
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
