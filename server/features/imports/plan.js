/** @import { Insertable, Updateable } from 'kysely' */
/** @import { ProductRow } from '../../adapters/database/tables/catalog.js' */
/** @import { ImportOptions, ImportReport } from '../../rules/shapes/imports.js' */
/** @import { Listing } from './listing.js' */
/** @import { Notes } from './notes.js' */
/** @import { Match, StoredVariant } from './stored.js' */
import { newId } from '../../adapters/database/database.js';
import { isStoredImage } from '../../rules/images.js';
import { foldedTitleOf } from '../search/foldedText.js';
import { changedFacts, describeChanges, differences } from './differences.js';
import { quoted } from './notes.js';
import { planVariants } from './planVariants.js';

/**
 * What one pass over a file carries from batch to batch.
 * @typedef {object} Pass
 * @property {ImportOptions} options
 * @property {Notes} notes
 * @property {Omit<ImportReport, 'format' | 'findings'>} tally
 * @property {Set<string>} claimed Ids of the products that the file has described so far.
 * @property {Set<string>} collectionTitles The store's and the planned ones, in lower case.
 */

/**
 * @typedef {Pass & {
 *   now: string, soldOutIds: Set<string>, imageUrlOf: (link: string) => string,
 * }} Planning
 */

/**
 * @typedef {Match & {
 *   id: string, added?: Insertable<ProductRow>, changes: Updateable<ProductRow>,
 *   addedVariants: StoredVariant[], changedVariants: { id: string, changes: Partial<StoredVariant> }[],
 *   stockMoves: { variantId: string, stockChange: number }[], joins: string[], leaves: string[],
 * }} ProductPlan `joins` are collections' titles, and `leaves` their ids.
 */

/**
 * Works out what a listing changes, and adds that to the report. Writes nothing.
 * @param {Planning} planning
 * @param {Match} match
 * @returns {ProductPlan}
 */
export function planProduct(planning, match) {
  const { notes, tally } = planning;
  const { listing, stored } = match;
  const id = stored?.id ?? newId();
  const title = listing.fields.title ?? stored?.title ?? listing.handle;
  const optionNames = listing.fields.optionNames ?? stored?.optionNames ?? unnamedOptions(listing);
  /** @type {ProductPlan} */
  const plan = {
    id,
    changes: {},
    addedVariants: [],
    changedVariants: [],
    stockMoves: [],
    ...planCollections(planning, match, title),
    ...match,
  };
  const isSellable = planVariants({ plan, optionNames, title, ...planning });
  const wanted = { optionNames, ...wantedFields(planning, match, isSellable, title) };
  const images = [
    ...(wanted.imageUrls ?? []),
    ...plan.addedVariants.flatMap((one) => one.imageUrl ?? []),
  ];
  tally.hasImageLinks ||= !images.every(isStoredImage);

  if (stored) {
    plan.changes = differences(stored, wanted);
    const described = describeChanges(stored, plan.changes);
    if (plan.changes.title) plan.changes.foldedTitle = foldedTitleOf({ title });
    if (described) notes.atRow('overwritten', listing.row, `${title}: ${described}`);
    tally[changesAnything(plan) ? 'productsChanged' : 'productsUnchanged'] += 1;
    return plan;
  }

  if (!listing.fields.title) notes.fault(listing.row, 'Title', 'A new product needs a title.');
  if (listing.variants.length === 0)
    notes.fault(listing.row, 'Price', `${quoted(title)} needs a price.`);
  plan.added = {
    id,
    title,
    foldedTitle: foldedTitleOf({ title }),
    optionNames,
    status: wanted.status,
    publishAt: wanted.publishAt,
    facts: wanted.facts,
    handle: match.isHandleTaken ? `${listing.handle}-${id.slice(-8)}` : listing.handle,
    description: wanted.description ?? '',
    tags: wanted.tags ?? [],
    imageUrls: wanted.imageUrls ?? [],
    groundOnly: wanted.groundOnly ?? false,
    maxPerShopper: wanted.maxPerShopper ?? null,
    createdAt: planning.now,
  };
  notes.atRow('added', listing.row, title);
  tally.productsAdded += 1;
  return plan;
}

/** @param {ProductPlan} plan */
export const changesAnything = ({ added, changes, ...plan }) =>
  Boolean(added) ||
  Object.keys(changes).length > 0 ||
  [plan.addedVariants, plan.changedVariants, plan.stockMoves, plan.joins, plan.leaves].some(
    (list) => list.length > 0,
  );

/** @param {Listing} listing */
function unnamedOptions({ variants: [first] }) {
  return first?.values.length > 1 ? first.values.map((_, at) => `Option ${at + 1}`) : [];
}

/**
 * @param {Planning} planning
 * @param {Match} match
 * @param {boolean} isSellable
 * @param {string} title
 */
function wantedFields({ notes, now, imageUrlOf }, { listing, stored }, isSellable, title) {
  const { fields } = listing;
  const asked = fields.status ?? stored?.status ?? 'active';
  if (!isSellable && asked !== 'archived') notes.atRow('nothingToSell', listing.row, title);
  const status = isSellable ? asked : 'archived';
  const publishAt = fields.publishAt === undefined ? stored?.publishAt : fields.publishAt;
  return {
    title: fields.title,
    description: fields.description,
    tags: fields.tags,
    groundOnly: fields.groundOnly,
    maxPerShopper: fields.maxPerShopper,
    status,
    publishAt: publishAt ?? (status === 'active' ? (stored?.publishAt ?? now) : null),
    imageUrls: fields.imageUrls?.map(imageUrlOf),
    facts: changedFacts(stored?.facts ?? {}, listing.facts),
  };
}

/** @type {(planning: Planning, match: Match, title: string) => Pick<ProductPlan, 'joins' | 'leaves'>} */
function planCollections({ notes, collectionTitles }, { listing, stored }, title) {
  const wanted = new Map(listing.collections.map((name) => [name.toLowerCase(), name]));
  const current = stored?.collections ?? [];
  const left = listing.listsEveryCollection
    ? current.filter((collection) => !wanted.has(collection.title.toLowerCase()))
    : [];
  for (const collection of current) wanted.delete(collection.title.toLowerCase());
  for (const [folded, name] of wanted) {
    if (!collectionTitles.has(folded)) notes.add('collection', name);
    collectionTitles.add(folded);
    if (stored) notes.atRow('overwritten', listing.row, `${title}: joins ${name}`);
  }
  for (const { title: name } of left)
    notes.atRow('overwritten', listing.row, `${title}: leaves ${name}`);
  return { joins: [...wanted.values()], leaves: left.map(({ id }) => id) };
}
