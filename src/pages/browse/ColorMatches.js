/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
import { useColorMatchesQuery } from '../../state/search';
import { ProductShelf } from './ProductShelf';
import { ScreenColorNote } from './ScreenColorNote';

/**
 * What is in stock near a variant's color. Draws nothing when there is none.
 * @param {{ product: Pick<Product, 'id'>, variant: Pick<Variant, 'id' | 'stock' | 'colorHex'> }} props
 */
export function ColorMatches({ product, variant }) {
  const { currentData, data, isFetching } = useColorMatchesQuery(
    { productId: product.id, variantId: variant.id },
    { skip: !variant.colorHex },
  );
  // The last variant's matches hold the space while the next one's load.
  const matches = isFetching ? data : currentData;
  if (!matches || !variant.colorHex) return null;
  return (
    <>
      {variant.stock === 0 && (
        <ProductShelf title="Nearest shades in stock" cards={matches.inStockShades} />
      )}
      <ProductShelf
        note={<ScreenColorNote />}
        title="Matches in other materials"
        cards={matches.otherMaterials}
      />
    </>
  );
}
