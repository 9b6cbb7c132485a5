/** @import { VariantDraft } from './productDraft' */
import { placeholderColor } from '../../../../server/rules/images.js';
import { Button } from '../../../components/Button';
import { Field, FieldNote } from '../../../components/Field';
import { Row, Section } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { Photo } from '../../../components/Photo';
import { radius, themedStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { moved } from '../catalog/moved';
import { ColorField } from './ColorField';
import { FactsFields } from './FactsFields';
import { retire, withValue } from './optionEdits';
import { TagsFields } from './TagsFields';

/**
 * @param {{
 *   form: import('./useProductForm').ProductForm, variant: VariantDraft,
 *   onChange: (changes: Partial<VariantDraft>) => void, onRemoved: () => void,
 * }} props
 */
export function VariantDetails({ form, variant, onChange, onRemoved }) {
  const styles = useStyles();
  const { optionNames, imageUrls } = form.draft;
  const errors = form.variantErrors(variant.key) ?? {};
  const photos = [...new Set([...imageUrls, variant.imageUrl ?? ''])].filter(Boolean);

  /** A variant that has no color yet takes its photo's. @param {string} url */
  function togglePhoto(url) {
    if (url === variant.imageUrl) onChange({ imageUrl: null });
    else onChange({ imageUrl: url, colorHex: variant.colorHex || (placeholderColor(url) ?? '') });
  }

  return (
    <>
      {optionNames.length === 0 && (
        <Field
          label="Name"
          value={variant.label}
          onChangeText={(label) => onChange({ label })}
          error={errors.label}
        />
      )}
      {optionNames.map((name, axis) => (
        <Field
          key={axis}
          label={name || `Option ${axis + 1}`}
          value={variant.options[axis]}
          onChangeText={(text) => onChange({ options: withValue(variant.options, axis, text) })}
          error={variant.options[axis].trim() ? undefined : errors.options}
        />
      ))}
      <Row gap="m" align="flex-start">
        <MoneyField
          fill
          label="Price"
          value={variant.price}
          onChangeText={(price) => onChange({ price })}
          error={errors.priceCents}
        />
        <MoneyField
          fill
          label="Regular price"
          hint="Crossed out during a sale"
          value={variant.compareAt}
          onChangeText={(compareAt) => onChange({ compareAt })}
          error={errors.compareAtCents}
        />
      </Row>
      <Section title="Photo">
        <Row wrap gap="xs">
          {photos.map((url, at) => (
            <Touchable
              key={url}
              role="checkbox"
              aria-label={`Use photo ${at + 1}`}
              aria-checked={url === variant.imageUrl}
              onPress={() => togglePhoto(url)}
              style={[styles.frame, url === variant.imageUrl && styles.chosen]}
            >
              <Photo url={url} width={64} />
            </Touchable>
          ))}
        </Row>
        <FieldNote
          hint={
            photos.length
              ? 'Shown when a shopper picks this variant.'
              : 'Add photos to the product, then pick one here.'
          }
        />
      </Section>
      <Section title="Color">
        <ColorField
          value={variant.colorHex}
          suggestion={placeholderColor(variant.imageUrl ?? imageUrls[0] ?? '')}
          error={errors.colorHex}
          onChange={(colorHex) => onChange({ colorHex })}
        />
      </Section>
      <Section title="Its own tags">
        <FieldNote hint="A color or finish here replaces the product's." />
        <TagsFields
          value={variant.tags}
          error={errors.tags}
          onChange={(tags) => onChange({ tags })}
        />
      </Section>
      <Section title="Its own facts">
        <FieldNote hint="Only what differs from the product, such as the net amount." />
        <FactsFields value={variant.facts} onChange={(facts) => onChange({ facts })} />
      </Section>
      {form.draft.variants.length > 1 && (
        <Placement form={form} variant={variant} onRemoved={onRemoved} />
      )}
    </>
  );
}

/** @param {Omit<Parameters<typeof VariantDetails>[0], 'onChange'>} props */
function Placement({ form, variant, onRemoved }) {
  const { variants } = form.draft;
  const at = variants.indexOf(variant);
  const canGo = !variant.archived && variants.some((other) => other !== variant && !other.archived);
  const move = (/** @type {number} */ by) => () => form.set({ variants: moved(variants, at, by) });

  function remove() {
    onRemoved();
    form.set({ variants: retire(variants, (other) => other === variant) });
  }

  return (
    <Row wrap>
      <Button
        kind="secondary"
        small
        icon="arrow-up"
        label="Move up"
        disabled={at === 0}
        onPress={move(-1)}
      />
      <Button
        kind="secondary"
        small
        icon="arrow-down"
        label="Move down"
        disabled={at === variants.length - 1}
        onPress={move(1)}
      />
      {canGo && (
        <Button
          kind="danger"
          small
          label={variant.id ? 'Archive variant' : 'Remove variant'}
          onPress={remove}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.m },
  chosen: { borderColor: colors.accent },
}));
