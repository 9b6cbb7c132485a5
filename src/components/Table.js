/** A list that is a table in a wide window, and a stack of summaries on a phone. */
/** @import { TableColumn } from './TableRow' */
import { Choice } from './Choice';
import { Column, Row, Stitch } from './Layout';
import { TableRow } from './TableRow';
import { radius, space, themedStyles, useIsWide } from './theme';
import { Touchable } from './Touchable';

/** @typedef {{ label: string, value: boolean, onChange: (value: boolean) => void }} Tick */

/**
 * The end of a `PagedList`'s header. A phone shows only the tick that selects every row.
 * @template Item
 * @param {{ columns: TableColumn<Item>[], tick?: Tick }} props
 */
export function TableHead({ columns, tick }) {
  const styles = useStyles();
  const isWide = useIsWide();
  if (!isWide && !tick) return null;
  return (
    <Column gap="none" style={styles.head}>
      {isWide ? (
        <Row gap="none" style={tick && styles.ticked}>
          {tick && <Choice hideLabel {...tick} />}
          <Column fill>
            <TableRow columns={columns} />
          </Column>
        </Row>
      ) : (
        tick && <Choice {...tick} />
      )}
      <Stitch />
    </Column>
  );
}

/**
 * @template Item
 * @param {{
 *   columns: TableColumn<Item>[], item: Item, tick?: Tick, onPress?: () => void, children: React.ReactNode,
 * }} props `children` are what a phone shows.
 */
export function TableItem({ columns, item, tick, onPress, children }) {
  const styles = useStyles();
  const content = useIsWide() ? <TableRow columns={columns} item={item} /> : children;
  return (
    <Row gap="none" style={[tick && styles.ticked, tick?.value && styles.selected]}>
      {tick && <Choice hideLabel {...tick} />}
      {onPress ? (
        <Touchable role="link" onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <Column style={styles.content}>{content}</Column>
      )}
    </Row>
  );
}

/** How much wider a tick's target is than its box, on each side. */
const TICK_MARGIN = 10;

const useStyles = themedStyles(({ tint }) => ({
  head: { marginBottom: -space.m },
  ticked: { marginHorizontal: -TICK_MARGIN, paddingRight: TICK_MARGIN },
  selected: { borderRadius: radius.s, backgroundColor: tint('accent') },
  content: { flex: 1, minWidth: 0, minHeight: 48, justifyContent: 'center' },
}));
