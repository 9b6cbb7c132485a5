/** @import { ListedVariant } from './listing.js' */
/** @import { Planning, ProductPlan } from './plan.js' */
/** @import { StoredVariant } from './stored.js' */
import { newId } from '../../adapters/database/database.js';
import { labelOfOptions } from '../../rules/catalog.js';
import { MAX_VARIANTS } from '../../rules/limits.js';
import { itemName } from '../../rules/variantChoice.js';
import { changedFacts, describeChanges, differences } from './differences.js';
import { NO_OPTION, ONLY_LABEL } from './listing.js';
import { quoted } from './notes.js';
import { TOO_MANY_VARIANTS } from './reading/combinations.js';

/** @typedef {Planning & { plan: ProductPlan, optionNames: string[], title: string }} VariantPlanning */

/**
 * Adds a product's variant changes to its plan.
 * @param {VariantPlanning} planning
 * @returns {boolean} Whether any variant is left to sell.
 */
export function planVariants(planning) {
  const { plan, notes, optionNames, title } = planning;
  const { listing, stored } = plan;
  const absent = new Set(stored?.variants);
  const find = variantFinder(stored?.variants ?? [], stored?.optionNames ?? [], optionNames);
  /** @type {Pick<StoredVariant, 'label' | 'archived'>[]} */
  const results = [];

  for (const listed of listing.variants) {
    if (
      listed.values.length !== optionNames.length &&
      (optionNames.length > 0 || listed.values.length > 1)
    ) {
      const cause = `${quoted(title)} needs one value for each of its options (${optionNames.join(', ') || NO_OPTION.name}).`;
      notes.fault(listed.row, 'Options', cause);
      continue;
    }
    const current = find(listed).find((variant) => variant && absent.delete(variant));
    results.push(current ? planChange(planning, listed, current) : planAddition(planning, listed));
  }
  for (const variant of absent) results.push(planAbsent(planning, variant));

  if (results.length > MAX_VARIANTS) notes.fault(listing.row, 'Options', TOO_MANY_VARIANTS);
  if (new Set(results.map(({ label }) => label.toLowerCase())).size < results.length) {
    notes.fault(listing.row, 'Options', `${quoted(title)} would have two variants of one name.`);
  }
  return results.some(({ archived }) => !archived);
}

/**
 * Gives the stored variants that a listed one may be, the likeliest first. SKUs play no part,
 * as they are often blank or repeated.
 * @type {(variants: StoredVariant[], storedNames: string[], names: string[]) => (listed: ListedVariant) => (StoredVariant | undefined)[]}
 */
function variantFinder(variants, storedNames, names) {
  if (variants.length === 0) return () => [];
  /** @type {(names: string[], values: string[]) => string} */
  const keyOf = (axes, values) =>
    axes
      .map((axis, at) => `${axis}=${values[at]}`.toLowerCase())
      .sort()
      .join('\n');
  const byOptions = new Map(variants.map((one) => [keyOf(storedNames, one.options), one]));
  const byLabel = new Map(variants.map((one) => [one.label.toLowerCase(), one]));
  return ({ values, fields: { label } }) => [
    byLabel.get(label?.toLowerCase() ?? ''),
    names.length > 0 ? byOptions.get(keyOf(names, values)) : undefined,
    byLabel.get(labelOfOptions(values).toLowerCase()),
    isUnnamed(values) ? byLabel.get(ONLY_LABEL.toLowerCase()) : undefined,
    isUnnamed(values) && variants.length === 1 ? variants[0] : undefined,
  ];
}

/** @param {string[]} values */
const isUnnamed = (values) => values.length === 0 || values.join() === NO_OPTION.value;

/** @type {(planning: VariantPlanning, listed: ListedVariant, current?: StoredVariant) => ListedVariant['fields'] & Pick<StoredVariant, 'options' | 'facts' | 'tags'>} */
function wantedFields({ optionNames, imageUrlOf }, listed, current) {
  const { fields, values, impliedTag } = listed;
  const options = optionNames.length > 0 ? values : [];
  const keepsLabel =
    options.length > 0 ? current?.options.join() === options.join() : isUnnamed(values);
  const tags = fields.tags ?? current?.tags ?? [];
  const lacksColor = impliedTag && !tags.some((tag) => tag.startsWith('color:'));
  return {
    sku: fields.sku,
    priceCents: fields.priceCents,
    compareAtCents: fields.compareAtCents,
    colorHex: fields.colorHex,
    archived: fields.archived,
    options,
    label: fields.label ?? (keepsLabel ? current?.label : labelOfOptions(values)),
    imageUrl: fields.imageUrl && imageUrlOf(fields.imageUrl),
    tags: lacksColor ? [...tags, impliedTag] : tags,
    facts: changedFacts(current?.facts ?? {}, listed.facts),
  };
}

