/** @import { BoardOrder } from '../../../server/rules/shapes/fulfilment.js' */
import { useCallback, useState } from 'react';
import { MAX_ORDERS_AT_ONCE } from '../../../server/rules/fulfilment.js';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PageFooter } from '../../components/Page';
import { PagedList, useItems } from '../../components/PagedList';
import { useIsWide } from '../../components/theme';
import { useOrderBoardInfiniteQuery, useOrderCountsQuery } from '../../state/fulfilment';
import { BoardControls } from './orders/BoardControls';
import { BoardRow, BoardTitles } from './orders/BoardRow';
import { filtersOf, TABS } from './orders/boardTabs';
import { BulkActions } from './orders/BulkActions';
import { ImportTracking } from './orders/ImportTracking';
import { MoveReport, useBulkMove } from './orders/bulkMove';
import { ShipSheet } from './orders/ShipSheet';
import { useKeptFresh } from './useKeptFresh';

/** @param {import('../navigation').PageProps} props */
export function OrderBoardPage({ navigation, route }) {
  const isWide = useIsWide();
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

  // The ticks outlast a change of tab, so that a batch is still chosen after it has moved on.
  const [ticked, setTicked] = useState(/** @type {Set<string>} */ (new Set()));
  const canSelect = Boolean(TABS[tab].next);
  const chosen = canSelect
    ? orders.filter(({ id }) => ticked.has(id)).slice(0, MAX_ORDERS_AT_ONCE)
    : [];
  const tick = useCallback((/** @type {string} */ id, /** @type {boolean} */ isTicked) => {
    setTicked(
      (before) => new Set(isTicked ? [...before, id] : [...before].filter((it) => it !== id)),
    );
  }, []);
  const open = useCallback(
    (/** @type {string} */ id) => navigation.navigate('StaffOrder', { id }),
    [navigation],
  );

  /** @param {'fulfilling' | 'shipped' | 'delivered'} status */
  async function moveChosen(status) {
    if (status === 'shipped') return setIsShipping(true);
    const done = await move({ status, orders: chosen.map(({ id }) => ({ id })) });
    if (done?.moved && status === 'fulfilling') navigation.setParams({ tab: status });
  }

  const selectable = orders.slice(0, MAX_ORDERS_AT_ONCE);
  const total = shown.data?.pages[0].total ?? 0;
  const selectAll = canSelect && orders.length > 0 && (
    <Choice
      label={
        selectable.length < total ? `Select the first ${selectable.length}` : `Select all ${total}`
      }
      hideLabel={isWide}
      value={chosen.length === selectable.length}
      onChange={(isOn) => setTicked(new Set(isOn ? selectable.map(({ id }) => id) : []))}
    />
  );
  const isNarrowed = Boolean(filters.query || filters.days || filters.groundOnly);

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
            {isWide && orders.length > 0 ? <BoardTitles selectAll={selectAll} /> : selectAll}
          </>
        }
        renderItem={(/** @type {BoardOrder} */ order) => (
          <BoardRow
            order={order}
            isTicked={ticked.has(order.id)}
            onTick={canSelect ? tick : undefined}
            onOpen={open}
          />
        )}
        empty={
          isNarrowed ? (
            <EmptyState
              icon="search-outline"
              title="No orders match"
              text="Try another tab, or fewer words."
            >
              <Button
                kind="secondary"
                label="Clear search and filters"
                onPress={() =>
                  navigation.setParams({ query: undefined, days: undefined, ground: undefined })
                }
              />
            </EmptyState>
          ) : (
            <EmptyState icon="cube-outline" title={TABS[tab].empty} text={TABS[tab].about} />
          )
        }
      />
      {chosen.length > 0 && (
        <PageFooter width="wide">
          <BulkActions
            orderIds={chosen.map(({ id }) => id)}
            tab={tab}
            isMoving={isMoving}
            onMove={moveChosen}
          />
        </PageFooter>
      )}
      <ShipSheet
        orders={chosen}
        isOpen={isShipping}
        move={move}
        isMoving={isMoving}
        onClose={() => setIsShipping(false)}
      />
    </Column>
  );
}
