/** @import { Sort } from '../../../server/rules/search.js' */
import { useState } from 'react';
import { SORTS } from '../../../server/rules/search.js';
import { Chip } from '../../components/Choice';
import { RadioList } from '../../components/Select';
import { Sheet } from '../../components/Sheet';

/** @type {Record<Sort, string>} */
const LABELS = {
  relevance: 'Best match',
  newest: 'Newest',
  oldest: 'Oldest',
  price_asc: 'Price: low to high',
  price_desc: 'Price: high to low',
};

/** @param {{ filters: import('./useFilters').Filters }} props */
export function SortChip({ filters: { asked, set } }) {
  const [isOpen, setIsOpen] = useState(false);
  const sorts = SORTS.filter((sort) => asked.query || sort !== 'relevance');
  const current = sorts.find((sort) => sort === asked.sort) ?? sorts[0];

  function choose(/** @type {Sort} */ sort) {
    setIsOpen(false);
    set({ sort: sort === sorts[0] ? undefined : sort });
  }

  return (
    <>
      <Chip
        label={LABELS[current]}
        aria-label={`Sort: ${LABELS[current]}`}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={{ flexShrink: 1 }}
      />
      <Sheet title="Sort by" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioList
          label="Sort by"
          options={sorts.map((value) => ({ value, label: LABELS[value] }))}
          value={current}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