/** @type {(planning: VariantPlanning, listed: ListedVariant) => StoredVariant} */
function planAddition(planning, listed) {
  const { plan, notes, options, tally, title } = planning;
  const wanted = wantedFields(planning, listed);
  if (wanted.priceCents === undefined) {
    notes.fault(listed.row, 'Price', `${quoted(title)} needs a price for each new variant.`);
  }
  const needsCount = listed.stock === undefined && !wanted.archived;
  if (needsCount) tally.uncounted += 1;
  const row = {
    id: newId(),
    productId: plan.id,
    position: (plan.stored?.variants.at(-1)?.position ?? -1) + 1 + plan.addedVariants.length,
    label: wanted.label ?? ONLY_LABEL,
    options: wanted.options,
    sku: wanted.sku ?? '',
    priceCents: wanted.priceCents ?? 0,
    compareAtCents: wanted.compareAtCents ?? null,
    stock: (needsCount ? options.untrackedStock : listed.stock) ?? 0,
    held: 0,
    imageUrl: wanted.imageUrl ?? null,
    tags: wanted.tags,
    colorHex: wanted.colorHex ?? null,
    facts: wanted.facts,
    archived: wanted.archived ?? false,
  };
  plan.addedVariants.push(row);
  tally.variantsAdded += 1;
  return row;
}

/** @type {(planning: VariantPlanning, listed: ListedVariant, current: StoredVariant) => StoredVariant} */
function planChange(planning, listed, current) {
  const { plan, notes, tally, title } = planning;
  const wanted = wantedFields(planning, listed, current);
  // It was archived only for want of a price.
  if (current.priceCents === 0 && wanted.priceCents) wanted.archived ??= false;
  const changes = differences(current, wanted);
  const result = { ...current, ...changes };
  const name = itemName({ title, label: current.label });
  const isChanged = Object.keys(changes).length > 0;
  if (isChanged) {
    plan.changedVariants.push({ id: current.id, changes });
    notes.atRow('overwritten', listed.row, `${name}: ${describeChanges(current, changes)}`);
  }

  const stock = stockFor(planning, listed, result);
  if (stock < current.held) notes.atRow('stockHeld', listed.row, `${name}: ${current.held}`);
  const stockChange = Math.max(stock, current.held) - current.stock;
  if (stockChange !== 0) {
    plan.stockMoves.push({ variantId: current.id, stockChange });
    notes.atRow(
      'stockSet',
      listed.row,
      `${name}: ${current.stock} → ${current.stock + stockChange}`,
    );
  }
  if (isChanged || stockChange !== 0) tally.variantsChanged += 1;
  return result;
}

/**
 * A count replaces stock only when asked. A starting count goes only to what never had stock.
 * @type {(planning: VariantPlanning, listed: ListedVariant, variant: StoredVariant) => number}
 */
function stockFor({ options, tally, soldOutIds }, listed, variant) {
  if (listed.stock !== undefined) {
    if (options.updateStock) return listed.stock;
    if (listed.stock !== variant.stock) tally.stockKept += 1;
    return variant.stock;
  }
  if (variant.archived || variant.stock > 0 || soldOutIds.has(variant.id)) return variant.stock;
  tally.uncounted += 1;
  return options.untrackedStock ?? 0;
}

/**
 * A variant that the file leaves out stays, unless it cannot be told in the product's new options.
 * @type {(planning: VariantPlanning, variant: StoredVariant) => StoredVariant}
 */
function planAbsent({ plan, notes, tally, optionNames, title }, variant) {
  const oldNames = plan.stored?.optionNames ?? [];
  const isReordered = optionNames.every((name) => oldNames.includes(name));
  const changes = differences(
    variant,
    oldNames.length === optionNames.length
      ? {
          options: isReordered
            ? optionNames.map((name) => variant.options[oldNames.indexOf(name)])
            : undefined,
        }
      : { options: optionNames.map((_, at) => (at === 0 ? variant.label : 'Any')), archived: true },
  );
  if (Object.keys(changes).length === 0) return variant;
  plan.changedVariants.push({ id: variant.id, changes });
  tally.variantsChanged += 1;
  if (changes.archived)
    notes.atRow('optionsChanged', plan.listing.row, itemName({ title, label: variant.label }));
  return { ...variant, ...changes };
}
