/** The products that come in shades. */
import * as SHADES from './shades.js';

const OUNCES = [
  ['1 oz', 1, { netAmount: 1, netUnit: 'oz' }],
  ['2 oz', 1.7, { netAmount: 2, netUnit: 'oz' }],
  ['8 oz', 5.4, { netAmount: 8, netUnit: 'oz' }],
];
const GRAMS = [
  ['10 g', 1, { netAmount: 10, netUnit: 'g' }],
  ['50 g', 3, { netAmount: 50, netUnit: 'g' }],
];
const FLUID_OUNCES = [
  ['2 fl oz', 1, { netAmount: 2, netUnit: 'fl oz' }],
  ['8 fl oz', 3, { netAmount: 8, netUnit: 'fl oz' }],
];
const DROPPERS = [
  ['15 ml', 1, { netAmount: 15, netUnit: 'ml' }],
  ['60 ml', 3, { netAmount: 60, netUnit: 'ml' }],
];

const shapes = (name, shape, shades) => ({
  name: `${name} Glitter Shapes`,
  collection: 'Glitter',
  shades,
  finish: 'metallic',
  priceCents: 595,
  sizes: OUNCES.slice(0, 2),
  picture: { scene: 'glitter', sizes: [0.004, 0.01, 0.027], shape, words: 'glitter\nshapes' },
  facts: { suits: ['resin', 'nails'] },
  tags: ['shapes', 'shakers'],
  about: `polyester ${shape}s in a bed of small hexagons. Set them one at a time with tweezers, or pour them into a shaker charm.`,
});

/** A size is its label, its price as a multiple of the first, and its facts. */
const RANGES = [
  {
    name: 'Fine Glitter',
    collection: 'Glitter',
    shades: SHADES.FINE_GLITTER,
    finish: 'metallic',
    priceCents: 450,
    sizes: OUNCES,
    picture: { scene: 'glitter', sizes: [0.0028], words: 'fine\nglitter' },
    hasCloseUp: true,
    facts: { cut: '1/64', suits: ['resin', 'nails'] },
    tags: ['tumblers', 'polyester'],
    about:
      'polyester glitter, cut fine so that it lies flat and covers in one coat. It is solvent resistant and will not bleed into epoxy.\n\nOne ounce covers about four 20 oz tumblers.',
  },
  {
    name: 'Mica Powder',
    collection: 'Micas',
    shades: SHADES.MICA,
    finish: 'pearl',
    priceCents: 395,
    sizes: GRAMS,
    picture: { scene: 'mica', words: 'mica\npowder' },
    facts: { suits: ['resin', 'soap', 'candles', 'nails'], skinSafe: true },
    tags: ['cosmetic grade'],
    about:
      'mica, milled silky fine. Stir it into resin for swirls that catch the light, or brush it dry into a mold before you pour.\n\nStart with a quarter teaspoon for each 4 oz of resin, or one teaspoon for each pound of soap.',
  },
  {
    name: 'Alcohol Ink',
    collection: 'Alcohol Inks',
    shades: SHADES.INK,
    finish: 'translucent',
    priceCents: 525,
    sizes: DROPPERS,
    picture: { scene: 'ink', words: 'alcohol\nink' },
    hasCloseUp: true,
    groundOnly: true,
    facts: { suits: ['resin'], flammable: true },
    tags: ['petri art', 'dye'],
    about:
      'dye ink that blooms across synthetic paper, tile and glass, and dries in seconds. The needle tip lets out one drop at a time.\n\nFlammable: work with a window open, and keep it away from a torch.',
  },
  {
    name: 'Chunky Glitter Mix',
    collection: 'Glitter',
    shades: SHADES.CHUNKY_GLITTER,
    finish: 'metallic',
    priceCents: 550,
    sizes: OUNCES,
    picture: { scene: 'glitter', sizes: [0.004, 0.011, 0.019], words: 'chunky\nglitter' },
    hasCloseUp: true,
    facts: { cut: '1/10', suits: ['resin'] },
    tags: ['tumblers', 'polyester'],
    about:
      'hexagons in three sizes, blended so that the small ones fill the gaps between the large. Pat it flat before the top coat.\n\nChunky flakes sink in thin resin, so let the resin thicken for ten minutes first.',
  },
  {
    name: 'Acrylic Paint',
    collection: 'Paint',
    shades: SHADES.PAINT,
    finish: 'glossy',
    priceCents: 375,
    sizes: FLUID_OUNCES,
    picture: { scene: 'paint', words: 'acrylic\npaint' },
    tags: ['water based'],
    about:
      'soft-body acrylic that covers wood, canvas and primed steel in two coats.\n\nDry to the touch in 20 minutes. Brushes wash out in water.',
  },
  {
    name: 'Pigment Paste',
    collection: 'Pigments',
    shades: SHADES.PASTE,
    finish: 'opaque',
    priceCents: 795,
    sizes: OUNCES.slice(0, 2),
    picture: { scene: 'paste', words: 'pigment\npaste' },
    facts: { suits: ['resin'] },
    tags: ['epoxy', 'ocean art'],
    about:
      'pigment ground into an epoxy base, for solid color with no specks. A dab on the end of a stick colors a whole coaster.\n\nKeep it under 5% of the mix, or the resin may cure soft.',
  },
  {
    name: 'Pigment Powder',
    collection: 'Pigments',
    shades: SHADES.NEON,
    finish: 'matte',
    priceCents: 475,
    sizes: GRAMS,
    picture: { scene: 'mica', words: 'pigment\npowder' },
    facts: { suits: ['resin', 'soap', 'nails'] },
    tags: ['neon', 'blacklight'],
    about:
      'fluorescent pigment that is loud by day and louder under a blacklight. Mix it into a spoonful of resin first, to work out the lumps.',
  },
  {
    name: 'Pouring Paint',
    collection: 'Paint',
    shades: SHADES.PASTE,
    finish: 'glossy',
    priceCents: 425,
    sizes: FLUID_OUNCES,
    picture: { scene: 'paint', words: 'pouring\npaint' },
    tags: ['water based', 'fluid art'],
    about:
      'acrylic that is already thinned to pour. Layer a few shades in a cup, flip it onto a canvas and tilt.\n\nLeave it level for a full day to dry.',
  },
  {
    name: 'Ultra Fine Glitter',
    collection: 'Glitter',
    shades: SHADES.MICA.slice(8),
    finish: 'metallic',
    priceCents: 495,
    sizes: OUNCES,
    picture: { scene: 'glitter', sizes: [0.002], words: 'ultra fine\nglitter' },
    facts: { cut: '1/128', suits: ['resin', 'nails', 'candles'] },
    tags: ['nail art', 'polyester'],
    about:
      'glitter as fine as sugar dust. It stays suspended in resin, and needs only one top coat to feel smooth.',
  },
  shapes(
    'Star',
    'star',
    [2, 9, 3].map((at) => SHADES.CHUNKY_GLITTER[at]),
  ),
  shapes(
    'Heart',
    'heart',
    [1, 4, 11].map((at) => SHADES.CHUNKY_GLITTER[at]),
  ),
];

