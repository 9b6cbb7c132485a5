/** @import { Listing } from '../listing.js' */
/** @import { Notes } from '../notes.js' */

const COLORS = 'red orange yellow green teal blue purple pink brown gold silver gray black white';
const FINISHES = 'matte glossy metallic holographic iridescent pearl neon glow opaque translucent';

const TAG_BY_WORD = new Map([
  ...COLORS.split(' ').map((name) => /** @type {const} */ ([name, `color:${name}`])),
  ...FINISHES.split(' ').map((name) => /** @type {const} */ ([name, `finish:${name}`])),
  ['grey', 'color:gray'],
  ['gloss', 'finish:glossy'],
  ['holo', 'finish:holographic'],
  ['pearlescent', 'finish:pearl'],
  ['glow in the dark', 'finish:glow'],
]);
const COLOR_OPTION = /\bcolou?r\b|^shade$/i;

/** A shade's last word names its family, as in "Navy Blue". @param {string} shade */
function colorTagOf(shade) {
  const tag = TAG_BY_WORD.get(shade.toLowerCase().split(' ').at(-1) ?? '');
  return tag?.startsWith('color:') ? tag : undefined;
}

/**
 * Adds the tags that the color and finish filters need, from plain tags and a Color option.
 * @param {Listing} listing
 * @param {Notes} notes
 * @param {Map<string, string[]>} [attributes] Of a product without options.
 */
export function implyTags({ row, handle, fields, variants }, notes, attributes = new Map()) {
  const { tags, optionNames = [] } = fields;
  const shades = [...attributes].flatMap(([name, values]) =>
    COLOR_OPTION.test(name) ? values : [],
  );
  const added = new Set(
    [...(tags ?? []).map((tag) => TAG_BY_WORD.get(tag.toLowerCase())), ...shades.map(colorTagOf)]
      .filter((tag) => tag !== undefined)
      .filter((tag) => tags && !tags.includes(tag)),
  );
  tags?.push(...added);

  const axis = optionNames.findIndex((name) => COLOR_OPTION.test(name));
  for (const variant of axis === -1 ? [] : variants) {
    variant.impliedTag = colorTagOf(variant.values[axis] ?? '');
    if (variant.impliedTag) added.add(variant.impliedTag);
  }
  if (added.size > 0)
    notes.atRow('tagged', row, `${fields.title ?? handle}: ${[...added].join(', ')}`);
}
