/** @import { ListedCollection } from '../../../server/rules/shapes/catalog.js' */
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Shelf } from '../../components/Shelf';
import { Text } from '../../components/Text';
import { pageWidths, radius, space, useIsWide } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useProductGridPrefetch } from '../../state/search';
import { usePageNavigation } from '../navigation';

const IN_A_WIDE_ROW = 8;
const SHOWN_ON_A_SHELF = 12;
const SCROLLBAR_WIDTH = 16;

/** @param {{ collections: ListedCollection[] }} props */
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
  const tiles = (showsAll ? collections : shown).map((collection) => (
    <Tile key={collection.id} collection={collection} width={width} />
  ));
  const inView = Math.ceil(perRow);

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
        {tiles.slice(0, inView)}
        <BelowTheFold>{tiles.slice(inView)}</BelowTheFold>
      </Shelf>
    </Section>
  );
}

/** @param {{ collection: ListedCollection, width: number }} props */
function Tile({ collection: { slug, title, coverUrl }, width }) {
  const navigation = usePageNavigation();
  const prefetch = useProductGridPrefetch();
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
      <Photo url={coverUrl} width={width} height={Math.round(width * 1.15)} style={arch} />
      <Text variant="label" align="center" numberOfLines={2}>
        {title}
      </Text>
    </Touchable>
  );
}
