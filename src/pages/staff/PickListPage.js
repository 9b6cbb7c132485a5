/** @import { PickList } from '../../../server/rules/shapes/fulfilment.js' */
import sumBy from 'lodash/sumBy';
import { Fragment, useState } from 'react';
import { counted } from '../../../server/rules/wording.js';
import { Callout } from '../../components/Callout';
import { ChipTabs } from '../../components/ChipTabs';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Column, Row, Stitch } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { printHtml } from '../../platform/print';
import { usePickListQuery } from '../../state/fulfilment';
import { useAttempt } from '../../state/toast';
import { TABS } from './orders/boardTabs';
import { useListAction } from './useListAction';
import { variantDetail } from './variantDetail';

const SCOPES = /** @type {const} */ ([
  { value: undefined, label: 'All unshipped' },
  { value: 'paid', label: TABS.paid.label },
  { value: 'fulfilling', label: TABS.fulfilling.label },
]);

/** @param {import('../navigation').PageProps} props */
export function PickListPage({ navigation, route }) {
  const tab = SCOPES.find(({ value }) => value === route.params?.tab)?.value;
  const query = usePickListQuery({ tab }, { refetchOnMountOrArgChange: true });
  const attempt = useAttempt();
  const list = query.currentData;
  const printButton = useListAction({
    label: 'Print pick list',
    icon: 'print-outline',
    disabled: !list?.items.length,
    onPress: () => list && attempt(printHtml(list.html)),
  });
  return (
    <Page width="wide" onRefresh={query.refetch} footer={printButton}>
      <ChipTabs
        label="Orders"
        options={SCOPES}
        value={tab}
        onChange={(next) => navigation.setParams({ tab: next })}
      />
      <Loadable query={{ ...query, data: list }}>{(loaded) => <Items list={loaded} />}</Loadable>
    </Page>
  );
}

/** @param {{ list: PickList }} props */
function Items({ list: { items, orders, hasMoreOrders } }) {
  // A tick holds the quantity that was picked, so it clears if a new order asks for more.
  const [picked, setPicked] = useState(/** @type {Record<string, number>} */ ({}));
  const isPicked = (/** @type {PickList['items'][number]} */ item) => picked[item.id] >= item.qty;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title="Nothing to pick"
        text="The items of paid orders are added up here, in SKU order."
      />
    );
  }
  return (
    <Column gap="s">
      <Callout
        text={hasMoreOrders && `This covers the oldest ${orders} orders. More are waiting.`}
      />
      <Row justify="space-between" wrap>
        <Text variant="strong">
          {counted(sumBy(items, 'qty'), 'unit')} for {counted(orders, 'order')}
        </Text>
        <Text variant="small" color="muted">
          {items.filter(isPicked).length} of {items.length} picked
        </Text>
      </Row>
      <Column gap="none">
        {items.map((item) => (
          <Fragment key={item.id}>
            <Stitch />
            <Item
              item={item}
              isPicked={isPicked(item)}
              onPress={() => setPicked({ ...picked, [item.id]: isPicked(item) ? 0 : item.qty })}
            />
          </Fragment>
        ))}
      </Column>
    </Column>
  );
}

/** @param {{ item: PickList['items'][number], isPicked: boolean, onPress: () => void }} props */
function Item({ item, isPicked, onPress }) {
  const isWide = useIsWide();
  const color = isPicked ? 'muted' : 'text';
  const groundOnly = item.groundOnly && <Tag tone="warn" label="Ground only" />;
  return (
    <Touchable role="checkbox" aria-checked={isPicked} onPress={onPress}>
      <Row gap="m" style={{ paddingVertical: space.s }}>
        <Icon
          name={isPicked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isPicked ? 'accent' : 'outline'}
        />
        {isWide && (
          <Text variant="label" color={color} style={{ width: 150 }}>
            {item.sku || 'No SKU'}
          </Text>
        )}
        <Photo url={item.imageUrl} width={52} />
        <Column gap="none" align="flex-start" fill>
          <Text
            variant="strong"
            color={color}
            style={isPicked && { textDecorationLine: 'line-through' }}
          >
            {item.title}
          </Text>
          <Text variant="small" color="muted">
            {variantDetail(item.label, !isWide && item.sku, counted(item.orders, 'order'))}
          </Text>
          {!isWide && groundOnly}
        </Column>
        {isWide && groundOnly}
        <Text variant="title" role="none" color={color}>
          ×{item.qty}
        </Text>
      </Row>
    </Touchable>
  );
}
