/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
/** @import { Card } from '../../../server/rules/shapes/search.js' */
import { View } from 'react-native';
import { Section } from '../../components/Layout';
import { Shelf } from '../../components/Shelf';
import { useIsWide } from '../../components/theme';
import { useColorMatchesQuery } from '../../state/search';
import { ProductTile } from './ProductTile';
import { ScreenColorNote } from './ScreenColorNote';

const TILE_WIDTH = 150;
const WIDE_TILE_WIDTH = 224;
const IN_A_WIDE_ROW = 5;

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
        <Matches title="Nearest shades in stock" cards={matches.inStockShades} />
      )}
      <Matches title="Matches in other materials" cards={matches.otherMaterials} />
    </>
  );
}

/** @param {{ title: string, cards: Card[] }} props */
function Matches({ title, cards }) {
  const isWide = useIsWide();
  if (cards.length === 0) return null;
  const size = isWide ? { flex: 1, maxWidth: WIDE_TILE_WIDTH } : { width: TILE_WIDTH };
  return (
    <Section title={title}>
      <Shelf>
        {(isWide ? cards.slice(0, IN_A_WIDE_ROW) : cards).map((card) => (
          <View key={card.id} style={size}>
            <ProductTile card={card} width={isWide ? WIDE_TILE_WIDTH : TILE_WIDTH} />
          </View>
        ))}
      </Shelf>
      <ScreenColorNote />
    </Section>
  );
}
