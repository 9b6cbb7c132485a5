/** @import { ProductFilters } from '../../state/staffCatalog' */
import { useCallback } from 'react';
import { MAX_BULK_PRODUCTS } from '../../../server/rules/catalog.js';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { ChipTabs } from '../../components/ChipTabs';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PageFooter } from '../../components/Page';
import { PagedList, useItems } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { TableHead } from '../../components/Table';
import { useStaffProductsInfiniteQuery } from '../../state/staffCatalog';
import { ProductActions } from './bulk/ProductActions';
import { CollectionFilter } from './catalog/CollectionFilter';
import { PRODUCT_COLUMNS, ProductRow, STANDINGS } from './catalog/ProductRow';
import { useListAction } from './useListAction';
import { useSearchBox } from './useSearchBox';
import { useSelection } from './useSelection';

const TABS = [
  { value: undefined, label: 'All' },
  ...Object.entries(STANDINGS).map(([value, { label }]) => ({ value, label })),
];

/** @param {import('../navigation').PageProps} props */
export function ProductListPage({ navigation, route }) {
  const { query, collectionId, standing } = /** @type {ProductFilters} */ (route.params ?? {});
  const searchBox = useSearchBox(query, (next) => navigation.setParams({ query: next }));
  const list = useStaffProductsInfiniteQuery({ query, standing, collectionId });

  const products = useItems(list) ?? [];
  const total = list.data?.pages[0].total ?? 0;
  const selection = useSelection(products, { total, max: MAX_BULK_PRODUCTS });

  const open = useCallback(
    (/** @type {string} */ id) => navigation.navigate('ProductEditor', { id }),
    [navigation],
  );
  const addButton = useListAction({
    label: 'Add product',
    icon: 'add',
    onPress: () => open('new'),
  });
  const clearFilters = () =>
    navigation.setParams({ query: undefined, standing: undefined, collectionId: undefined });

  const [titleColumn, ...otherColumns] = PRODUCT_COLUMNS;
  const header = (
    <>
      <Row>
        <SearchField fill label="Search products" placeholder="Title or SKU" {...searchBox} />
        <CollectionFilter
          value={collectionId}
          onChange={(id) => navigation.setParams({ collectionId: id })}
        />
      </Row>
      <ChipTabs
        label="Status"
        options={TABS}
        value={standing}
        onChange={(next) => navigation.setParams({ standing: next })}
      />

      {products.length > 0 && (
        <TableHead
          columns={[{ ...titleColumn, title: counted(total, 'product') }, ...otherColumns]}
          tick={selection.all}
        />
      )}
    </>
  );

  const empty =
    query || standing || collectionId ? (
      <EmptyState
        icon="search-outline"
        title="No products match"
        text="Try another status, fewer words, or the start of a SKU."
      >
        <Button kind="secondary" label="Clear search and filters" onPress={clearFilters} />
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
        renderItem={(product) => (
          <ProductRow
            product={product}
            isTicked={selection.ids.has(product.id)}
            onTick={selection.tick}
            onOpen={open}
          />
        )}
      />
      {selection.ids.size > 0 ? (
        <ProductActions ids={[...selection.ids]} onClear={selection.clear} />
      ) : (
        addButton && <PageFooter width="wide">{addButton}</PageFooter>
      )}
    </Column>
  );
}
