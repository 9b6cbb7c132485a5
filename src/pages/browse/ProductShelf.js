/** @import { Card } from '../../../server/rules/shapes/search.js' */
import { View } from 'react-native';
import { Section } from '../../components/Layout';
import { Shelf } from '../../components/Shelf';
import { useIsWide } from '../../components/theme';
import { ProductTile } from './ProductTile';

const TILE_WIDTH = 150;
const WIDE_TILE_WIDTH = 224;
const IN_A_WIDE_ROW = 5;

/** Draws nothing without cards. @param {{ title: string, cards: Card[], note?: React.ReactNode }} props */
export function ProductShelf({ title, cards, note }) {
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
      {note}
    </Section>
  );
}
