/** @import { ProductForm } from './useProductForm' */
import { useState } from 'react';
import { toSlug } from '../../../../server/rules/catalog.js';
import { Callout } from '../../../components/Callout';
import { Chip, Toggle } from '../../../components/Choice';
import { DateField } from '../../../components/DateField';
import { Field, FieldNote } from '../../../components/Field';
import { Row, Section } from '../../../components/Layout';
import { Loadable } from '../../../components/Loadable';
import { SearchField } from '../../../components/SearchField';
import { RadioList } from '../../../components/Select';
import { Sheet } from '../../../components/Sheet';
import { useCollectionsQuery } from '../../../state/catalog';
import { CollectionForm } from '../catalog/CollectionForm';

const STATUSES = /** @type {const} */ ([
  { value: 'active', label: 'Published', hint: 'In the store now' },
  { value: 'scheduled', label: 'Scheduled', hint: 'A drop, hidden until its time' },
  { value: 'draft', label: 'Draft', hint: 'Only staff can see it' },
  { value: 'archived', label: 'Archived', hint: 'No longer sold; orders keep it' },
]);

/** An imported store can have hundreds. */
const COLLECTIONS_AT_ONCE = 12;

/** @param {{ form: ProductForm, timeZone: string }} props */
export function StatusSection({ form, timeZone }) {
  const { standing } = form.draft;
  return (
    <Section title="Status">
      <RadioList
        label="Status"
        options={STATUSES}
        value={standing}
        onChange={(next) => form.set({ standing: next })}
      />
      {standing === 'scheduled' && (
        <>
          <Row gap="m" align="flex-start">
            <DateField fill label="Drop day" {...form.field('dropDay')} />
            <Row style={{ width: 116 }}>
              <Field
                fill
                label="Drop time"
                autoCapitalize="characters"
                autoCorrect={false}
                {...form.field('dropClock')}
              />
            </Row>
          </Row>
          <FieldNote
            error={form.errors.publishAt}
            hint={`In the store's time zone, ${timeZone.replace(/_/g, ' ')}.`}
          />
        </>
      )}
    </Section>
  );
}

/** @param {{ form: ProductForm }} props */
export function CollectionsSection({ form: { draft, set, errors } }) {
  const query = useCollectionsQuery();
  const [isAdding, setIsAdding] = useState(false);
  const [filter, setFilter] = useState('');
  const { collectionIds } = draft;
  const all = query.data?.items ?? [];
  const offered = all
    .filter(({ title }) => title.toLowerCase().includes(filter.trim().toLowerCase()))
    .slice(0, COLLECTIONS_AT_ONCE);
  const shown = all.filter((item) => offered.includes(item) || collectionIds.includes(item.id));

  /** Leaves out any collection that was deleted meanwhile. @param {string} id */
  function toggle(id) {
    const others = collectionIds.filter(
      (other) => other !== id && all.some((item) => item.id === other),
    );
    set({ collectionIds: collectionIds.includes(id) ? others : [...others, id].sort() });
  }

  return (
    <Section title="Collections">
      {all.length > COLLECTIONS_AT_ONCE && (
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
              <Chip
                key={id}
                label={title}
                selected={collectionIds.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
            <Chip label="New collection" icon="add" onPress={() => setIsAdding(true)} />
          </Row>
        )}
      </Loadable>
      <FieldNote error={errors.collectionIds} />
      <Sheet title="New collection" isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <CollectionForm
          onSaved={({ id }) => {
            setIsAdding(false);
            toggle(id);
          }}
        />
      </Sheet>
    </Section>
  );
}

/** @param {{ form: ProductForm }} props */
export function SellingSection({ form }) {
  const { groundOnly, facts, title, handle } = form.draft;
  return (
    <Section title="Selling">
      <Field
        label="Limit per shopper"
        placeholder="No limit"
        hint="Units of all its variants, across all their orders."
        inputMode="numeric"
        {...form.field('maxPerShopper')}
      />
      <Toggle
        label="Ground shipping only"
        hint="Not sold outside the contiguous states"
        value={groundOnly}
        onChange={(isOn) => form.set({ groundOnly: isOn })}
      />
      <Callout
        tone="warn"
        text={facts.flammable && !groundOnly && 'Flammable goods usually must ship by ground.'}
      />
      <Field
        label="Link name"
        placeholder={toSlug(title)}
        hint={`Its address is /products/${handle || toSlug(title)}`}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('handle')}
      />
    </Section>
  );
}
