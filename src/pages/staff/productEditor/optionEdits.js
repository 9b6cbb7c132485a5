/** Options are not kept apart from variants: an option's values are those that its variants have. */
/** @import { ProductDraft, VariantDraft } from './productDraft' */
import { COLOR_OPTION, colorTagOf } from '../../../../server/rules/tagWords.js';
import { labelOf, toVariantDraft } from './productDraft';

/** @typedef {Pick<ProductDraft, 'optionNames' | 'variants'>} Matrix */

/** @type {(variants: VariantDraft[], axis: number) => string[]} */
export const valuesOf = (variants, axis) => [
  ...new Set(
    variants
      .filter(({ archived }) => !archived)
      .map(({ options }) => options[axis])
      .filter(Boolean),
  ),
];

/** @type {(options: string[], axis: number, value: string) => string[]} */
export const withValue = (options, axis, value) =>
  options.map((other, at) => (at === axis ? value : other));

/** The first option takes the variants' names as its values. @type {(matrix: Matrix) => Matrix} */
export const addOption = ({ optionNames, variants }) => ({
  optionNames: [...optionNames, ''],
  variants: variants.map((variant) => ({
    ...variant,
    options: [...variant.options, optionNames.length === 0 ? variant.label : ''],
  })),
});

/**
 * Of the variants that only this option told apart, the first on sale stays. The other saved ones
 * are archived, with the lost value in brackets, since no two may have one name.
 * @type {(matrix: Matrix, axis: number) => Matrix}
 */
export function removeOption({ optionNames, variants }, axis) {
  const without = (/** @type {string[]} */ list) => list.filter((_, at) => at !== axis);
  const flatten = (/** @type {VariantDraft} */ variant) => ({
    ...variant,
    label: labelOf(variant),
    options: without(variant.options),
  });
  /** @type {Map<string, VariantDraft>} */
  const heirs = new Map();
  for (const variant of variants) {
    const name = labelOf(flatten(variant));
    if (heirs.get(name)?.archived !== false) heirs.set(name, variant);
  }
  const remaining = variants.flatMap((variant) => {
    const flat = flatten(variant);
    if (heirs.get(labelOf(flat)) === variant) return [flat];
    const options = flat.options.map((value, at) =>
      at === 0 ? `${value} (${variant.options[axis]})` : value,
    );
    return variant.id ? [{ ...flat, options, archived: true }] : [];
  });
  return { optionNames: without(optionNames), variants: remaining };
}

/**
 * A new option's first value goes to every variant. A later one adds a variant for each
 * combination of the other options, at a sibling's price, or brings back an archived one.
 * @type {(variants: VariantDraft[], axis: number, value: string) => VariantDraft[]}
 */
export function addValue(variants, axis, value) {
  if (variants.some(({ options }) => !options[axis])) {
    return variants.map((variant) => ({
      ...variant,
      options: withValue(variant.options, axis, variant.options[axis] || value),
    }));
  }
  const nameOf = (/** @type {VariantDraft} */ variant) => labelOf(variant).toLowerCase();
  const wanted = new Map();
  for (const { options, price, archived } of variants) {
    const sibling = { ...toVariantDraft(), price, options: withValue(options, axis, value) };
    if (!archived && !wanted.has(nameOf(sibling))) wanted.set(nameOf(sibling), sibling);
  }
  const kept = variants.map((variant) =>
    wanted.has(nameOf(variant)) ? { ...variant, archived: false } : variant,
  );
  for (const variant of variants) wanted.delete(nameOf(variant));
  return [...kept, ...wanted.values()];
}

/** A Color option's values put its variants in the color filter, as an import's do. @type {(matrix: Matrix) => VariantDraft[]} */
export function tagColors({ optionNames, variants }) {
  const axis = optionNames.findIndex((name) => COLOR_OPTION.test(name));
  return variants.map((variant) => {
    const named = colorTagOf(variant.options[axis] ?? '')?.replace('color:', '');
    return { ...variant, tags: { ...variant.tags, colors: variant.tags.colors || (named ?? '') } };
  });
}

/** Saved variants are archived, since orders name them. @type {(variants: VariantDraft[], isUnwanted: (variant: VariantDraft) => boolean) => VariantDraft[]} */
export const retire = (variants, isUnwanted) =>
  variants.flatMap((variant) => {
    if (!isUnwanted(variant)) return [variant];
    return variant.id ? [{ ...variant, archived: true }] : [];
  });
