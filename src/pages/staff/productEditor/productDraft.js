/** A product as the editor holds it, with numbers as typed text, and the way back to the API's fields. */
/** @import { StaffProduct, StaffVariant, Standing } from '../../../../server/rules/shapes/catalog.js' */
/** @import { ProductFields } from '../../../../server/rules/shapes/catalogEdits.js' */
import moment from 'moment';
import { v4 as newKey } from 'uuid';
import { labelOfOptions, standingOf } from '../../../../server/rules/catalog.js';
import { DAY_FORMAT } from '../../../components/DateField';
import { storeClock } from '../storeClock';
import { dollarsText, typedCents, typedList, typedNumber } from '../typed';
import { toFacts, toFactsDraft } from './factsDraft';

const ONLY_VARIANT_LABEL = 'Default';
export const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';
const CLOCK_FORMATS = ['h:mm A', 'h:mmA', 'h A', 'hA', 'H:mm', 'HH:mm'];

/** @param {string[]} [tags] */
function toTagsDraft(tags = []) {
  const named = (/** @type {string} */ kind) =>
    tags
      .filter((tag) => tag.startsWith(kind))
      .map((tag) => tag.slice(kind.length))
      .join(', ');
  const others = tags.filter((tag) => !/^(color|finish):/.test(tag)).join(', ');
  return { colors: named('color:'), finishes: named('finish:'), others };
}

/** @typedef {ReturnType<typeof toTagsDraft>} TagsDraft */

/** @param {TagsDraft} draft */
const toTags = ({ colors, finishes, others }) => [
  ...typedList(colors).map((name) => `color:${name}`),
  ...typedList(finishes).map((name) => `finish:${name}`),
  ...typedList(others),
];

/** @param {Partial<StaffVariant>} [saved] */
export const toVariantDraft = (saved = {}) => ({
  key: saved.id ?? newKey(),
  id: saved.id,
  label: saved.label === ONLY_VARIANT_LABEL ? '' : (saved.label ?? ''),
  options: saved.options ?? [],
  sku: saved.sku ?? '',
  price: dollarsText(saved.priceCents),
  compareAt: dollarsText(saved.compareAtCents),
  /** Only a new variant's. */
  openingStock: '',
  imageUrl: saved.imageUrl ?? null,
  colorHex: saved.colorHex ?? '',
  tags: toTagsDraft(saved.tags),
  facts: toFactsDraft(saved.facts ?? {}),
  archived: saved.archived ?? false,
});

/** @typedef {ReturnType<typeof toVariantDraft>} VariantDraft */

/** @param {VariantDraft} variant */
export const labelOf = ({ label, options }) =>
  options.length > 0 ? labelOfOptions(options) : label;

/** @type {(draft: VariantDraft, position: number, all: VariantDraft[]) => Required<import('../../../../server/rules/shapes/catalogEdits.js').VariantFields>} */
export const toVariantFields = (draft, position, all) => ({
  label: labelOf(draft) || (all.length === 1 ? ONLY_VARIANT_LABEL : ''),
  options: draft.options,
  sku: draft.sku,
  priceCents: typedCents(draft.price) ?? NaN,
  compareAtCents: typedCents(draft.compareAt),
  imageUrl: draft.imageUrl,
  colorHex: draft.colorHex.trim().replace(/^(?=\w)/, '#') || null,
  tags: toTags(draft.tags),
  facts: toFacts(draft.facts),
  archived: draft.archived,
  position,
});

/**
 * @param {StaffProduct | undefined} saved
 * @param {string} timeZone
 */
export function toProductDraft(saved, timeZone) {
  const now = new Date().toISOString();
  /** @type {Standing} */
  const standing = saved ? standingOf(saved, now) : 'active';
  const dropTime =
    standing === 'scheduled'
      ? storeClock(String(saved?.publishAt), timeZone)
      : storeClock(now, timeZone).add(1, 'day').set({ hour: 10, minute: 0 });
  return {
    title: saved?.title ?? '',
    description: saved?.description ?? '',
    handle: saved?.handle ?? '',
    standing,
    /** Kept through a spell as a draft, so that the product does not come back as new. */
    firstPublishedAt: saved?.publishAt && saved.publishAt <= now ? saved.publishAt : null,
    dropDay: dropTime.format(DAY_FORMAT),
    dropClock: dropTime.format(CLOCK_FORMATS[0]),
    collectionIds: saved?.collectionIds ?? [],
    tags: toTagsDraft(saved?.tags),
    imageUrls: saved?.imageUrls ?? [],
    optionNames: saved?.optionNames ?? [],
    groundOnly: saved?.groundOnly ?? false,
    maxPerShopper: String(saved?.maxPerShopper ?? ''),
    facts: toFactsDraft(saved?.facts ?? {}),
    variants: saved ? saved.variants.map(toVariantDraft) : [toVariantDraft()],
  };
}

/** @typedef {ReturnType<typeof toProductDraft>} ProductDraft */

/**
 * The start of a product like this one, such as the next shade. What would be wrong for it is
 * left out: photos, color codes, SKUs and stock.
 * @type {(original: StaffProduct, timeZone: string) => ProductDraft}
 */
export function toCopyDraft(original, timeZone) {
  const variants = original.variants
    .filter(({ archived }) => !archived)
    .map(({ id, sku, imageUrl, colorHex, ...shared }) => toVariantDraft(shared));
  return {
    ...toProductDraft({ ...original, status: 'draft', publishAt: null }, timeZone),
    title: `Copy of ${original.title}`,
    handle: '',
    imageUrls: [],
    variants:
      variants.length > 0
        ? variants
        : [toVariantDraft({ options: original.optionNames.map(() => '') })],
  };
}

/** When a drop goes on sale, by the store's clock. @param {ProductDraft} draft */
export const dropTimeOf = ({ dropDay, dropClock }) =>
  moment.utc(
    `${dropDay.trim()} ${dropClock.trim()}`,
    CLOCK_FORMATS.map((clock) => `${DAY_FORMAT} ${clock}`),
    true,
  );

/** @type {(draft: ProductDraft) => Required<ProductFields>} */
export const toProductFields = (draft) => ({
  title: draft.title,
  description: draft.description,
  handle: draft.handle,
  status: draft.standing === 'scheduled' ? 'active' : draft.standing,
  publishAt:
    draft.standing === 'scheduled'
      ? dropTimeOf(draft).format(LOCAL_TIME_FORMAT)
      : draft.firstPublishedAt,
  collectionIds: draft.collectionIds,
  tags: toTags(draft.tags),
  imageUrls: draft.imageUrls,
  optionNames: draft.optionNames,
  groundOnly: draft.groundOnly,
  maxPerShopper: typedNumber(draft.maxPerShopper),
  facts: toFacts(draft.facts),
});
