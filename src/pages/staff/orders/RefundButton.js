/** @import { StaffOrder } from '../../../../server/rules/shapes/fulfilment.js' */
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as newUuid } from 'uuid';
import { check } from '../../../../server/rules/fields.js';
import { formatCents, parseDollars, plainDollars } from '../../../../server/rules/money.js';
import { refundableCents, refundForLines } from '../../../../server/rules/refunds.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ChipTabs } from '../../../components/ChipTabs';
import { Toggle } from '../../../components/Choice';
import { Column, Row } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { Sheet } from '../../../components/Sheet';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useRefundOrderMutation } from '../../../state/fulfilment';
import { toastShown } from '../../../state/toast';
import { useForm } from '../../useForm';
import { variantDetail } from '../variantDetail';

/** @typedef {{ by: 'lines' | 'amount', qtys: Record<string, number>, restock: boolean, amountCents: string }} Values */
/** @typedef {ReturnType<typeof useForm<Values>>} RefundForm */

const WAYS = /** @type {const} */ ([
  { value: 'lines', label: 'By item' },
  { value: 'amount', label: 'By amount' },
]);

/**
 * The request that the form stands for, and what it comes to.
 * @param {StaffOrder} order
 * @param {Values} values
 */
function planOf(order, { by, qtys, restock, amountCents: typed }) {
  if (by === 'amount') {
    const amountCents = parseDollars(typed) ?? 0;
    return { request: { amountCents }, amountCents, taxCents: 0 };
  }
  const lines = Object.entries(qtys).flatMap(([variantId, qty]) =>
    qty > 0 ? [{ variantId, qty }] : [],
  );
  return { request: { lines, restock }, ...refundForLines(order, lines) };
}

/** @param {{ order: StaffOrder }} props */
export function RefundButton({ order }) {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [refund] = useRefundOrderMutation();
  const leftCents = refundableCents(order);
  // A request keeps its uuid until it is settled either way, so a retry cannot refund twice.
  const unsettled = useRef({ request: '', uuid: '' });

  const form = useForm({
    initial: /** @type {Values} */ ({
      by: 'lines',
      qtys: {},
      restock: !order.shippedAt,
      amountCents: '',
    }),
    rules: {
      amountCents: check(
        (/** @type {string} */ typed, /** @type {Values} */ { by }) =>
          by === 'amount' && !parseDollars(typed) && 'Enter an amount, like 4.50.',
      ),
    },
    async onSubmit(values) {
      const { request, amountCents } = planOf(order, values);
      if (unsettled.current.request !== JSON.stringify(request)) {
        unsettled.current = { request: JSON.stringify(request), uuid: newUuid() };
      }
      const { error } = await refund({ id: order.id, uuid: unsettled.current.uuid, ...request });
      if (!error || ('status' in error && error.status === 422)) unsettled.current.request = '';
      if (error) throw error;
      setIsOpen(false);
      dispatch(toastShown({ text: `Refunded ${formatCents(amountCents)}` }));
    },
  });
  const { request, amountCents, taxCents } = planOf(order, form.values);

  function open() {
    if (!form.hasUnsavedChanges) form.reset();
    setIsOpen(true);
  }

  return (
    <>
      {leftCents > 0 && <Button kind="secondary" small label="Refund" onPress={open} />}
      <Sheet
        title={`Refund order ${order.number}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Callout tone="bad" text={form.error} />
            <Button
              label={`Refund ${formatCents(amountCents)}`}
              disabled={request.lines?.length === 0}
              busy={form.isBusy}
              onPress={form.submit}
            />
          </>
        }
      >
        <ChipTabs label="How to refund" options={WAYS} {...form.choice('by')} />
        {form.values.by === 'lines' ? (
          <LineChoices order={order} form={form} taxCents={taxCents} />
        ) : (
          <Column gap="none">
            <MoneyField
              label="Amount"
              hint={`Up to ${formatCents(leftCents)}. Nothing goes back in stock.`}
              placeholder="0.00"
              {...form.field('amountCents')}
            />
            <Button
              kind="quiet"
              small
              flush
              label="All that is left"
              onPress={() => form.set({ amountCents: plainDollars(leftCents) })}
            />
          </Column>
        )}
      </Sheet>
    </>
  );
}

/** @param {{ order: StaffOrder, form: RefundForm, taxCents: number }} props */
function LineChoices({ order, form, taxCents }) {
  const { qtys } = form.values;
  const all = Object.fromEntries(
    order.lines.map(({ variantId, qty, refundedQty }) => [variantId, qty - refundedQty]),
  );
  return (
    <>
      {order.lines.map(({ variantId, title, label, qty, refundedQty }) => (
        <Row key={variantId} gap="m">
          <Column gap="none" fill>
            <Text variant="strong">{title}</Text>
            <Text variant="small" color="muted">
              {variantDetail(label, `${qty - refundedQty} refundable`)}
            </Text>
          </Column>
          <Stepper
            label={`${title}, ${label}`}
            min={0}
            max={qty - refundedQty}
            value={qtys[variantId] ?? 0}
            onChange={(chosen) => form.set({ qtys: { ...qtys, [variantId]: chosen } })}
          />
        </Row>
      ))}
      <Button kind="quiet" small flush label="All items" onPress={() => form.set({ qtys: all })} />
      <Toggle label="Put these back in stock" {...form.choice('restock')} />
      <Text variant="small" color="muted">
        The refund is what the shopper paid for them, after any discount
        {taxCents > 0 && ` and with ${formatCents(taxCents)} of tax`}. Refund shipping by amount.
      </Text>
    </>
  );
}
