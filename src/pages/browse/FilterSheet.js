/** @import { FacetOption } from './facetOptions' */
/** @import { Filters } from './useFilters' */
import { useState } from 'react';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { Chip, Toggle } from '../../components/Choice';
import { Column, Row, Section, Stitch } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Swatch } from '../../components/Swatch';
import { space } from '../../components/theme';
import { useUser } from '../../state/session';
import { PriceRange } from './PriceRange';

const SHOWN_AT_FIRST = 16;

/**
 * Each choice applies at once, so the counts and the button always tell what it leaves.
 * @param {{ isOpen: boolean, onClose: () => void, filters: Filters, options: FacetOption[], total?: number }} props
 */
export function FilterSheet({ isOpen, onClose, filters, options, total }) {
  const { asked, set } = filters;
  const isSignedIn = Boolean(useUser());
  const headings = [...new Set(options.map(({ heading }) => heading))];
  const footer = (
    <Column style={{ marginTop: -space.s }}>
      <Stitch />
      <Row gap="m">
        <Button
          kind="secondary"
          label="Clear all"
          disabled={!filters.isFiltered}
          onPress={filters.clear}
        />
        <Button
          label={total === undefined ? 'Show products' : `Show ${counted(total, 'product')}`}
          onPress={onClose}
          style={{ flex: 1, paddingHorizontal: 0 }}
        />
      </Row>
    </Column>
  );
  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose} footer={footer}>
      <Column gap="none">
        <Toggle
          label="In stock only"
          value={Boolean(asked.inStock)}
          onChange={(inStock) => set({ inStock })}
        />
        {isSignedIn && (
          <Toggle
            label="Hide what I own"
            value={Boolean(asked.hideOwned)}
            onChange={(hideOwned) => set({ hideOwned })}
          />
        )}
      </Column>
      <PriceRange filters={filters} />
      {headings.map((heading) => (
        <Options
          key={heading}
          heading={heading}
          options={options.filter((option) => option.heading === heading)}
          onToggle={filters.toggle}
        />
      ))}
    </Sheet>
  );
}

/** @param {{ heading: string, options: FacetOption[], onToggle: Filters['toggle'] }} props */
function Options({ heading, options, onToggle }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = options.filter(({ isChosen }, at) => showsAll || isChosen || at < SHOWN_AT_FIRST);
  return (
    <Section title={heading}>
      <Row wrap role="group" aria-label={heading}>
        {shown.map(({ facet, value, label, isChosen, colorHex }) => (
          <Chip
            key={`${facet}:${value}`}
            label={label}
            selected={isChosen}
            before={colorHex && <Swatch colorHex={colorHex} />}
            onPress={() => onToggle(facet, value)}
          />
        ))}
        {shown.length < options.length && (
          <Button
            small
            kind="quiet"
            label={`Show all ${options.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
    </Section>
  );
}
