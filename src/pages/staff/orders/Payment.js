/** @import { StaffOrder } from '../../../../server/rules/shapes/fulfilment.js' */
/** @import { Refund } from '../../../../server/rules/shapes/order.js' */
import { formatCents } from '../../../../server/rules/money.js';
import { canStaffCancel, PAYMENT_LABELS } from '../../../../server/rules/orderFlow.js';
import { isDisputed, refundableCents } from '../../../../server/rules/refunds.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { formatTime } from '../../../components/dates';
import { Column, Row, Section } from '../../../components/Layout';
import { Loadable } from '../../../components/Loadable';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import {
  useOrderRefundsQuery,
  useStaffCancelOrderMutation,
  useStaffPaymentCheckMutation,
} from '../../../state/fulfilment';
import { useAttempt } from '../../../state/toast';
import { RefundButton } from './RefundButton';

/** @type {Record<Refund['kind'], string>} */
const KINDS = {
  cancel: 'Cancelled, with a refund',
  partial: 'Refund',
  late: 'Return of a late payment',
  dashboard: 'Stripe dashboard refund',
};

/** @type {Record<Refund['status'], Parameters<typeof Tag>[0]>} */
const OUTCOMES = {
  requested: { label: 'Waiting for Stripe', tone: 'warn' },
  pending: { label: 'On its way', tone: 'warn' },
  succeeded: { label: 'Sent', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

/** Stripe's codes, such as `needs_response`, read well enough as words. @param {string} code */
const inWords = (code) => code.replace(/_/g, ' ');

/** @param {{ order: StaffOrder }} props */
export function Payment({ order }) {
  const refunds = useOrderRefundsQuery(order.id, { refetchOnMountOrArgChange: true });
  const [checkPayment, checking] = useStaffPaymentCheckMutation();
  const attempt = useAttempt();
  const { disputeStatus, paymentRef } = order;
  return (
    <Section
      title="Payment"
      action={
        paymentRef && !order.voided ? (
          <Button
            kind="quiet"
            small
            label="Check with Stripe"
            busy={checking.isLoading}
            onPress={() => attempt(checkPayment(order.id), 'Up to date with Stripe')}
          />
        ) : null
      }
    >
      <Text variant="small" color="muted" selectable>
        {[PAYMENT_LABELS[order.paymentStatus], paymentRef].filter(Boolean).join(' · ')}
      </Text>
      <Callout tone="warn" text={order.status === 'pending_payment' && order.paymentError} />
      {disputeStatus ? (
        <Callout
          tone={isDisputed(disputeStatus) ? 'bad' : 'muted'}
          text={`The cardholder disputed this payment. Status at Stripe: ${inWords(disputeStatus)}.`}
        />
      ) : null}
      <Loadable query={refunds} skeleton={null}>
        {({ items }) =>
          items.map((refund) => <PastRefund key={refund.id} refund={refund} order={order} />)
        }
      </Loadable>
      <Row wrap>
        <RefundButton order={order} />
        {canStaffCancel(order) && <CancelButton order={order} />}
      </Row>
    </Section>
  );
}

/** @param {{ refund: Refund, order: StaffOrder }} props */
function PastRefund({ refund, order }) {
  const goods = refund.lines.map(({ variantId, qty }) => {
    const line = order.lines.find((ordered) => ordered.variantId === variantId);
    return `${qty} × ${line?.title}`;
  });
  const details = [
    formatTime(refund.createdAt),
    refund.staffName,
    goods.join(', '),
    refund.restock && refund.status !== 'failed' && 'back in stock',
    refund.failureReason && inWords(refund.failureReason),
  ];
  return (
    <Row align="flex-start">
      <Column gap="none" fill>
        <Text variant="strong">
          {KINDS[refund.kind]} of {formatCents(refund.amountCents)}
        </Text>
        <Text variant="small" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Tag {...OUTCOMES[refund.status]} />
    </Row>
  );
}

/** @param {{ order: StaffOrder }} props */
function CancelButton({ order }) {
  const [cancel, { isLoading }] = useStaffCancelOrderMutation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const dueCents = refundableCents(order);

  async function askToCancel() {
    const refund = dueCents > 0 ? `${formatCents(dueCents)} goes back to the shopper's card. ` : '';
    const agreed = await confirm({
      title: `Cancel order ${order.number}?`,
      text: `${refund}The items go back in stock. This can't be undone.`,
      yes: dueCents > 0 ? 'Cancel and refund' : 'Cancel the order',
      no: 'Keep the order',
      isDangerous: true,
    });
    if (agreed) await attempt(cancel(order.id), 'Order cancelled');
  }

  return <Button kind="danger" small label="Cancel order" busy={isLoading} onPress={askToCancel} />;
}
