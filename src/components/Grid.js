/** @import { Block } from './Skeleton' */
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { pageWidths, space } from './theme';

export const GAP = space.m;
const MIN_CELL_WIDTH = 220;
const MAX_COLUMNS = 4;
const CAPTION_HEIGHT = 88;

export const gridCell = { paddingHorizontal: GAP / 2, paddingBottom: space.xl };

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

const styles = StyleSheet.create({
  cell: gridCell,
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GAP / 2 },
});
