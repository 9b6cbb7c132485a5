/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
import { formatCents } from '../../../server/rules/money.js';
import { FREE_SHIPPING_FROM_CENTS } from '../../../server/rules/pricing.js';
import { withCommas } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useBuyable } from '../../state/cart/allowance';
import { useCartQty } from '../../state/cart/useCart';
import { useUser } from '../../state/session';
import { useOwned, useSaveToStashMutation } from '../../state/stash';
import { useStoreDetailsQuery } from '../../state/storeDetails';
import { useAttempt } from '../../state/toast';

const FEW_LEFT = 5;

/** @param {{ product: Product, variant: Variant }} props */
export function StockNote({ product, variant: { id, stock } }) {
  const { maxPerShopper, allowance } = useBuyable(product);
  const bought = (maxPerShopper ?? 0) - (allowance ?? Infinity);
  const inCart = useCartQty(id);
  const notes = [
    maxPerShopper !== null && `Limit ${maxPerShopper} per shopper`,
    bought > 0 && `${bought} already bought`,
    inCart > 0 && `${inCart} in your cart`,
  ].filter(Boolean);
  return (
    <Row wrap>
      {stock === 0 && <Tag tone="bad" label="Sold out" />}
      {stock > 0 && stock <= FEW_LEFT && <Tag tone="warn" label={`Only ${stock} left`} />}
      {stock > FEW_LEFT && <Tag tone="good" label={`${withCommas(stock)} in stock`} />}
      <Text variant="small" color="muted">
        {notes.join(' · ')}
      </Text>
    </Row>
  );
}

/** @param {{ product: Product, variant: Variant }} props */
export function BuyingNotes({ product, variant }) {
  const { data: store } = useStoreDetailsQuery();
  return (
    <Column gap="s">
      {store && <Note icon="cube-outline" text={`Standard shipping: ${store.deliveryEstimate}`} />}
      <Note
        icon="gift-outline"
        text={`Free shipping from ${formatCents(FREE_SHIPPING_FROM_CENTS)}`}
      />
      {product.groundOnly && (
        <Note icon="flame-outline" text="Ships by ground only, within the contiguous US" />
      )}
      <AddToStash variant={variant} />
    </Column>
  );
}

/** @param {{ icon: string, text: string }} props */
function Note({ icon, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="muted" />
      <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

/** For what the shopper got elsewhere. @param {{ variant: Variant }} props */
function AddToStash({ variant }) {
  const user = useUser();
  const owned = useOwned(variant.productId, variant.id);
  const [saveToStash, { isLoading }] = useSaveToStashMutation();
  const attempt = useAttempt();
  if (!user || owned?.variantId === variant.id) return null;
  return (
    <Button
      small
      kind="quiet"
      icon="file-tray-full-outline"
      label="I already own this"
      busy={isLoading}
      onPress={() => attempt(saveToStash({ variantId: variant.id }), 'Added to your stash')}
      flush
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
