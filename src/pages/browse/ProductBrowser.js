/** @import { Card, ProductQuery } from '../../../server/rules/shapes/search.js' */
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { gridBlocks, useGrid } from '../../components/Grid';
import { Column } from '../../components/Layout';
import { LoadFailure } from '../../components/Loadable';
import { LongGrid } from '../../components/LongGrid';
import { pageContent, useRefreshControl } from '../../components/Page';
import { loadMore, MoreToLoad, useItems } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import { space } from '../../components/theme';
import { useProductGridInfiniteQuery } from '../../state/search';
import { FilterBar } from './FilterBar';
import { NoMatches } from './NoMatches';
import { PausedWhenCovered } from './PausedWhenCovered';
import { ProductTile } from './ProductTile';
import { useFilters } from './useFilters';

/**
 * A page's grid of products, with its sorting and filters.
 * @param {{
 *   fixed?: ProductQuery, header?: React.ReactNode, empty: React.ReactElement, onOpen?: () => void,
 * }} props `fixed` is what the page itself asks for. `header` scrolls with the grid, and `empty`
 *   shows when there is nothing even before filtering.
 */
export function ProductBrowser({ fixed = {}, header, empty, onOpen }) {
  const filters = useFilters();
  const asked = { ...filters.asked, ...fixed };
  const query = useProductGridInfiniteQuery(asked);
  const loaded = useItems(query);
  // A product that is repriced between two pages can be on both.
  const cards = useMemo(
    () => loaded && [...new Map(loaded.map((card) => [card.id, card])).values()],
    [loaded],
  );
  const found = cards && query.data?.pages[0];
  const { columns } = useGrid();

  const grid = useRef(/** @type {import('@shopify/flash-list').FlashListRef<Card>?} */ (null));
  const askedKey = JSON.stringify(asked);
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [askedKey]);

  // A new `onOpen` must not draw every card again.
  const latestOnOpen = useRef(onOpen);
  useEffect(() => void (latestOnOpen.current = onOpen));
  const noteOpening = useCallback(() => latestOnOpen.current?.(), []);
  const renderItem = useCallback(
    (/** @type {Card} */ card, /** @type {number} */ width) => (
      <ProductTile card={card} width={width} onOpen={noteOpening} />
    ),
    [noteOpening],
  );

  function inPlaceOfCards() {
    if (query.error && !query.isFetching && !cards) {
      return <LoadFailure error={query.error} onRetry={query.refetch} />;
    }
    if (cards && query.currentData) {
      return filters.isFiltered || asked.query ? <NoMatches filters={filters} /> : empty;
    }
    return (
      <View style={styles.skeleton}>
        <Skeleton width="wide" blocks={(width) => gridBlocks(width, columns)} />
      </View>
    );
  }

  return (
    <View style={styles.page}>
      <View style={{ ...pageContent('wide'), paddingTop: space.xs, paddingBottom: space.m }}>
        <FilterBar filters={filters} found={found} fixed={fixed} />
      </View>
      <PausedWhenCovered>
        <LongGrid
          ref={grid}
          data={cards}
          renderItem={renderItem}
          ListHeaderComponent={
            <Column style={Boolean(header || found?.correctedQuery) && styles.header}>
              {header}
              <Callout
                text={found?.correctedQuery && `Showing results for “${found.correctedQuery}”`}
              />
            </Column>
          }
          ListEmptyComponent={inPlaceOfCards()}
          ListFooterComponent={<MoreToLoad query={query} />}
          onEndReached={() => loadMore(query)}
          refreshControl={useRefreshControl(query.refetch)}
        />
      </PausedWhenCovered>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingBottom: space.l },
  // Cancels the skeleton's own gutter, so that it lies just where the cards will.
  skeleton: { marginTop: -space.l, marginHorizontal: -space.l + space.m / 2 },
});
