/** @import { Block } from './Skeleton' */
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { pageWidths, space } from './theme';

const GAP = space.m;
const MIN_CELL_WIDTH = 220;
const MAX_COLUMNS = 4;
const CAPTION_HEIGHT = 88;
const NO_ANCHORING = { disabled: true };

/** Two columns on a phone, and more as the window widens. */
export function useGrid() {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, pageWidths.wide) - 2 * space.l;
  const columns = Math.min(MAX_COLUMNS, Math.max(2, Math.floor(width / MIN_CELL_WIDTH)));
  return { columns, cellWidth: Math.floor((width + GAP) / columns - GAP) };
}

/**
 * The outline of a grid, for a `Skeleton`.
 * @type {(width: number, columns: number, top?: number) => Block[]}
 */
export function gridBlocks(width, columns, top = 0) {
  const side = (width + GAP) / columns - GAP;
  return Array.from({ length: columns * 2 }, (_, cell) => {
    const x = (cell % columns) * (side + GAP);
    const y = top + Math.floor(cell / columns) * (side + CAPTION_HEIGHT);
    return /** @type {Block[]} */ ([
      [x, y, side, side],
      [x, y + side + 10, side * 0.85, 14],
      [x, y + side + 32, side * 0.4, 14],
    ]);
  }).flat();
}

/**
 * A few items, inside a page that scrolls.
 * @template {{ id: string }} Item
 * @param {{ items: Item[], renderItem: (item: Item, width: number) => React.ReactElement }} props
 */
export function Grid({ items, renderItem }) {
  const { columns, cellWidth } = useGrid();
  return (
    <View style={styles.wrapping}>
      {items.map((item) => (
        <View key={item.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          {renderItem(item, cellWidth)}
        </View>
      ))}
    </View>
  );
}

/**
 * A page that is one grid of any length. Cells that scroll away are reused.
 * @template {{ id: string }} Item
 * @param {Omit<import('@shopify/flash-list').FlashListProps<Item>, 'renderItem'> & {
 *   renderItem: (item: Item, width: number) => React.ReactElement,
 *   ref?: React.Ref<import('@shopify/flash-list').FlashListRef<Item>>,
 * }} props
 */
export function LongGrid({ renderItem, ...list }) {
  const { columns, cellWidth } = useGrid();
  const margin = Math.max(0, useWindowDimensions().width - pageWidths.wide) / 2 + space.l - GAP / 2;
  const renderCell = useCallback(
    (/** @type {{ item: Item }} */ { item }) => (
      <View style={styles.cell}>{renderItem(item, cellWidth)}</View>
    ),
    [renderItem, cellWidth],
  );
  return (
    <FlashList
      numColumns={columns}
      keyExtractor={idOf}
      renderItem={renderCell}
      renderScrollComponent={Scroller}
      drawDistance={500}
      onEndReachedThreshold={2}
      // Anchoring would follow a product to its new place when the order changes.
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // A browser would also drop the focus when new results scroll the grid to its top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: space.l }}
      ListHeaderComponentStyle={styles.header}
      {...list}
    />
  );
}

/**
 * A browser reports the end of a scroll a moment late. If the page is covered by then, the report
 * says that it is at the top, and the list would drop the cells that Back returns to.
 * @param {import('react-native').ScrollViewProps} props
 */
function Scroller({ onScroll, ...props }) {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height !== 0 && onScroll?.(event)}
    />
  );
}

const idOf = (/** @type {{ id: string }} */ { id }) => id;

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GAP / 2 },
  cell: { paddingHorizontal: GAP / 2, paddingBottom: space.xl },
  header: { paddingHorizontal: GAP / 2 },
});
