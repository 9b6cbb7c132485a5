/** @import { StaffProduct } from '../../../../server/rules/shapes/catalog.js' */
/** @import { VariantDraft } from './productDraft' */
import { useState } from 'react';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { FieldNote } from '../../../components/Field';
import { Column, Row, Section } from '../../../components/Layout';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useWaitingCountsQuery } from '../../../state/restock';
import { AddOptionButton, OptionsEditor } from './OptionsEditor';
import { labelOf, toVariantDraft } from './productDraft';
import { StockSheet } from './StockSheet';
import { VariantDetails } from './VariantDetails';
import { useHasRoomForTable, VariantRow, VariantTableHead } from './VariantRow';

const ROWS_AT_ONCE = 20;

/** @param {{ form: import('./useProductForm').ProductForm, product?: StaffProduct }} props `product` has the latest stock. */
export function VariantsSection({ form, product }) {
  const hasRoomForTable = useHasRoomForTable();
  const { variants, optionNames } = form.draft;
  const waiting = useWaitingCountsQuery(product?.id ?? '', { skip: !product }).data?.items;
  const [filter, setFilter] = useState('');
  const [room, setRoom] = useState(ROWS_AT_ONCE);
  const [sheet, setSheet] = useState({
    key: '',
    shows: /** @type {'details' | 'stock' | null} */ (null),
  });
  const close = () => setSheet({ ...sheet, shows: null });

  const matches = (/** @type {VariantDraft} */ variant) =>
    `${labelOf(variant)} ${variant.sku}`.toLowerCase().includes(filter.trim().toLowerCase());
  const found = variants.filter(matches);
  const faulty = variants.filter(({ key }) => form.variantErrors(key)).slice(0, ROWS_AT_ONCE);
  const shown = new Set([...found.slice(0, room), ...faulty]);
  const savedAs = (/** @type {string} */ key) => product?.variants.find(({ id }) => id === key);

  /** @type {(key: string) => (changes: Partial<VariantDraft>) => void} */
  const changerOf = (key) => (changes) =>
    form.set((draft) => ({
      variants: draft.variants.map((variant) =>
        variant.key === key ? { ...variant, ...changes } : variant,
      ),
    }));

  function add() {
    const variant = {
      ...toVariantDraft(),
      options: optionNames.map(() => ''),
      price: variants[variants.length - 1].price,
    };
    form.set({ variants: [...variants, variant] });
    setFilter('');
    // A long list may not reach the new row, so its details open instead.
    if (optionNames.length > 0 || variants.length >= room)
      setSheet({ key: variant.key, shows: 'details' });
  }

  const opened = variants.find(({ key }) => key === sheet.key);
  const several = hasRoomForTable ? 'line' : 'card';
  const layout = variants.length === 1 && optionNames.length === 0 ? 'only' : several;

  return (
    <Section title={variants.length > 1 ? 'Variants' : 'Price and stock'}>
      {optionNames.length > 0 && <OptionsEditor form={form} />}
      {variants.length > ROWS_AT_ONCE && (
        <SearchField
          label="Find a variant"
          placeholder="Find a variant by name or SKU"
          value={filter}
          onChangeText={setFilter}
        />
      )}
      <Column gap="s">
        {layout === 'line' && <VariantTableHead />}
        {variants.map(
          (variant, at) =>
            shown.has(variant) && (
              <VariantRow
                key={variant.key}
                variant={variant}
                number={at + 1}
                layout={layout}
                saved={savedAs(variant.key)}
                waiting={waiting?.find(({ variantId }) => variantId === variant.id)?.waiting}
                errors={form.variantErrors(variant.key)}
                onChange={changerOf(variant.key)}
                onOpen={(shows) => setSheet({ key: variant.key, shows })}
              />
            ),
        )}
      </Column>
      <FieldNote error={form.errors.variants} />
      <Row wrap justify="space-between">
        <Button kind="secondary" small icon="add" label="Add variant" onPress={add} />
        {optionNames.length === 0 && <AddOptionButton form={form} />}
        {found.length > room && (
          <Button
            kind="quiet"
            small
            label={`Show more of ${counted(found.length, 'variant')}`}
            onPress={() => setRoom(room + ROWS_AT_ONCE)}
          />
        )}
      </Row>

      <Sheet
        title={(opened && labelOf(opened)) || 'Variant'}
        isOpen={sheet.shows === 'details'}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        {opened && (
          <VariantDetails
            form={form}
            variant={opened}
            onChange={changerOf(opened.key)}
            onRemoved={close}
          />
        )}
      </Sheet>
      <StockSheet
        title={form.draft.title}
        variant={savedAs(sheet.key)}
        isOpen={sheet.shows === 'stock'}
        onClose={close}
      />
    </Section>
  );
}
