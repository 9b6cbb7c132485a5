/** The plain words that stand for a color or finish tag. */

const COLORS = 'red orange yellow green teal blue purple pink brown gold silver gray black white';
const FINISHES = 'matte glossy metallic holographic iridescent pearl neon glow opaque translucent';

export const TAG_BY_WORD = new Map([
  ...COLORS.split(' ').map((name) => /** @type {const} */ ([name, `color:${name}`])),
  ...FINISHES.split(' ').map((name) => /** @type {const} */ ([name, `finish:${name}`])),
  ['grey', 'color:gray'],
  ['gloss', 'finish:glossy'],
  ['holo', 'finish:holographic'],
  ['pearlescent', 'finish:pearl'],
  ['glow in the dark', 'finish:glow'],
]);

export const COLOR_OPTION = /\bcolou?r\b|^shade$/i;

/** A shade's last word names its family, as in "Navy Blue". @param {string} shade */
export function colorTagOf(shade) {
  const tag = TAG_BY_WORD.get(shade.toLowerCase().split(' ').at(-1) ?? '');
  return tag?.startsWith('color:') ? tag : undefined;
}