/** One product each, with a Color option. */
const ASSORTMENTS = [
  {
    title: 'Metallic Foil Flakes',
    shades: SHADES.FOIL,
    finish: 'metallic',
    priceCents: 495,
    picture: { scene: 'foil', words: 'foil\nflakes' },
    facts: { netAmount: 3, netUnit: 'g', suits: ['resin', 'nails'] },
    description: 'Leaf so thin that it floats in resin. Tear it smaller with tweezers.',
  },
  {
    title: 'Glass Beads, 8 mm',
    shades: SHADES.BEADS,
    finish: 'glossy',
    priceCents: 625,
    picture: { scene: 'beads', words: 'glass\nbeads' },
    description: 'About 100 round beads with a 1 mm hole, for tassels, charms and keychains.',
  },
];

const shadeProduct = (range) => (shade) => {
  const finish = shade.finish ?? range.finish;
  const picture = { ...range.picture, color: shade.color, finish };
  return {
    title: `${shade.name} ${range.name}`,
    description: `${shade.name} is our ${finish} ${shade.family}: ${range.about}`,
    collection: range.collection,
    tags: [`color:${shade.family}`, `finish:${finish}`, ...range.tags],
    groundOnly: range.groundOnly,
    facts: range.facts,
    pictures: range.hasCloseUp ? [picture, { ...picture, closeUp: true }] : [picture],
    optionNames: ['Size'],
    variants: range.sizes.map(([label, multiple, facts]) => ({
      label,
      priceCents:
        Math.round((range.priceCents * multiple) / 5) * 5 + (finish === 'holographic' ? 100 : 0),
      colorHex: shade.color,
      facts,
    })),
  };
};

function assortedProduct({ shades, finish, priceCents, picture, ...product }) {
  const variants = shades.map(({ name, color, family }) => ({
    label: name,
    priceCents,
    colorHex: color,
    tags: [`color:${family}`],
    picture: { ...picture, color },
  }));
  return {
    ...product,
    collection: 'Other Supplies',
    tags: [`finish:${finish}`],
    pictures: variants.map((variant) => variant.picture),
    optionNames: ['Color'],
    variants,
  };
}

/** A list of products for each range. */
export const COLOR_RANGES = [
  ...RANGES.map((range) => range.shades.map(shadeProduct(range))),
  ASSORTMENTS.map(assortedProduct),
];
