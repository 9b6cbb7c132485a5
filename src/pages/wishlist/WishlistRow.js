/** @import { WishlistItem } from '../../../server/rules/shapes/lists.js' */
import { useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Price } from '../../components/Price';
import { Tag } from '../../components/Tag';
import { useIsOffline } from '../../state/connection';
import { useSetWish } from '../../state/wishlist';
import { NotifyMeButton } from '../product/NotifyMeButton';
import { SavedRow } from '../product/SavedRow';

/** @param {{ item: WishlistItem, onMove: () => Promise<void> }} props */
export function WishlistRow({ item, onMove }) {
  const setWish = useSetWish();
  const isOffline = useIsOffline();
  const [isMoving, setIsMoving] = useState(false);
  const { productId, variantId, title, available, inStock, priceCents } = item;
  const isSoldOut = available && !inStock;

  function move() {
    setIsMoving(true);
    onMove().finally(() => setIsMoving(false));
  }

  const actions = (
    <>
      {isSoldOut && variantId && <NotifyMeButton small variantId={variantId} />}
      {inStock && (
        <Button
          small
          kind="secondary"
          icon="bag-add-outline"
          label="Move to cart"
          disabled={isOffline}
          busy={isMoving}
          onPress={move}
        />
      )}
      <IconButton
        icon="trash-outline"
        color="muted"
        label={`Remove ${title}`}
        disabled={isOffline}
        onPress={() => setWish({ productId, isWished: false }, 'Removed from your wishlist')}
        style={{ marginLeft: 'auto' }}
      />
    </>
  );
  return (
    <SavedRow item={item} actions={actions}>
      {priceCents !== null && (
        <Price
          cents={priceCents}
          wasCents={item.compareAtCents}
          prefix={item.hasPriceRange ? 'From ' : ''}
        />
      )}
      {isSoldOut && <Tag tone="bad" label="Sold out" />}
    </SavedRow>
  );
}
