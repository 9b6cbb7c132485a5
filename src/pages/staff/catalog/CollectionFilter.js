import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { Chip } from '../../../components/Choice';
import { RadioList } from '../../../components/Select';
import { Sheet } from '../../../components/Sheet';
import { useCollectionsQuery } from '../../../state/catalog';

/** @param {{ value: string | undefined, onChange: (id: string | undefined) => void }} props */
export function CollectionFilter({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const collections = useCollectionsQuery().data?.items ?? [];
  const chosen = collections.find(({ id }) => id === value);
  const options = [
    { value: undefined, label: 'Any collection' },
    ...sortBy(collections, ({ title }) => title.toLowerCase()).map(({ id, title }) => ({
      value: id,
      label: title,
    })),
  ];
  if (collections.length === 0) return null;

  function choose(/** @type {string | undefined} */ id) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip
        label={chosen ? `In ${chosen.title}` : 'Collection'}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={{ alignSelf: 'stretch', maxWidth: '45%' }}
      />
      <Sheet title="Collection" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioList label="Collection" options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
