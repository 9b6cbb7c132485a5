/** @import { StockItem } from '../../../../server/rules/shapes/catalog.js' */
import { useState } from 'react';
import { Callout } from '../../../components/Callout';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Loadable } from '../../../components/Loadable';
import { Photo } from '../../../components/Photo';
import { SearchField } from '../../../components/SearchField';
import { Touchable } from '../../../components/Touchable';
import { useLazyStockMatchesQuery, useStockMatchesQuery } from '../../../state/staffCatalog';
import { useAttempt } from '../../../state/toast';
import { useSearchBox } from '../useSearchBox';
import { variantDetail } from '../variantDetail';

/** @param {{ item: StockItem, after?: React.ReactNode }} props */
export function StockItemRow({ item: { title, label, sku, stock, photoUrl }, after }) {
  const detail = variantDetail(label, sku, `${stock} in stock`);
  return (
    <ListRow
      title={title}
      detail={detail}
      before={<Photo url={photoUrl} width={44} />}
      after={after}
    />
  );
}

/** @param {{ item: StockItem, onPress: () => void }} props */
export function StockChoice({ item, onPress }) {
  return (
    <Touchable accessibilityHint="Adds one to this delivery" onPress={onPress}>
      <StockItemRow
        item={item}
        after={<Icon name="add-circle-outline" size={26} color="accent" />}
      />
    </Touchable>
  );
}

/**
 * Finds a variant by typing, or with a barcode scanner, which types a SKU and then Enter.
 * @param {{
 *   onPick: (item: StockItem) => void, children: React.ReactNode,
 *   autoFocus: boolean, ref: React.Ref<import('react-native').TextInput>,
 * }} props
 *   `children` show while nothing is typed.
 */
export function StockFinder({ onPick, children, ...field }) {
  const [query, setQuery] = useState(/** @type {string | undefined} */ (undefined));
  const { value: text, onChangeText: setText } = useSearchBox(query, setQuery);
  const matches = useStockMatchesQuery(query ?? '', { skip: !query });
  const [lookUp] = useLazyStockMatchesQuery();
  const attempt = useAttempt();

  async function takeScan() {
    const code = text.trim();
    if (!code) return;
    // The field is free for the next scan while this one is looked up.
    setText('');
    const found = await attempt(lookUp(code, true).unwrap());
    const exact = found?.items.filter(({ sku }) => sku.toLowerCase() === code.toLowerCase());
    if (exact?.length === 1) onPick(exact[0]);
    else setText((typed) => typed || code);
  }

  function pick(/** @type {StockItem} */ item) {
    setText('');
    onPick(item);
  }

  return (
    <Column gap="l">
      <SearchField
        label="SKU or title"
        placeholder="Scan, or type a SKU or title"
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={takeScan}
        blurOnSubmit={false}
      />
      {text && query ? (
        <Loadable query={matches}>
          {({ items }) => (
            <Column gap="none">
              <Callout text={items.length === 0 && 'Nothing has that SKU or title.'} />
              {items.map((item) => (
                <StockChoice key={item.id} item={item} onPress={() => pick(item)} />
              ))}
            </Column>
          )}
        </Loadable>
      ) : (
        children
      )}
    </Column>
  );
}
