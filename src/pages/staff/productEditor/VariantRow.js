/** @import { VariantDraft } from './productDraft' */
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

/**
 * What changes most often. The rest is in the variant's details.
 * @param {{
 *   variant: VariantDraft, number: number, isOnly: boolean, waiting?: number,
 *   saved?: import('../../../../server/rules/shapes/catalog.js').StaffVariant,
 *   errors?: import('./productEdit').Faults, onChange: (changes: Partial<VariantDraft>) => void,
 *   onOpen: (sheet: 'details' | 'stock') => void,
 * }} props
 */
export function VariantRow({
  variant,
  number,
  isOnly,
  saved,
  waiting,
  errors = {},
  onChange,
  onOpen,
}) {
  const isWide = useIsWide();
  const { options, archived, imageUrl, colorHex } = variant;
  const { label, sku, priceCents, stock, ...inDetails } = errors;
  const hasOptions = options.length > 0;
  const standIn = isOnly ? 'Only variant' : `Variant ${number}`;
  const name = (options.every(Boolean) && labelOf(variant)) || standIn;
  /** @param {'label' | 'sku' | 'price' | 'openingStock'} field */
  const typing = (field) => ({
    value: variant[field],
    onChangeText: (/** @type {string} */ text) => onChange({ [field]: text }),
  });

  const naming = (
    <Row align="flex-start" fill={isWide} style={isWide && { flex: hasOptions ? 1 : 2.4 }}>
      {!hasOptions && (
        <Field
          fill
          label="Name"
          placeholder={isOnly ? 'Optional' : '2 oz jar'}
          error={label}
          {...typing('label')}
        />
      )}
      <Field
        fill
        label="SKU"
        autoCapitalize="characters"
        autoCorrect={false}
        error={sku}
        {...typing('sku')}
      />
    </Row>
  );
  const selling = (
    <Row align="flex-start" style={isWide && { flex: 2 }}>
      <MoneyField fill label="Price" error={priceCents} {...typing('price')} />
      {saved ? (
        <Column gap="xs" fill>
          <Text variant="label" aria-hidden>
            Stock
          </Text>
          <Button
            kind="secondary"
            icon="create-outline"
            label={String(saved.stock)}
            aria-label={`Stock: ${saved.stock}`}
            onPress={() => onOpen('stock')}
            style={{ paddingHorizontal: space.s }}
          />
        </Column>
      ) : (
        <Field
          fill
          label="Stock"
          placeholder="0"
          inputMode="numeric"
          error={stock}
          {...typing('openingStock')}
        />
      )}
    </Row>
  );
  const Fields = isWide ? Row : Column;

  return (
    <Card
      role="group"
      aria-label={`Variant ${number}`}
      gap="s"
      style={{ padding: space.m, paddingTop: space.xs }}
    >
      <Row>
        {imageUrl ? <Photo url={imageUrl} width={32} /> : null}
        <ColorDot hex={colorHex} />
        <Row wrap fill>
          <Text variant="strong" color={archived ? 'muted' : 'text'}>
            {name}
          </Text>
          {archived && <Tag label="Archived" />}
          {variant.compareAt && !archived ? (
            <Tag tone="accent" label={`Was $${variant.compareAt}`} />
          ) : null}
          {waiting ? <Tag tone="warn" label={`${waiting} waiting for a restock`} /> : null}
        </Row>
        {archived ? (
          <Button
            kind="quiet"
            small
            label="Restore"
            onPress={() => onChange({ archived: false })}
          />
        ) : (
          <Button kind="quiet" small label="Details" onPress={() => onOpen('details')} />
        )}
      </Row>
      {!archived && (
        <Fields gap="s" align="stretch">
          {naming}
          {selling}
        </Fields>
      )}
      <FieldNote error={Object.values(inDetails)[0] ?? (hasOptions ? label : undefined)} />
    </Card>
  );
}
