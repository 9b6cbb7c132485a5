/** @import { BoardOrder } from '../../../server/rules/shapes/fulfilment.js' */
import { useCallback, useState } from 'react';
import { MAX_ORDERS_AT_ONCE } from '../../../server/rules/fulfilment.js';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PagedList, useItems } from '../../components/PagedList';
import { TableHead } from '../../components/Table';
import { useOrderBoardInfiniteQuery, useOrderCountsQuery } from '../../state/fulfilment';
import { BoardControls } from './orders/BoardControls';
import { BOARD_COLUMNS, BoardRow } from './orders/BoardRow';
import { filtersOf, TABS } from './orders/boardTabs';
import { MoveReport, useBulkMove } from './orders/bulkMove';
import { ImportTracking } from './orders/ImportTracking';
import { OrderActions } from './orders/OrderActions';
import { ShipSheet } from './orders/ShipSheet';
import { useKeptFresh } from './useKeptFresh';
import { useSelection } from './useSelection';

/** @param {import('../navigation').PageProps} props */
export function OrderBoardPage({ navigation, route }) {
  const counts = useKeptFresh(useOrderCountsQuery(undefined, { refetchOnMountOrArgChange: true }));
  const filters = filtersOf(route.params);
  const { tab } = filters;
  const board = useKeptFresh(
    useOrderBoardInfiniteQuery(filters, { refetchOnMountOrArgChange: true }),
  );
  // Another tab's orders must never stand under this tab's actions.
  const shown = { ...board, data: board.currentData };
  const orders = useItems(shown) ?? [];
  const { move, isMoving, refused, clearRefused } = useBulkMove();
  const [isShipping, setIsShipping] = useState(false);

  const canSelect = Boolean(TABS[tab].next) && orders.length > 0;
  const total = shown.data?.pages[0].total ?? 0;
  const selection = useSelection(canSelect ? orders : [], { total, max: MAX_ORDERS_AT_ONCE });
  const { selected } = selection;
  const open = useCallback(
    (/** @type {string} */ id) => navigation.navigate('StaffOrder', { id }),
    [navigation],
  );

  /** @param {'fulfilling' | 'shipped' | 'delivered'} status */
  async function moveSelected(status) {
    if (status === 'shipped') return setIsShipping(true);
    const done = await move({ status, orders: selected.map(({ id }) => ({ id })) });
    if (done?.moved && status === 'fulfilling') navigation.setParams({ tab: status });
  }

  return (
    <Column gap="none" fill>
      <PagedList
        query={shown}
        width="wide"
        header={
          <>
            <BoardControls
              filters={filters}
              counts={counts.data}
              onChange={navigation.setParams}
              actions={
                <Row>
                  <Button
                    kind="secondary"
                    small
                    icon="list-outline"
                    label="Pick list"
                    style={{ flexGrow: 1 }}
                    onPress={() =>
                      navigation.navigate('PickList', tab === 'fulfilling' ? { tab } : {})
                    }
                  />
                  <ImportTracking move={move} isMoving={isMoving} />
                </Row>
              }
            />
            <MoveReport refused={refused} onDismiss={clearRefused} />
            {orders.length > 0 && (
              <TableHead columns={BOARD_COLUMNS} tick={canSelect ? selection.all : undefined} />
            )}
          </>
        }
        renderItem={(/** @type {BoardOrder} */ order) => (
          <BoardRow
            order={order}
            isTicked={selection.ids.has(order.id)}
            onTick={canSelect ? selection.tick : undefined}
            onOpen={open}
          />
        )}
        empty={<NoOrders filters={filters} counts={counts.data} onChange={navigation.setParams} />}
      />
      {selected.length > 0 && (
        <OrderActions
          orderIds={[...selection.ids]}
          tab={tab}
          isMoving={isMoving}
          onMove={moveSelected}
          onClear={selection.clear}
        />
      )}
      <ShipSheet
        orders={selected}
        isOpen={isShipping}
        move={move}
        isMoving={isMoving}
        onClose={() => setIsShipping(false)}
      />
    </Column>
  );
}

/** @param {Omit<Parameters<typeof BoardControls>[0], 'actions'>} props */
function NoOrders({ filters: { tab, query, days, groundOnly }, counts, onChange }) {
  if (query || days || groundOnly) {
    return (
      <EmptyState
        icon="search-outline"
        title="No orders match"
        text="Try another tab, or fewer words."
      >
        <Button
          kind="secondary"
          label="Clear search and filters"
          onPress={() => onChange({ query: undefined, days: undefined, ground: undefined })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="cube-outline" title={TABS[tab].empty} text={TABS[tab].about}>
      {tab === 'paid' && counts?.fulfilling ? (
        <Button
          kind="secondary"
          label={`See the ${counted(counts.fulfilling, 'order')} being packed`}
          onPress={() => onChange({ tab: 'fulfilling' })}
        />
      ) : null}
    </EmptyState>
  );
}
