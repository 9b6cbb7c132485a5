import { useState } from 'react';
import { Chip } from '../../../components/Choice';
import { FieldNote } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Loadable } from '../../../components/Loadable';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useCollectionsQuery } from '../../../state/catalog';
import { CollectionForm } from './CollectionForm';

/** An imported store can have hundreds. */
const OFFERED_AT_ONCE = 12;

/** @param {{ value: string[], onChange: (ids: string[]) => void, error?: string }} props */
export function CollectionPicker({ value: ids, onChange, error }) {
  const query = useCollectionsQuery();
  const [isAdding, setIsAdding] = useState(false);
  const [filter, setFilter] = useState('');
  const all = query.data?.items ?? [];
  const offered = all
    .filter(({ title }) => title.toLowerCase().includes(filter.trim().toLowerCase()))
    .slice(0, OFFERED_AT_ONCE);
  const shown = all.filter((item) => offered.includes(item) || ids.includes(item.id));

  /** Leaves out any collection that was deleted meanwhile. @param {string} id */
  function toggle(id) {
    const others = ids.filter((other) => other !== id && all.some((item) => item.id === other));
    onChange(ids.includes(id) ? others : [...others, id].sort());
  }

  return (
    <>
      {all.length > OFFERED_AT_ONCE && (
        <SearchField
          label="Find a collection"
          placeholder={`Find among all ${all.length}`}
          value={filter}
          onChangeText={setFilter}
        />
      )}
      <Loadable query={query} skeleton={null}>
        {() => (
          <Row wrap>
            {shown.map(({ id, title }) => (
              <Chip key={id} label={title} selected={ids.includes(id)} onPress={() => toggle(id)} />
            ))}
            <Chip label="New collection" icon="add" onPress={() => setIsAdding(true)} />
          </Row>
        )}
      </Loadable>
      <FieldNote error={error} />
      <Sheet title="New collection" isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <CollectionForm
          onSaved={({ id }) => {
            setIsAdding(false);
            toggle(id);
          }}
        />
      </Sheet>
    </>
  );
}
