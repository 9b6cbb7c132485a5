/** @typedef {{ name: string, hex: string }} Shade `hex` has no "#", as in a URL. */

/** Each family's shades run from light to dark, and the middle one stands for it. */
const SHADES = {
  Pink: {
    Blush: 'f9d5dc',
    Bubblegum: 'f59ac0',
    Pink: 'ec5f9e',
    Fuchsia: 'd1208a',
    Berry: '8e1f55',
  },
  Red: { Salmon: 'f7a08f', Coral: 'f0655a', Red: 'd62430', Ruby: 'a5122d', Wine: '651626' },
  Orange: {
    Peach: 'fdd0ae',
    Apricot: 'faa862',
    Orange: 'f47b20',
    Copper: 'c2622d',
    Rust: '93401a',
  },
  Yellow: {
    Cream: 'fdf3c6',
    Butter: 'fbe887',
    Yellow: 'f8d528',
    Marigold: 'f0ad14',
    Mustard: 'bd9015',
  },
  Green: { Mint: 'bdebcf', Lime: '94cf4b', Green: '35a04f', Emerald: '0d7a4c', Forest: '1c482b' },
  Teal: { Seafoam: 'b7eae2', Aqua: '55d0cd', Teal: '149a9b', Peacock: '0b6f7c', Spruce: '0c454b' },
  Blue: { Ice: 'cfe6f8', Sky: '7dbcee', Blue: '2f78d4', Cobalt: '1c43ad', Navy: '16234f' },
  Purple: {
    Lilac: 'dfcdf1',
    Lavender: 'b197dd',
    Purple: '8349c2',
    Violet: '5c2a9d',
    Plum: '4a1c4c',
  },
  Gold: {
    Champagne: 'f0dfbb',
    'Rose gold': 'dba38f',
    Gold: 'd2a638',
    Bronze: '9c6b30',
    Cocoa: '583823',
  },
  Silver: {
    White: 'fbfaf7',
    Pearl: 'e4e1dc',
    Silver: 'b4b8bd',
    Gunmetal: '596068',
    Black: '171719',
  },
};

export const COLOR_FAMILIES = Object.entries(SHADES).map(([name, named]) => {
  const shades = Object.entries(named).map(([shade, hex]) => ({ name: shade, hex }));
  return { name, hex: shades[2].hex, shades };
});

const HEX_BY_NAME = new Map([
  ...COLOR_FAMILIES.flatMap(({ shades }) =>
    shades.map(({ name, hex }) => /** @type {const} */ ([name.toLowerCase(), `#${hex}`])),
  ),
  ['brown', '#7a4e2d'],
  ['gray', '#8b8d91'],
]);

/** The color to draw beside a color tag, if its name is a familiar one. @param {string} name */
export const colorOfTag = (name) => HEX_BY_NAME.get(name);
