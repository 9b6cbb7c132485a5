/** @import { WishlistItem } from '../../../server/rules/shapes/lists.js' */
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DiscButton } from '../../components/DiscButton';
import { Price } from '../../components/Price';
import { useIsOffline } from '../../state/connection';
import { useSetWish } from '../../state/wishlist';
import { NotifyMeButton } from '../product/NotifyMeButton';
import { SavedCard } from '../product/SavedCard';

/** @param {{ item: WishlistItem, onMove: () => Promise<void> }} props */
export function WishlistCard({ item, onMove }) {
  const setWish = useSetWish();
  const isOffline = useIsOffline();
  const [isMoving, setIsMoving] = useState(false);
  const { productId, variantId, title, available, inStock, priceCents } = item;
  const isSoldOut = available && !inStock;

  function move() {
    setIsMoving(true);
    onMove().finally(() => setIsMoving(false));
  }

  const action =
    isSoldOut && variantId ? (
      <NotifyMeButton small variantId={variantId} />
    ) : (
      // Without a saved variant, either label leads to choosing one.
      <Button
        small
        kind="secondary"
        icon={isSoldOut ? 'notifications-outline' : 'bag-add-outline'}
        label={isSoldOut ? 'Notify me' : 'Move to cart'}
        disabled={isOffline}
        busy={isMoving}
        onPress={move}
      />
    );
  const remove = (
    <DiscButton
      icon="close"
      label={`Remove ${title}`}
      disabled={isOffline}
      onPress={() => setWish({ productId, isWished: false }, 'Removed from your wishlist')}
    />
  );
  return (
    <SavedCard item={item} isSoldOut={isSoldOut} corner={remove} action={action}>
      {priceCents !== null && (
        <Price
          cents={priceCents}
          wasCents={item.compareAtCents}
          prefix={item.hasPriceRange ? 'From ' : ''}
        />
      )}
    </SavedCard>
  );
}
