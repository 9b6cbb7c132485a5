/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
/** @import { Card } from '../../../server/rules/shapes/search.js' */
import { View } from 'react-native';
import { Section } from '../../components/Layout';
import { Shelf } from '../../components/Shelf';
import { useColorMatchesQuery } from '../../state/search';
import { ProductTile } from './ProductTile';
import { ScreenColorNote } from './ScreenColorNote';

const TILE_WIDTH = 150;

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
  if (cards.length === 0) return null;
  return (
    <Section title={title}>
      <Shelf>
        {cards.map((card) => (
          <View key={card.id} style={{ width: TILE_WIDTH }}>
            <ProductTile card={card} width={TILE_WIDTH} />
          </View>
        ))}
      </Shelf>
      <ScreenColorNote />
    </Section>
  );
}
