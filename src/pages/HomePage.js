/** @import { Card } from '../../server/rules/shapes/search.js' */
/** @import { Block } from '../components/Skeleton' */
import { useEffect, useEffectEvent } from 'react';
import { withCommas } from '../../server/rules/wording.js';
import { BelowTheFold } from '../components/BelowTheFold';
import { Button } from '../components/Button';
import { Grid, gridBlocks, useGrid } from '../components/Grid';
import { Header } from '../components/Header';
import { Section } from '../components/Layout';
import { Loadable } from '../components/Loadable';
import { Page } from '../components/Page';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { space, useIsWide } from '../components/theme';
import { useProductGridPrefetch } from '../state/search';
import { useUser } from '../state/session';
import { useStoreDetailsQuery } from '../state/storeDetails';
import { NoProductsYet } from './browse/NoProductsYet';
import { ProductTile } from './browse/ProductTile';
import { CollectionTiles } from './home/CollectionTiles';
import { ColorInvitation } from './home/ColorInvitation';
import { PromotionBanner } from './home/PromotionBanner';
import { StoreFooter } from './home/StoreFooter';
import { useHomeContent } from './home/useHomeContent';

/** @type {(card: Card, width: number) => React.ReactElement} */
const renderTile = (card, width) => <ProductTile card={card} width={width} />;

/** @param {import('./navigation').PageProps} props */
export function HomePage({ navigation }) {
  const { data: store } = useStoreDetailsQuery();
  // A wide window's top bar already carries the name.
  const hasHeader = !useIsWide();
  return (
    <>
      {hasHeader && <Header title={store?.name ?? 'Home'} />}
      <Storefront seeAll={() => navigation.navigate('AllProducts')} />
    </>
  );
}

/** @param {{ seeAll: () => void }} props */
function Storefront({ seeAll }) {
  const { newest, collections, banner } = useHomeContent();
  const { columns } = useGrid();
  const isWide = useIsWide();

  const refetch = () => Promise.all([newest, collections, banner].map((part) => part.refetch()));
  const skeleton = <Skeleton width="wide" blocks={(width) => outline(width, columns)} />;
  // The three parts arrive together, so that none pushes another down the page.
  if (collections.isLoading || banner.isLoading) return skeleton;

  const promotion = banner.data?.promotion;
  const firstRows = columns === 2 ? 4 : columns;
  return (
    <Loadable query={{ ...newest, refetch }} skeleton={skeleton}>
      {({ items, total }) => (
        <Page width="wide" onRefresh={refetch}>
          {isWide && total > 0 && (
            <Text variant="hero" style={{ paddingTop: space.l }}>
              What will you make next?
            </Text>
          )}
          {promotion && <PromotionBanner promotion={promotion} />}
          <CollectionTiles collections={collections.data?.items ?? []} />
          {total === 0 ? (
            <NoProductsYet />
          ) : (
            <>
              <Section
                title="Just in"
                action={<Button small kind="quiet" label="See all" onPress={seeAll} />}
              >
                <Grid items={items.slice(0, firstRows)} renderItem={renderTile} />
              </Section>
              <BelowTheFold>
                <ColorInvitation />
                <PrefetchAllProducts />
                {items.some((card) => !card.inStock) && <RecheckStock reload={newest.refetch} />}
                <Grid items={items.slice(firstRows)} renderItem={renderTile} />
                {total > items.length && (
                  <Button
                    kind="secondary"
                    label={`See all ${withCommas(total)} products`}
                    onPress={seeAll}
                    style={{ alignSelf: 'center' }}
                  />
                )}
                <StoreFooter />
              </BelowTheFold>
            </>
          )}
        </Page>
      )}
    </Loadable>
  );
}

/**
 * The website first asks for Home as a guest, to whom a shopper's own held unit looks sold out.
 * @param {{ reload: () => unknown }} props
 */
function RecheckStock({ reload }) {
  const isSignedIn = Boolean(useUser());
  const recheck = useEffectEvent(() => void (isSignedIn && reload()));
  useEffect(() => recheck(), []);
  return null;
}

/** "See all" and the Search tab both open on this grid. */
function PrefetchAllProducts() {
  const prefetch = useProductGridPrefetch();
  const prefetchOnce = useEffectEvent(() => void prefetch({}));
  useEffect(() => prefetchOnce(), []);
  return null;
}

/** @type {(width: number, columns: number) => Block[]} */
function outline(width, columns) {
  const step = width / (columns * 2 - 1);
  const tiles = Array.from(
    { length: columns * 2 - 1 },
    (_, at) => /** @type {Block} */ ([at * step, 44, step - 12, step]),
  );
  const top = step + 96;
  return [[0, 8, 140, 20], ...tiles, [0, top, 100, 20], ...gridBlocks(width, columns, top + 40)];
}
