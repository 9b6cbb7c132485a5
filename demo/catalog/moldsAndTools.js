const SILICONE = ['#f4b9c8', '#f6f4f2', '#c9b4ea', '#a9dfd2', '#a9cdee'];
const TABLES = ['#9fd3c7', '#c7a8e0', '#f0c98a', '#f0a9b4', '#f2b592', '#8fb8d8', '#b9cf9a'];

/** `inches` is one cavity's width and `depthIn` its depth. */
const MOLD_KINDS = [
  {
    name: 'Coaster',
    across: 1,
    inches: 4,
    depthIn: 0.4,
    priceCents: 695,
    shapes: ['geode', 'round', 'hexagon', 'flower', 'square', 'heart'],
  },
  {
    name: 'Trinket Tray',
    across: 1,
    inches: 6,
    depthIn: 0.6,
    priceCents: 1150,
    shapes: ['moon', 'oval', 'star', 'diamond', 'heart'],
  },
  {
    name: 'Keychain',
    across: 2,
    inches: 2,
    depthIn: 0.25,
    priceCents: 575,
    shapes: ['star', 'heart', 'moon', 'round', 'hexagon', 'flower'],
  },
  {
    name: 'Soap Bar',
    across: 2,
    inches: 2.75,
    depthIn: 1,
    priceCents: 1095,
    shapes: ['oval', 'square', 'flower'],
    suits: ['soap'],
  },
  {
    name: 'Wax Melt',
    across: 3,
    inches: 1.25,
    depthIn: 0.6,
    priceCents: 795,
    shapes: ['heart', 'star', 'flower', 'hexagon'],
    suits: ['candles', 'soap'],
  },
  {
    name: 'Earring',
    across: 4,
    inches: 0.9,
    depthIn: 0.15,
    priceCents: 495,
    shapes: ['diamond', 'moon', 'round', 'bar', 'geode', 'star'],
  },
];

/** The share of its bounding square that a cavity fills, near enough for sample data. */
const FILL = 0.7;
const ML_PER_CUBIC_INCH = 16.387;

const capitalize = (word) => word[0].toUpperCase() + word.slice(1);

export const MOLDS = MOLD_KINDS.flatMap(({ name, across, inches, depthIn, ...kind }, kindAt) =>
  kind.shapes.map((shape, shapeAt) => {
    const cavities = across ** 2;
    const widthIn = Math.round(inches * across * 1.2 * 4) / 4;
    const volumeMl = Math.round(cavities * inches ** 2 * depthIn * FILL * ML_PER_CUBIC_INCH);
    const color = SILICONE[(kindAt + shapeAt + 1) % SILICONE.length];
    const table = TABLES[(2 * kindAt + shapeAt + 1) % TABLES.length];
    return {
      title: `${capitalize(shape)} ${name} Mold`,
      description: `Flexible platinum silicone with a mirror finish, so pieces come out glossy with no polishing. ${cavities === 1 ? 'One cavity' : `${cavities} cavities, each`} ${inches} inches across.\n\nLift dust off with tape, store it flat, and keep a torch away from it.`,
      collection: 'Silicone Molds',
      tags: ['silicone', name.toLowerCase(), 'finish:glossy'],
      facts: { lengthIn: widthIn, widthIn, depthIn, volumeMl, suits: kind.suits ?? ['resin'] },
      pictures: [{ scene: 'mold', shape, across, color, table }],
      optionNames: ['Pack'],
      variants: [
        { label: 'Single', priceCents: kind.priceCents },
        { label: 'Set of 4', priceCents: kind.priceCents * 3 + 10 },
      ],
    };
  }),
);

const bottles = (cap, table, ...labels) => ({
  scene: 'bottles',
  color: '#e9eee9',
  cap,
  table,
  labels,
});
const fluid = (netAmount, priceCents) => ({
  label: `${netAmount} fl oz`,
  priceCents,
  facts: { netAmount, netUnit: 'fl oz' },
});
const pack = (count, priceCents) => ({ label: `Pack of ${count}`, priceCents });

const tool = (title, description, picture, variants, more) => ({
  title,
  description,
  collection: 'Other Supplies',
  tags: [],
  pictures: [picture],
  optionNames: ['Size'],
  variants,
  ...more,
});
const FOR_RESIN = { facts: { suits: ['resin'] }, tags: ['epoxy'] };
const FLAMMABLE = { facts: { flammable: true }, groundOnly: true };

export const TOOLS = [
  tool(
    'Crystal Clear Epoxy Resin Kit',
    'Mix one to one by volume. It gives you 40 minutes to work and cures hard in 24 hours.',
    bottles('screw', TABLES[4], 'resin\nA', 'hardener\nB'),
    [fluid(16, 2195), fluid(32, 3695), fluid(128, 8900)],
    FOR_RESIN,
  ),
  tool(
    'Reusable Mixing Cups',
    'Silicone cups marked in milliliters. Cured resin peels right out.',
    { scene: 'cups', table: TABLES[2], colors: ['#16a3a0', '#e0608f', '#e0b040', '#7b3fb5'] },
    [pack(4, 695), pack(12, 1695)],
  ),
  tool(
    'Birch Stir Sticks',
    'Sanded smooth, six inches long, and stiff enough for cold epoxy.',
    { scene: 'sticks', table: TABLES[5] },
    [pack(100, 395), pack(500, 1395)],
  ),
  tool(
    'Deep Pour Resin Kit',
    'A slow, thin epoxy for casts up to two inches deep. Mix two to one.',
    bottles('screw', TABLES[5], 'deep\npour A', 'deep\npour B'),
    [fluid(48, 4895), fluid(96, 8495)],
    FOR_RESIN,
  ),
  tool(
    'UV Resin',
    'No mixing: it cures in two minutes under a UV lamp. Best in thin layers.',
    { ...bottles('nozzle', TABLES[1], 'UV\nresin'), color: '#3a3440' },
    [fluid(2, 895), fluid(8, 2395)],
    { facts: { suits: ['resin'] } },
  ),
  tool(
    'Silicone Stir Sticks',
    'Wipe them clean and use them again. They whip in fewer bubbles than wood.',
    { scene: 'sticks', color: '#f29bb4', table: TABLES[0] },
    [pack(3, 495), pack(9, 1195)],
  ),
  tool(
    'Alcohol Ink Blending Solution',
    'Lightens ink, keeps it moving for longer, and lifts it once it is dry.',
    bottles('nozzle', TABLES[0], 'blending\nsolution'),
    [fluid(2, 595), fluid(8, 1595)],
    FLAMMABLE,
  ),
  tool(
    'Pouring Medium',
    'Makes acrylic paint flow without thinning its color, and dries without cracks.',
    bottles('screw', TABLES[6], 'pouring\nmedium'),
    [fluid(8, 895), fluid(32, 2495)],
  ),
  tool(
    'Glitter Glue Base',
    'Brushes on white, stays tacky for five minutes, and dries clear.',
    bottles('nozzle', TABLES[3], 'glitter\nglue'),
    [fluid(4, 645), fluid(16, 1795)],
  ),
  tool(
    'Gloss and Matte Sealer Duo',
    'Water-based top coats that lock down glitter, ink and paint.',
    bottles('screw', TABLES[2], 'gloss\nsealer', 'matte\nsealer'),
    [fluid(8, 1295)],
  ),
];
