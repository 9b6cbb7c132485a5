/** @import { ProductList, ProductQuery } from '../../../server/rules/shapes/search.js' */
/** @import { Filters } from './useFilters' */
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatCents } from '../../../server/rules/money.js';
import { counted } from '../../../server/rules/wording.js';
import { Chip } from '../../components/Choice';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Shelf } from '../../components/Shelf';
import { Swatch } from '../../components/Swatch';
import { CountBadge } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme';
import { useFacetOptions } from './facetOptions';
import { FilterSheet } from './FilterSheet';
import { SortChip } from './SortChip';

/** @typedef {{ label: string, colorHex?: string, remove: () => void }} Applied */

/**
 * The filter and sort buttons, the number found, and a chip for each filter in use.
 * @param {{ filters: Filters, found?: ProductList, fixed: ProductQuery }} props
 */
export function FilterBar({ filters, found, fixed }) {
  const { tint } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const options = useFacetOptions(filters.asked, found?.facets).filter(
    ({ facet }) => !fixed[facet],
  );
  /** @type {Applied[]} */
  const applied = [
    ...options
      .filter(({ isChosen }) => isChosen)
      .map((option) => ({
        ...option,
        label: option.name,
        remove: () => filters.toggle(option.facet, option.value),
      })),
    ...otherFilters(filters),
  ];

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Column gap="s">
      <Row>
        <Chip
          label="Filters"
          aria-label="Filters"
          before={
            applied.length > 0 ? (
              <CountBadge count={applied.length} />
            ) : (
              <Icon name="options-outline" size={18} />
            )
          }
          onPress={open}
        />
        {!fixed.nearColor && <SortChip filters={filters} />}
        <Text variant="small" color="muted" align="right" role="status" style={{ flexGrow: 1 }}>
          {found ? counted(found.total, 'product') : ''}
        </Text>
      </Row>
      {applied.length > 0 && (
        <Shelf gap="s">
          {applied.map(({ label, colorHex, remove }) => (
            <Chip
              key={label}
              label={label}
              aria-label={`Remove filter: ${label}`}
              before={colorHex && <Swatch colorHex={colorHex} />}
              icon="close"
              onPress={remove}
              style={{ backgroundColor: tint('accent'), borderColor: 'transparent' }}
            />
          ))}
        </Shelf>
      )}
      <FilterSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        filters={filters}
        options={options}
        total={found?.total}
      />
    </Column>
  );
}

/** @type {(filters: Filters) => Applied[]} */
function otherFilters({ asked: { minPriceCents, maxPriceCents, inStock, hideOwned }, set }) {
  const labels = {
    minPriceCents: minPriceCents !== undefined && `${formatCents(minPriceCents)} and up`,
    maxPriceCents: maxPriceCents !== undefined && `Up to ${formatCents(maxPriceCents)}`,
    inStock: inStock && 'In stock',
    hideOwned: hideOwned && 'Not in my stash',
  };
  return Object.entries(labels).flatMap(([name, label]) =>
    label ? [{ label, remove: () => set({ [name]: undefined }) }] : [],
  );
}
