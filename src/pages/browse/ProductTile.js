import { memo } from 'react';
import { ProductCard } from '../../components/ProductCard';
import { useProductPrefetch } from '../../state/catalog';
import { usePageNavigation } from '../navigation';
import { OwnedNote } from '../stash/OwnedNote';
import { HeartButton } from '../wishlist/HeartButton';

/**
 * A product's card, with the shopper's own marks, that opens the product.
 * @param {{ card: import('../../../server/rules/shapes/search.js').Card, width: number, onOpen?: () => void }} props
 */
function Tile({ card, width, onOpen }) {
  const navigation = usePageNavigation();
  const prefetch = useProductPrefetch();
  const { id, title, variantId } = card;

  function open() {
    onOpen?.();
    navigation.navigate('Product', { id, ...(variantId && { variant: variantId }) });
  }

  return (
    <ProductCard
      card={card}
      width={width}
      href={`/products/${id}${variantId ? `?variant=${variantId}` : ''}`}
      onPress={open}
      onApproach={() => prefetch(id)}
      corner={<HeartButton productId={id} title={title} variantId={variantId} />}
      note={<OwnedNote productId={id} />}
    />
  );
}

export const ProductTile = memo(Tile);
