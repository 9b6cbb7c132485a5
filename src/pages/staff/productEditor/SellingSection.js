/** @import { ProductForm } from './useProductForm' */
import { toSlug } from '../../../../server/rules/catalog.js';
import { Callout } from '../../../components/Callout';
import { Toggle } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Layout';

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
        hint={`Its address is /products/${handle || toSlug(title) || '…'}`}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('handle')}
      />
    </Section>
  );
}
