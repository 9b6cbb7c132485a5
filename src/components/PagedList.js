import { useMemo } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { Button } from './Button';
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
 * }} props
 */
export function PagedList({
  query,
  renderItem,
  empty,
  header,
  width = 'reading',
  separator = Stitch,
}) {
  const items = useItems(query);
  const { error, isFetching, refetch } = query;
  const pending =
    error && !isFetching ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <Skeleton width="wide" />
    );
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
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
  grow: { flexGrow: 1 },
  spinner: { padding: space.m },
});
