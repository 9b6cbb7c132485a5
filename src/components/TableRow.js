import { Column, Row } from './Layout';
import { Text } from './Text';
import { space } from './theme';

/**
 * @template Item
 * @typedef {object} TableColumn
 * @property {string} title
 * @property {(item: Item) => React.ReactNode} cell Text, or anything else.
 * @property {number} [flex] Its share of the width; 1 by default.
 * @property {number} [width] A fixed width instead.
 * @property {boolean} [isNumber] Aligns it to the right.
 */

/**
 * One line of a table in a wide window. Without `item` it is the line of titles.
 * @template Item
 * @param {{ columns: TableColumn<Item>[], item?: Item }} props
 */
export function TableRow({ columns, item }) {
  return (
    <Row gap="l" style={{ paddingVertical: space.s }}>
      {columns.map(({ title, cell, flex = 1, width, isNumber }, position) => {
        const content = item ? cell(item) : title;
        return (
          <Column
            key={position}
            align={isNumber ? 'flex-end' : 'flex-start'}
            style={width ? { width } : { flex, minWidth: 0 }}
          >
            {typeof content === 'object' ? (
              content
            ) : (
              <Text
                style={{ maxWidth: '100%' }}
                variant={item ? 'small' : 'caption'}
                color={item ? 'text' : 'muted'}
              >
                {content}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}
