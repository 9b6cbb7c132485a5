import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, gridCell, useGrid } from './Grid';
import { pageWidths, space } from './theme';

const NO_ANCHORING = { disabled: true };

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
      // Without it, a browser reports only the start and the end of a scroll.
      scrollEventThrottle={16}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height !== 0 && onScroll?.(event)}
    />
  );
}

const idOf = (/** @type {{ id: string }} */ { id }) => id;

const styles = StyleSheet.create({ cell: gridCell, header: { paddingHorizontal: GAP / 2 } });
