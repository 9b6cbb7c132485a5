/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
/** @import { WishlistItem } from '../../../server/rules/shapes/lists.js' */
import { useState } from 'react';
import { roomInCart } from '../../../server/rules/buyAgain.js';
import { openingVariant } from '../../../server/rules/variantChoice.js';
import { Button } from '../../components/Button';
import { Price } from '../../components/Price';
import { Sheet } from '../../components/Sheet';
import { useLoadBuyable } from '../../state/cart/allowance';
import { useAddToCart, useCart } from '../../state/cart/useCart';
import { useAttempt } from '../../state/toast';
import { useSetWish } from '../../state/wishlist';
import { NotifyMeButton } from '../product/NotifyMeButton';
import { VariantPicker } from '../product/VariantPicker';

/** An item that was saved without a variant, or has sold out, asks first in `sheet`. */
export function useMoveToCart() {
  const loadProduct = useLoadBuyable();
  const addToCart = useAddToCart();
  const cart = useCart();
  const setWish = useSetWish();
  const attempt = useAttempt();
  const [choice, setChoice] = useState(
    /** @type {{ product: Product, variant: Variant } | null} */ (null),
  );
  const [isOpen, setIsOpen] = useState(false);

  /** @type {(product: Product, variant: Variant) => void} */
  function move(product, variant) {
    setIsOpen(false);
    addToCart(product, variant, 1);
    // When the cart cannot take it, the cart says why and the item stays saved.
    if (roomInCart(product, variant, cart.lines) > 0) {
      setWish({ productId: product.id, isWished: false });
    }
  }

  async function moveToCart(/** @type {WishlistItem} */ { productId, variantId }) {
    const product = await attempt(loadProduct(productId));
    if (!product) return;
    const variant = openingVariant(product, variantId);
    const isChosen = variantId ? variant.id === variantId : product.variants.length === 1;
    if (isChosen && variant.stock > 0) return move(product, variant);
    setChoice({ product, variant });
    setIsOpen(true);
  }

  const sheet = choice && (
    <Sheet
      title={choice.product.title}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      footer={
        choice.variant.stock > 0 ? (
          <Button label="Move to cart" onPress={() => move(choice.product, choice.variant)} />
        ) : (
          <NotifyMeButton variantId={choice.variant.id} />
        )
      }
    >
      <Price large cents={choice.variant.priceCents} wasCents={choice.variant.compareAtCents} />
      <VariantPicker {...choice} onChoose={(variant) => setChoice({ ...choice, variant })} />
    </Sheet>
  );
  return { moveToCart, sheet };
}
