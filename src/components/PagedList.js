import { useMemo } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { GAP, gridCell, useGrid } from './Grid';
import { Column, Stitch } from './Layout';
import { LoadFailure } from './Loadable';
import { pageContent, useRefreshControl } from './Page';
import { Skeleton } from './Skeleton';
import { space, useTheme } from './theme';

/**
 * @template Item
 * @typedef {import('./Loadable').Loading<{ pages: { items: Item[] }[] }> & {
 *   hasNextPage: boolean, fetchNextPage: () => unknown,
 * }} Paging
 */

/**
 * @template {Paging<unknown>} Query
 * @typedef {NonNullable<Query['data']>['pages'][number]['items'][number]} ItemOf
 */

/**
 * The items of every page loaded so far.
 * @template {Paging<unknown>} Query
 * @param {Query} query
 * @returns {ItemOf<Query>[] | undefined}
 */
export function useItems({ data, currentData, error }) {
  const shown = error ? currentData : data;
  return useMemo(() => shown?.pages.flatMap((page) => page.items), [shown]);
}

/**
 * A page that is one list, which loads more as it nears its end.
 * @template {Paging<{ id: string }>} Query
 * @param {{
 *   query: Query, renderItem: (item: ItemOf<Query>) => React.ReactElement, empty: React.ReactNode,
 *   header?: React.ReactNode, width?: import('./Page').PageWidth, separator?: React.ComponentType | null,
 *   asGrid?: boolean,
 * }} props
 */
export function PagedList({
  query,
  renderItem,
  empty,
  header,
  width = 'reading',
  asGrid,
  separator = asGrid ? null : Stitch,
}) {
  const items = useItems(query);
  const { error, isFetching, refetch } = query;
  const { columns } = useGrid();
  const pending =
    error && !isFetching ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <Skeleton width="wide" />
    );
  return (
    <FlatList
      // A list cannot change its number of columns.
      key={asGrid ? columns : 1}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) =>
        asGrid ? (
          <View style={[gridCell, { width: `${100 / columns}%` }]}>{renderItem(item)}</View>
        ) : (
          renderItem(item)
        )
      }
      {...(asGrid && { numColumns: columns, columnWrapperStyle: styles.gridRow })}
      // Android would detach a focused field in the header, and a row whose sheet is open.
      removeClippedSubviews={false}
      initialNumToRender={16}
      ItemSeparatorComponent={separator}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={<Column style={styles.grow}>{items ? empty : pending}</Column>}
      ListFooterComponent={<MoreToLoad query={query} />}
      onEndReached={() => loadMore(query)}
      refreshControl={useRefreshControl(refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContent(width), styles.grow]}
    />
  );
}

/** @param {Paging<unknown>} query */
export function loadMore({ hasNextPage, isFetching, error, fetchNextPage }) {
  if (hasNextPage && !isFetching && !error) fetchNextPage();
}

/** The end of a list that has more pages. @param {{ query: Paging<unknown> }} props */
export function MoreToLoad({ query: { hasNextPage, isFetching, error, fetchNextPage } }) {
  const { colors } = useTheme();
  if (!hasNextPage) return null;
  if (isFetching)
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.spinner} />
    );
  return (
    <Button
      kind="quiet"
      label={error ? "Couldn't load, tap to retry" : 'Show more'}
      onPress={() => fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.m },
  gridRow: { marginHorizontal: -GAP / 2 },
  grow: { flexGrow: 1 },
  spinner: { padding: space.m },
});
