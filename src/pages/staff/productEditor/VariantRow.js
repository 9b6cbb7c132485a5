/** @import { VariantDraft } from './productDraft' */
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Field, FieldNote } from '../../../components/Field';
import { Card, Column, Row } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { Photo } from '../../../components/Photo';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { space, useIsWide } from '../../../components/theme';
import { ColorDot } from './ColorField';
import { labelOf } from './productDraft';

/** Shares of a table's width. */
const SHARES = { name: 1.5, sku: 1.25, price: 1.15, stock: 0.85 };
const DETAILS_WIDTH = 60;

/** Whether the editor's main column has room for a variant on one line. */
export function useHasRoomForTable() {
  return useWindowDimensions().width >= (useIsWide() ? 1200 : 640);
}

export function VariantTableHead() {
  const titles = { name: 'Variant', sku: 'SKU', price: 'Price', stock: 'Stock' };
  return (
    <Row aria-hidden style={{ paddingRight: DETAILS_WIDTH + space.s }}>
      {Object.entries(titles).map(([column, title]) => (
        <Text
          key={column}
          variant="caption"
          color="muted"
          style={{ flex: SHARES[/** @type {keyof typeof SHARES} */ (column)] }}
        >
          {title}
        </Text>
      ))}
    </Row>
  );
}

/**
 * What changes most often. The rest is in the variant's details.
 * @param {{
 *   variant: VariantDraft, number: number, layout: 'only' | 'line' | 'card', waiting?: number,
 *   saved?: import('../../../../server/rules/shapes/catalog.js').StaffVariant,
 *   errors?: import('./productEdit').Faults, onChange: (changes: Partial<VariantDraft>) => void,
 *   onOpen: (sheet: 'details' | 'stock') => void,
 * }} props
 */
export function VariantRow({
  variant,
  number,
  layout,
  saved,
  waiting,
  errors = {},
  onChange,
  onOpen,
}) {
  const { options, archived, imageUrl, colorHex, compareAt } = variant;
  const { label, sku, priceCents, stock, ...inDetails } = errors;
  const hideLabel = layout === 'line';
  const isNamedHere = options.length === 0 && layout !== 'only' && !archived;
  const group = /** @type {const} */ ({ role: 'group', 'aria-label': `Variant ${number}` });
  /** @param {'label' | 'sku' | 'price' | 'openingStock'} field */
  const typing = (field) => ({
    hideLabel,
    value: variant[field],
    onChangeText: (/** @type {string} */ text) => onChange({ [field]: text }),
  });

  const title = options.every(Boolean) && labelOf(variant);
  const standIn = layout === 'only' ? 'Its color, a sale price and more' : `Variant ${number}`;
  const name = (
    <Row align={isNamedHere ? 'flex-end' : 'center'} fill>
      {!isNamedHere &&
        (imageUrl ? <Photo url={imageUrl} width={32} /> : <ColorDot hex={colorHex} />)}
      {isNamedHere ? (
        <Field fill label="Name" placeholder="2 oz jar" error={label} {...typing('label')} />
      ) : (
        <Text
          variant={title ? 'label' : 'small'}
          color={archived || !title ? 'muted' : 'text'}
          style={{ flex: 1 }}
        >
          {title || standIn}
        </Text>
      )}
    </Row>
  );
  const action = archived ? (
    <Button kind="quiet" small label="Restore" onPress={() => onChange({ archived: false })} />
  ) : (
    <Button kind="quiet" small label="Details" onPress={() => onOpen('details')} />
  );
  const cells = archived ? null : (
    <>
      <Column style={{ flex: SHARES.sku }}>
        <Field
          label="SKU"
          autoCapitalize="characters"
          autoCorrect={false}
          error={sku}
          {...typing('sku')}
        />
      </Column>
      <Column style={{ flex: SHARES.price }}>
        <MoneyField label="Price" error={priceCents} {...typing('price')} />
      </Column>
      <Column gap="xs" style={{ flex: SHARES.stock }}>
        {saved ? (
          <StockButton stock={saved.stock} hideLabel={hideLabel} onPress={() => onOpen('stock')} />
        ) : (
          <Field
            label="Stock"
            placeholder="0"
            inputMode="numeric"
            error={stock}
            {...typing('openingStock')}
          />
        )}
      </Column>
    </>
  );
  const notes = (
    <>
      {archived || compareAt || waiting ? (
        <Row wrap>
          {archived && <Tag label="Archived" />}
          {compareAt && !archived ? <Tag tone="accent" label={`Was $${compareAt}`} /> : null}
          {waiting ? <Tag tone="warn" label={`${waiting} waiting for a restock`} /> : null}
        </Row>
      ) : null}
      <FieldNote error={Object.values(inDetails)[0] ?? (isNamedHere ? undefined : label)} />
    </>
  );

  if (layout === 'line') {
    return (
      <Column gap="xs" {...group}>
        <Row align="flex-start">
          <Row style={{ flex: SHARES.name, minHeight: 50 }}>{name}</Row>
          {cells}
          <Column justify="center" style={{ minWidth: DETAILS_WIDTH, minHeight: 50 }}>
            {action}
          </Column>
        </Row>
        {notes}
      </Column>
    );
  }
  const heading = (
    <Row align={isNamedHere ? 'flex-end' : 'center'}>
      {name}
      {action}
    </Row>
  );
  return (
    <Card gap="s" style={{ padding: space.m }} {...group}>
      {layout === 'card' && heading}
      {cells && <Row align="flex-start">{cells}</Row>}
      {notes}
      {layout === 'only' && heading}
    </Card>
  );
}

/** @param {{ stock: number, hideLabel: boolean, onPress: () => void }} props */
function StockButton({ stock, hideLabel, onPress }) {
  return (
    <>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          Stock
        </Text>
      )}
      <Button
        kind="secondary"
        icon="create-outline"
        label={String(stock)}
        aria-label={`Stock: ${stock}`}
        onPress={onPress}
        style={{ gap: space.xs, paddingHorizontal: space.xs }}
      />
    </>
  );
}
