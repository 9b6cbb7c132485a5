/** @import { VariantDraft } from './productDraft' */
import { placeholderColor } from '../../../../server/rules/images.js';
import { Field, FieldNote } from '../../../components/Field';
import { Row, Section } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { Photo } from '../../../components/Photo';
import { radius, themedStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { ColorField } from './ColorField';
import { FactsFields } from './FactsFields';
import { withValue } from './optionEdits';
import { TagsFields } from './TagsFields';

/**
 * @param {{
 *   form: import('./useProductForm').ProductForm, variant: VariantDraft,
 *   onChange: (changes: Partial<VariantDraft>) => void, children: React.ReactNode,
 * }} props `children` are the buttons that move or remove it.
 */
export function VariantDetails({ form, variant, onChange, children }) {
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
      <Row wrap>{children}</Row>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.m },
  chosen: { borderColor: colors.accent },
}));
