/** @import { StockItem } from '../../../../server/rules/shapes/catalog.js' */
import { useState } from 'react';
import { MAX_QUERY_LENGTH } from '../../../../server/rules/limits.js';
import { Callout } from '../../../components/Callout';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Loadable } from '../../../components/Loadable';
import { Photo } from '../../../components/Photo';
import { Touchable } from '../../../components/Touchable';
import { useLazyStockMatchesQuery, useStockMatchesQuery } from '../../../state/staffCatalog';
import { useAttempt } from '../../../state/toast';
import { useSettled } from './useSettled';

export const nameOf = (/** @type {StockItem} */ { title, label }) => `${title}, ${label}`;

/** @param {{ item: StockItem, after?: React.ReactNode }} props */
export function StockItemRow({ item: { title, label, sku, stock, photoUrl }, after }) {
  const detail = [label, sku, `${stock} in stock`].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={title}
      detail={detail}
      before={<Photo url={photoUrl} width={44} />}
      after={after}
    />
  );
}

/**
 * Finds a variant by typing, or with a barcode scanner, which types a SKU and then Enter.
 * @param {{ onPick: (item: StockItem) => void }} props
 */
export function StockFinder({ onPick }) {
  const [text, setText] = useState('');
  const query = useSettled(text.trim());
  const matches = useStockMatchesQuery(query, { skip: !query });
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
    <Column gap="s">
      <Field
        label="SKU or title"
        hint="A barcode scanner works here: each scan adds one."
        before={<Icon name="search" size={18} color="muted" />}
        value={text}
        onChangeText={setText}
        onSubmitEditing={takeScan}
        blurOnSubmit={false}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {text && query ? (
        <Loadable query={matches}>
          {({ items }) => (
            <Column gap="none">
              <Callout text={items.length === 0 && 'Nothing has that SKU or title.'} />
              {items.map((item) => (
                <Touchable
                  key={item.id}
                  aria-label={`Add ${nameOf(item)}`}
                  onPress={() => pick(item)}
                >
                  <StockItemRow
                    item={item}
                    after={<Icon name="add-circle-outline" size={26} color="accent" />}
                  />
                </Touchable>
              ))}
            </Column>
          )}
        </Loadable>
      ) : null}
    </Column>
  );
}
