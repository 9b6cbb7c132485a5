/** @import { BoardCounts } from '../../../../server/rules/shapes/fulfilment.js' */
import { useState } from 'react';
import { BOARD_TABS } from '../../../../server/rules/fulfilment.js';
import { withCommas } from '../../../../server/rules/wording.js';
import { IconButton } from '../../../components/Button';
import { ChipTabs } from '../../../components/ChipTabs';
import { Chip } from '../../../components/Choice';
import { Column, Row } from '../../../components/Layout';
import { SearchField } from '../../../components/SearchField';
import { useIsWide } from '../../../components/theme';
import { useSearchBox } from '../useSearchBox';
import { AGES, TABS } from './boardTabs';

/** @typedef {(params: Record<string, string | undefined>) => void} ChangeParams */

/**
 * @param {{
 *   filters: ReturnType<typeof import('./boardTabs').filtersOf>, counts?: BoardCounts,
 *   onChange: ChangeParams, actions: React.ReactNode,
 * }} props
 */
export function BoardControls({ filters, counts, onChange, actions }) {
  const isWide = useIsWide();
  const isFiltered = Boolean(filters.days || filters.groundOnly);
  const [wantsFilters, setWantsFilters] = useState(false);
  const searchBox = useSearchBox(filters.query, (query) => onChange({ query, tab: undefined }));
  const tabs = BOARD_TABS.map((tab) => ({
    value: tab,
    label: counts ? `${TABS[tab].label} (${withCommas(counts[tab])})` : TABS[tab].label,
  }));

  return (
    <Column>
      <Row>
        <SearchField
          fill
          label="Search orders"
          placeholder="Order, name, email, tracking"
          {...searchBox}
        />
        <IconButton
          icon="options-outline"
          label="Filters"
          color={isFiltered ? 'accent' : 'text'}
          aria-expanded={wantsFilters || isFiltered}
          onPress={() => setWantsFilters(!wantsFilters)}
        />
        {isWide && actions}
      </Row>
      {(wantsFilters || isFiltered) && (
        <Row wrap role="group" aria-label="Filters">
          {AGES.map(({ days, label }) => (
            <Chip
              key={days}
              label={label}
              selected={filters.days === days}
              onPress={() => onChange({ days: filters.days === days ? undefined : String(days) })}
            />
          ))}
          <Chip
            label="Ground only"
            selected={Boolean(filters.groundOnly)}
            onPress={() => onChange({ ground: filters.groundOnly ? undefined : 'only' })}
          />
        </Row>
      )}
      {!isWide && actions}
      <ChipTabs
        label="Status"
        options={tabs}
        value={filters.tab}
        onChange={(tab) => onChange({ tab })}
      />
    </Column>
  );
}
