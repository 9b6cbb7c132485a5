/** @import { ProductSummary, Standing } from '../../../server/rules/shapes/catalog.js' */
import { useState } from 'react';
import { MAX_BULK_PRODUCTS } from '../../../server/rules/catalog.js';
import { MAX_QUERY_LENGTH } from '../../../server/rules/limits.js';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { ChipTabs } from '../../components/ChipTabs';
import { Chip, Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PageFooter } from '../../components/Page';
import { PagedList, useItems } from '../../components/PagedList';
import { TableRow } from '../../components/TableRow';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/theme';
import { useCollectionsQuery } from '../../state/catalog';
import { useStaffProductsInfiniteQuery } from '../../state/staffCatalog';
import { BulkActions } from './catalog/BulkActions';
import { PRODUCT_COLUMNS, ProductRow, STANDINGS } from './catalog/ProductRow';
import { useSettled } from './catalog/useSettled';

const TABS = [
  { value: undefined, label: 'All' },
  ...Object.entries(STANDINGS).map(([value, { label }]) => ({ value, label })),
];

/** @param {import('../navigation').PageProps} props */
export function ProductListPage({ navigation, route }) {
  const isWide = useIsWide();
  const { collectionId, standing } = /** @type {{ collectionId?: string, standing?: Standing }} */ (
    route.params ?? {}
  );
  const [text, setText] = useState('');
  const query = useSettled(text.trim()) || undefined;
  const list = useStaffProductsInfiniteQuery({ query, standing, collectionId });
  const collection = useCollectionsQuery().data?.items.find(({ id }) => id === collectionId);

  const shownIds = useItems(list)?.map(({ id }) => id) ?? [];
  const [ticked, setTicked] = useState(/** @type {string[]} */ ([]));
  // A product that a filter hides is never changed unseen.
  const chosenIds = ticked.filter((id) => shownIds.includes(id));
  const choose = (/** @type {string[]} */ ids) => setTicked(ids.slice(0, MAX_BULK_PRODUCTS));
  const areAllChosen = chosenIds.length === Math.min(shownIds.length, MAX_BULK_PRODUCTS);

  const open = (/** @type {string} */ id) => navigation.navigate('ProductEditor', { id });
  const addButton = <Button label="Add product" icon="add" onPress={() => open('new')} />;

  function clearFilters() {
    setText('');
    navigation.setParams({ standing: undefined, collectionId: undefined });
  }

  const header = (
    <>
      <Row gap="m">
        <Field
          fill
          hideLabel
          label="Search products"
          placeholder="Search by title or SKU"
          before={<Icon name="search" size={18} color="muted" />}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {isWide && addButton}
      </Row>
      <ChipTabs
        label="Status"
        options={TABS}
        value={standing}
        onChange={(next) => navigation.setParams({ standing: next })}
      />
      {collectionId ? (
        <Row>
          <Chip
            label={`In ${collection?.title ?? 'one collection'}`}
            icon="close"
            onPress={() => navigation.setParams({ collectionId: undefined })}
          />
        </Row>
      ) : null}
      {shownIds.length > 0 && (
        <Row gap="xs">
          <Choice
            hideLabel
            label="Select all shown"
            value={areAllChosen}
            onChange={(all) => choose(all ? shownIds : [])}
          />
          <Column fill>
            <Titles total={list.data?.pages[0].total ?? 0} />
          </Column>
        </Row>
      )}
    </>
  );

  const empty =
    query || standing || collectionId ? (
      <EmptyState icon="search" title="No matches" text="Try fewer words, or the start of a SKU.">
        <Button kind="secondary" label="Clear filters" onPress={clearFilters} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="pricetags-outline"
        title="No products yet"
        text="Add your first one, or bring your catalog from Shopify, WooCommerce or Etsy."
      >
        <Button
          kind="secondary"
          label="Import a catalog file"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    );

  return (
    <Column gap="none" fill>
      <PagedList
        width="wide"
        query={list}
        header={header}
        empty={empty}
        renderItem={(/** @type {ProductSummary} */ product) => (
          <ProductRow
            product={product}
            isChosen={chosenIds.includes(product.id)}
            onChoose={(isChosen) =>
              choose(
                isChosen ? [...chosenIds, product.id] : chosenIds.filter((id) => id !== product.id),
              )
            }
            onOpen={() => open(product.id)}
          />
        )}
      />
      {(chosenIds.length > 0 || !isWide) && (
        <PageFooter width="wide">
          {chosenIds.length > 0 ? (
            <BulkActions ids={chosenIds} onClear={() => choose([])} />
          ) : (
            addButton
          )}
        </PageFooter>
      )}
    </Column>
  );
}

/** @param {{ total: number }} props */
function Titles({ total }) {
  const [first, ...others] = PRODUCT_COLUMNS;
  const title = counted(total, 'product');
  return useIsWide() ? (
    <TableRow columns={[{ ...first, title }, ...others]} />
  ) : (
    <Text variant="small" color="muted">
      {title}
    </Text>
  );
}
