/** @import { Product, Variant } from './shapes/catalog.js' */

/** @typedef {Pick<Product, 'optionNames' | 'variants'>} Choosable */
/** @typedef {{ value: string, variant: Variant }} AxisValue `variant` is where choosing it leads. */
/** @typedef {{ name: string, chosen: string, isColor: boolean, values: AxisValue[] }} Axis */

/** What other shop systems call a product's only variant. @param {string} label */
export const isPlaceholderLabel = (label) => /^(default( title)?)?$/i.test(label);

/** "Mica (Teal)", or "Mica" alone. @param {{ title: string, label: string }} item */
export const itemName = ({ title, label }) =>
  isPlaceholderLabel(label) ? title : `${title} (${label})`;

/**
 * The variant asked for, else the first that can be bought.
 * @param {Choosable} product
 * @param {string | null} [variantId]
 * @returns {Variant}
 */
export const openingVariant = ({ variants }, variantId) =>
  variants.find(({ id }) => id === variantId) ??
  variants.find(({ stock }) => stock > 0) ??
  variants[0];

/**
 * The choices beside `current`. Each keeps as many of the other options as it can, so a product
 * that lacks some combinations has no dead ends. Variants without options make one axis of labels.
 * @param {Choosable} product
 * @param {Variant} current
 * @returns {Axis[]}
 */
export function axesOf({ optionNames, variants }, current) {
  const hasOptions =
    optionNames.length > 0 &&
    variants.every(({ options }) => options.length === optionNames.length);
  const valuesOf = (/** @type {Variant} */ { options, label }) => (hasOptions ? options : [label]);
  const chosen = valuesOf(current);
  const closeness = (/** @type {Variant} */ variant) =>
    2 * valuesOf(variant).filter((value, axis) => value === chosen[axis]).length +
    Number(variant.stock > 0);

  return (hasOptions ? optionNames : ['Option']).map((name, axis) => {
    /** @type {Map<string, Variant>} */
    const closest = new Map();
    for (const variant of variants) {
      const value = valuesOf(variant)[axis];
      const rival = closest.get(value);
      if (!rival || closeness(variant) > closeness(rival)) closest.set(value, variant);
    }
    const values = [...closest].map(([value, variant]) => ({ value, variant }));
    const shades = new Set(values.map(({ variant }) => variant.colorHex));
    const isColor = /colou?r|shade/i.test(name) || (shades.size > 1 && optionNames.length <= 1);
    return { name, chosen: chosen[axis], isColor, values };
  });
}
