/** @import { Collection } from '../../../server/rules/shapes/catalog.js' */
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Shelf } from '../../components/Shelf';
import { Text } from '../../components/Text';
import { pageWidths, radius, space, useIsWide } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useFirstProductsQuery, useProductGridPrefetch } from '../../state/search';
import { usePageNavigation } from '../navigation';

const IN_A_WIDE_ROW = 8;
const SHOWN_ON_A_SHELF = 12;
const SCROLLBAR_WIDTH = 16;

/** @param {{ collections: Collection[] }} props */
export function CollectionTiles({ collections }) {
  const isWide = useIsWide();
  const [showsAll, setShowsAll] = useState(false);
  const windowWidth = useWindowDimensions().width;
  if (collections.length === 0) return null;

  const room =
    Math.min(windowWidth - (isWide ? SCROLLBAR_WIDTH : 0), pageWidths.wide) - 2 * space.l;
  // On a shelf, part of a tile shows that there is more to slide to.
  const narrowCount = Math.max(3, Math.floor(room / 110)) + (showsAll ? 0 : 0.3);
  const perRow = isWide ? Math.min(IN_A_WIDE_ROW, Math.max(6, collections.length)) : narrowCount;
  const width = Math.floor((room + space.m) / perRow - space.m);
  const shown = collections.slice(0, isWide ? IN_A_WIDE_ROW : SHOWN_ON_A_SHELF);

  const toggle = collections.length > perRow && (
    <Button
      small
      kind="quiet"
      label={showsAll ? 'Show fewer' : `Show all ${collections.length}`}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Section title="Collections" action={toggle}>
      <Shelf wrap={showsAll}>
        {(showsAll ? collections : shown).map((collection) => (
          <Tile key={collection.id} collection={collection} width={width} />
        ))}
      </Shelf>
    </Section>
  );
}

/** One without a picture borrows its newest product's. @param {{ collection: Collection, width: number }} props */
function Tile({ collection: { slug, title, imageUrl }, width }) {
  const navigation = usePageNavigation();
  const prefetch = useProductGridPrefetch();
  const { data } = useFirstProductsQuery(
    { collection: slug, limit: 4 },
    { skip: Boolean(imageUrl) },
  );
  const arch = {
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: radius.m,
    borderBottomRightRadius: radius.m,
  };
  return (
    <Touchable
      href={`/collections/${slug}`}
      onPress={() => navigation.navigate('Collection', { slug })}
      onTouchStart={() => prefetch({ collection: slug })}
      onHoverIn={() => prefetch({ collection: slug })}
      style={{ width, gap: space.s }}
    >
      <Photo
        url={imageUrl ?? data?.items.find((card) => card.imageUrl)?.imageUrl}
        width={width}
        height={Math.round(width * 1.15)}
        style={arch}
      />
      <Text variant="label" align="center" numberOfLines={2}>
        {title}
      </Text>
    </Touchable>
  );
}
