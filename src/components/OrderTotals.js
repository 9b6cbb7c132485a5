/** @import { Totals } from '../../server/rules/shapes/order.js' */
import { formatCents } from '../../server/rules/money.js';
import { Column, Row, Stitch } from './Layout';
import { Text } from './Text';

/**
 * @param {{ totals: Totals & { promoCode?: string | null, refundedCents?: number }, taxNote?: string }} props
 *   An order serves as `totals`. `taxNote` stands in for a tax that is not known yet.
 */
export function OrderTotals({ totals, taxNote }) {
  const { discountCents, shippingCents, promoCode, refundedCents } = totals;
  return (
    <Column gap="s">
      <Amount label="Subtotal" text={formatCents(totals.subtotalCents)} />
      {discountCents > 0 && (
        <Amount
          label="Discount"
          detail={promoCode}
          text={`−${formatCents(discountCents)}`}
          color="good"
        />
      )}
      <Amount label="Shipping" text={shippingCents > 0 ? formatCents(shippingCents) : 'Free'} />
      <Amount
        label="Tax"
        text={taxNote ?? formatCents(totals.taxCents)}
        color={taxNote ? 'muted' : 'text'}
      />
      <Stitch />
      <Amount
        label={taxNote ? 'Estimated total' : 'Total'}
        text={formatCents(totals.totalCents)}
        variant="strong"
      />
      {refundedCents ? (
        <Amount label="Refunded" text={`−${formatCents(refundedCents)}`} color="warn" />
      ) : null}
    </Column>
  );
}

/** @param {{ label: string, detail?: string | null, text: string, color?: import('./theme').ColorName, variant?: 'strong' }} props */
function Amount({ label, detail, text, color, variant }) {
  return (
    <Row role="group" aria-label={label} justify="space-between" align="flex-start">
      <Text variant={variant} color={variant ? 'text' : 'muted'} style={{ flexShrink: 1 }}>
        {detail ? `${label} (${detail})` : label}
      </Text>
      <Text variant={variant} color={color} align="right">
        {text}
      </Text>
    </Row>
  );
}
