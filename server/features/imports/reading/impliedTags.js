/** @import { Listing } from '../listing.js' */
/** @import { Notes } from '../notes.js' */
import { COLOR_OPTION, colorTagOf, TAG_BY_WORD } from '../../../rules/tagWords.js';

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
