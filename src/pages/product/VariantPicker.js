/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
/** @import { Axis, AxisValue } from '../../../server/rules/variantChoice.js' */
import { useMemo, useState } from 'react';
import { axesOf, isPlaceholderLabel } from '../../../server/rules/variantChoice.js';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Choice';
import { Field } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';

/** Past this many values, the rest wait in a sheet. */
const MAX_INLINE = 8;
const MAX_IN_SHEET = 120;

/** @param {{ product: Product, variant: Variant, onChoose: (variant: Variant) => void }} props */
export function VariantPicker({ product, variant, onChoose }) {
  const axes = useMemo(() => axesOf(product, variant), [product, variant]);
  if (product.variants.length === 1) {
    return isPlaceholderLabel(variant.label) ? null : <Text color="muted">{variant.label}</Text>;
  }
  return axes.map((axis) => <AxisPicker key={axis.name} axis={axis} onChoose={onChoose} />);
}

/** @param {{ axis: Axis, onChoose: (variant: Variant) => void }} props */
function AxisPicker({ axis, onChoose }) {
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const { name, chosen, values } = axis;
  const hasMany = values.length > MAX_INLINE;
  const inStockFirst = [...values].sort(
    (a, b) => Math.sign(b.variant.stock) - Math.sign(a.variant.stock),
  );
  const inline = (hasMany ? inStockFirst : values).filter(
    ({ value }, position) => !hasMany || position < MAX_INLINE / 2 || value === chosen,
  );
  const found = inStockFirst.filter(({ value }) =>
    value.toLowerCase().includes(search.trim().toLowerCase()),
  );

  function chooseInSheet(/** @type {Variant} */ variant) {
    setIsOpen(false);
    onChoose(variant);
  }

  return (
    <Column gap={hasMany ? 'none' : 's'}>
      <Row justify="space-between">
        <Text variant="label" style={{ flexShrink: 1 }}>
          {name}:{' '}
          <Text variant="small" color="muted">
            {chosen}
          </Text>
        </Text>
        {hasMany && (
          <Button
            small
            kind="quiet"
            label={`See all ${values.length}`}
            aria-label={`See all ${values.length}: ${name}`}
            onPress={() => setIsOpen(true)}
          />
        )}
      </Row>
      <Values axis={axis} values={inline} onChoose={onChoose} />
      <Sheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Field
          label="Find by name"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
          hint={found.length === 0 ? 'Nothing has that name.' : undefined}
        />
        <Values axis={axis} values={found.slice(0, MAX_IN_SHEET)} onChoose={chooseInSheet} />
        {found.length > MAX_IN_SHEET && (
          <Text variant="small" color="muted">
            Type a name to find the other {found.length - MAX_IN_SHEET}.
          </Text>
        )}
      </Sheet>
    </Column>
  );
}

/** @param {{ axis: Axis, values: AxisValue[], onChoose: (variant: Variant) => void }} props */
function Values({ axis, values, onChoose }) {
  return (
    <Row wrap role="radiogroup" aria-label={axis.name}>
      {values.map(({ value, variant }) => (
        <Chip
          key={value}
          role="radio"
          label={variant.stock > 0 ? value : `${value} · sold out`}
          selected={value === axis.chosen}
          isFaint={variant.stock === 0}
          before={
            axis.isColor && variant.colorHex && <Swatch colorHex={variant.colorHex} size={22} />
          }
          onPress={() => onChoose(variant)}
        />
      ))}
    </Row>
  );
}
