/** @import { BoardCounts } from '../../../../server/rules/shapes/fulfilment.js' */
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { BOARD_TABS } from '../../../../server/rules/fulfilment.js';
import { MAX_QUERY_LENGTH } from '../../../../server/rules/limits.js';
import { IconButton } from '../../../components/Button';
import { ChipTabs } from '../../../components/ChipTabs';
import { Chip } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { useIsWide } from '../../../components/theme';
import { AGES, TABS } from './boardTabs';

const TYPING_PAUSE_MS = 250;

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
  const tabs = BOARD_TABS.map((tab) => ({
    value: tab,
    label: counts ? `${TABS[tab].label} (${counts[tab].toLocaleString('en-US')})` : TABS[tab].label,
  }));

  return (
    <Column>
      <Row>
        <OrderSearch query={filters.query ?? ''} onChange={onChange} />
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

/** @param {{ query: string, onChange: ChangeParams }} props */
function OrderSearch({ query, onChange }) {
  const [typed, setTyped] = useState(query);
  const [lastQuery, setLastQuery] = useState(query);
  if (query !== lastQuery) {
    setLastQuery(query);
    if (!query) setTyped('');
  }
  const search = useMemo(
    () =>
      debounce(
        (/** @type {string} */ text) =>
          onChange({ query: text.trim() || undefined, tab: undefined }),
        TYPING_PAUSE_MS,
      ),
    [onChange],
  );
  useEffect(() => () => search.cancel(), [search]);

  function type(/** @type {string} */ text) {
    setTyped(text);
    search(text);
  }

  return (
    <Field
      label="Search orders"
      hideLabel
      fill
      placeholder="Number, name, email or tracking"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={typed}
      onChangeText={type}
      onSubmitEditing={() => search.flush()}
      before={<Icon name="search" size={18} color="muted" />}
      after={
        typed ? (
          <IconButton icon="close" size={18} label="Clear search" onPress={() => type('')} />
        ) : null
      }
    />
  );
}
