/** @import { StaffProduct } from '../../../../server/rules/shapes/catalog.js' */
/** @import { VariantDraft } from './productDraft' */
import { useState } from 'react';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { FieldNote } from '../../../components/Field';
import { Row, Section } from '../../../components/Layout';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useWaitingCountsQuery } from '../../../state/restock';
import { usePageNavigation } from '../../navigation';
import { moved } from '../catalog/moved';
import { StockForm } from '../catalog/StockForm';
import { StockLevels } from '../catalog/StockLevels';
import { retire } from './optionEdits';
import { AddOptionButton, OptionsEditor } from './OptionsEditor';
import { labelOf, toVariantDraft } from './productDraft';
import { VariantDetails } from './VariantDetails';
import { VariantRow } from './VariantRow';

const ROWS_AT_ONCE = 20;

/** @param {{ form: import('./useProductForm').ProductForm, product?: StaffProduct }} props `product` has the latest stock. */
export function VariantsSection({ form, product }) {
  const navigation = usePageNavigation();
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

  const openAt = variants.findIndex(({ key }) => key === sheet.key);
  const opened = variants[openAt];
  const stocked = savedAs(sheet.key);
  const othersOnSale = variants.some(({ key, archived }) => key !== sheet.key && !archived);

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
      {variants.map(
        (variant, at) =>
          shown.has(variant) && (
            <VariantRow
              key={variant.key}
              variant={variant}
              number={at + 1}
              isOnly={variants.length === 1}
              saved={savedAs(variant.key)}
              waiting={waiting?.find(({ variantId }) => variantId === variant.id)?.waiting}
              errors={form.variantErrors(variant.key)}
              onChange={changerOf(variant.key)}
              onOpen={(shows) => setSheet({ key: variant.key, shows })}
            />
          ),
      )}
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
          <VariantDetails form={form} variant={opened} onChange={changerOf(opened.key)}>
            <Button
              kind="secondary"
              small
              icon="arrow-up"
              label="Move up"
              disabled={openAt === 0}
              onPress={() => form.set({ variants: moved(variants, openAt, -1) })}
            />
            <Button
              kind="secondary"
              small
              icon="arrow-down"
              label="Move down"
              disabled={openAt === variants.length - 1}
              onPress={() => form.set({ variants: moved(variants, openAt, 1) })}
            />
            {othersOnSale && !opened.archived && (
              <Button
                kind="danger"
                small
                label={opened.id ? 'Archive variant' : 'Remove variant'}
                onPress={() => {
                  close();
                  form.set({ variants: retire(variants, (variant) => variant === opened) });
                }}
              />
            )}
          </VariantDetails>
        )}
      </Sheet>
      <Sheet title={`Stock of ${stocked?.label}`} isOpen={sheet.shows === 'stock'} onClose={close}>
        {stocked && (
          <>
            <StockLevels variant={stocked} />
            <StockForm variant={stocked} onSaved={close} />
            <Button
              kind="quiet"
              label="See stock history"
              onPress={() => {
                close();
                navigation.navigate('StockHistory', { id: stocked.id });
              }}
            />
          </>
        )}
      </Sheet>
    </Section>
  );
}
