/** @import { ShownLine } from '../../state/cart/useCart' */
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { formatCents } from '../../../server/rules/money.js';
import { isPlaceholderLabel, itemName } from '../../../server/rules/variantChoice.js';
import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCartActions } from '../../state/cart/useCart';
import { usePageNavigation } from '../navigation';

/**
 * What has changed since the line was added, and the quantity that accepts it.
 * @param {ShownLine} line
 */
function newsOf({ flags, qty, maxQty, stock, priceCents, priceCentsAtAdd }) {
  if (flags.length === 0) return null;
  if (flags.includes('unavailable'))
    return { text: 'No longer available.', action: 'Remove', qty: 0 };
  const repriced = flags.includes('price_changed')
    ? `The price changed from ${formatCents(priceCentsAtAdd)} to ${formatCents(priceCents)}.`
    : '';
  if (!flags.includes('short_stock')) return { text: repriced, action: 'Accept new price', qty };
  const isLimited = maxQty < stock;
  if (maxQty === 0) {
    const text = isLimited ? "You've reached the limit per shopper." : 'Sold out.';
    return { text, action: 'Remove', qty: 0 };
  }
  const shortage = isLimited
    ? `The limit per shopper leaves you ${maxQty}.`
    : `Only ${maxQty} left.`;
  return { text: `${shortage} ${repriced}`.trim(), action: `Change to ${maxQty}`, qty: maxQty };
}

/** Compared by value, so that a tap on one line draws no other. */
export const CartLine = memo(
  /** @param {ShownLine} line */
  function CartLine(line) {
    const { title, label, qty, maxQty, priceCents, isOnSale } = line;
    const navigation = usePageNavigation();
    const { setQty, remove } = useCartActions();
    const news = newsOf(line);
    const open = () =>
      navigation.navigate('Product', { id: line.productId, variant: line.variantId });
    return (
      <Column role="listitem" aria-label={itemName(line)}>
        <Row gap="m" align="flex-start">
          <Touchable
            href={`/products/${line.productId}?variant=${line.variantId}`}
            aria-label={`View ${title}`}
            disabled={!isOnSale}
            onPress={open}
          >
            <Photo url={line.imageUrl} width={96} />
          </Touchable>
          <Column gap="s" fill>
            <Row align="flex-start">
              <Column gap="none" fill>
                <Text variant="strong" numberOfLines={3}>
                  {title}
                </Text>
                <Text variant="small" color="muted">
                  {[
                    !isPlaceholderLabel(label) && label,
                    isOnSale && qty > 1 && `${formatCents(priceCents)} each`,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </Column>
              {isOnSale && <Text variant="strong">{formatCents(priceCents * qty)}</Text>}
            </Row>
            {maxQty > 0 && (
              <Row justify="space-between" wrap>
                <Stepper
                  label={`quantity of ${title}`}
                  value={qty}
                  max={maxQty}
                  onChange={(next) => setQty(line, next)}
                />
                <IconButton
                  icon="trash-outline"
                  color="muted"
                  label={`Remove ${title}`}
                  onPress={() => remove(line)}
                />
              </Row>
            )}
            {qty === maxQty && (
              <Text variant="small" color="muted">
                {qty === line.stock ? "That's all we have in stock." : "That's the limit."}
              </Text>
            )}
          </Column>
        </Row>
        {news && (
          <Callout tone="warn" text={news.text}>
            <Button
              label={news.action}
              kind="secondary"
              small
              onPress={() => setQty(line, news.qty)}
            />
          </Callout>
        )}
      </Column>
    );
  },
  (before, after) =>
    shallowEqual(
      { ...before, flags: String(before.flags) },
      { ...after, flags: String(after.flags) },
    ),
);
