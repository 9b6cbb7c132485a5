/** Each range's shades, as name, color, color family and, where it has its own, finish. */
const shades = (list) =>
  list
    .trim()
    .split(/\s*[;\n]\s*/)
    .map((entry) => {
      const [, name, color, family, finish] = /^(.+) (#\w{6}) (\w+) ?(\w+)?$/.exec(entry);
      return { name, color, family, finish };
    });

export const FINE_GLITTER = shades(`
  Rose Gold #d98f86 pink; Mermaid Tail #16a3a0 teal holographic; Champagne #dcc08a gold
  Ruby Slipper #c4162f red; Disco Ball #b9bec9 silver holographic; Sapphire #2450c8 blue
  Emerald City #14915a green; Grape Soda #8338c4 purple; Tangerine #f2801e orange
  Fresh Snow #eef0f6 white iridescent; Onyx #34313b black; Hot Pink #ec2f8c pink
  Lemon Drop #f4d32c yellow iridescent; Copper Penny #b8663a brown; Glacier #8fd0ee blue iridescent
  Gold Rush #e0b040 gold holographic; Lilac Haze #bb9be6 purple holographic; Key Lime #9acb36 green`);

export const CHUNKY_GLITTER = shades(`
  Peacock #0f8fa6 teal holographic; Cotton Candy #f3b6d0 pink iridescent; Treasure Chest #dba836 gold
  Galaxy #4a35a8 purple holographic; Candy Apple #d01c2c red; Opal #eceaf4 white iridescent
  Deep Sea #1c46a8 blue holographic; Pumpkin Patch #e8741c orange; Evergreen #1a7a48 green
  Mirror Ball #b4bac6 silver holographic; Black Magic #2e2a36 black holographic
  Flamingo #f2588f pink holographic; Sea Glass #9fe0cf teal iridescent; Wisteria #c3a8ee purple iridescent`);

export const MICA = shades(`
  Royal Amethyst #7b3fb5 purple; Aztec Gold #d6a233 gold metallic; Lagoon #17a5ad teal
  Blush #eba3ab pink; Cobalt #2652c9 blue; Burnished Copper #c2703d brown metallic
  Jade #2c9c6c green; Garnet #a81e38 red; Moonstone #e9e6ee white; Apricot #f4a060 orange
  Sterling #a9adb6 silver metallic; Fuchsia #d92e8e pink; Buttercup #f3cf3c yellow
  Midnight #22306e blue; Lavender Field #b49ae0 purple; Olive Grove #8a9438 green
  Coral Reef #f2705f orange; Graphite #44434b black metallic; Robin's Egg #86d3d6 teal
  Rose Gold #d6968a pink metallic; Mulberry #7e2a5e purple; Sky #79b6ec blue
  Espresso #64402e brown; Mint #9adfb6 green; Poppy #e2352b red; Champagne #e2cda2 gold metallic`);

export const PASTE = shades(`
  Scarlet #e2412f red; Sea Foam White #f4f3ef white; Ultramarine #2743bd blue; Marigold #f5ab1c yellow
  Turquoise #14aeb4 teal; Bubblegum #f27fb0 pink; Jet #26242a black; Fern #3f9a4a green
  Violet #6f39b0 purple; Terracotta #c8623c orange; Navy #1c2a5c blue; Sage #9db594 green
  Cocoa #6b4332 brown; Peach #f8b595 orange`);

export const NEON = shades(`
  Neon Pink #ff3d9a pink; Neon Green #5fe830 green; Neon Orange #ff7a1c orange
  Neon Yellow #ecf22a yellow; Neon Blue #1c9bff blue; Neon Purple #b238f2 purple`);

export const PAINT = shades(`
  Cobalt Blue #2456c4 blue; Sunflower #f2b21c yellow; Cadmium Red Hue #d92b26 red; Phthalo Green #0f7a5e green
  Ballet Pink #f3b3c0 pink matte; Antique Gold #c99c3c gold metallic; Titanium White #f6f5f1 white
  Mars Black #27252a black; Dioxazine Purple #55288f purple; Aqua #2bb8bd teal; Persimmon #ee6c2c orange
  Burnt Sienna #9a4c2a brown; Eucalyptus #8fae9a green matte; Magenta #cc2478 pink
  Cornflower #7b9fe6 blue matte; Pewter #9a9ea6 silver metallic; Mustard #cf9f26 yellow matte
  Deep Teal #136b75 teal; Wine #7a1c36 red matte; Periwinkle #a29ce4 purple matte
  Spring Green #84c23e green; Bronze #a06e38 brown metallic`);

export const INK = shades(`
  Tide Pool #128f9c teal; Raspberry #c2247a pink; Indigo #2f3c9e blue; Honeycomb #eaa820 yellow
  Amethyst #8440b8 purple; Moss #5c8c30 green; Ember #e5561c orange; Cranberry #bd1c36 red
  Cerulean #1c8ad6 blue; Smoke #4c4c58 black; Peony #f078a0 pink; Caramel #b0702c brown
  Bottle Green #137a54 green; Plum #74285e purple; Aquamarine #3cc4b4 teal; Denim #44689c blue
  Papaya #f58a4a orange; Citron #cfc62a yellow; Orchid #c262c9 purple; Rosewood #a8505a red`);

export const FOIL = shades(
  'Gold #e0b040 gold; Silver #bcc0c8 silver; Copper #c8764a brown; Rose Gold #dc9c8e pink',
);

export const BEADS = shades(
  'Sky #3f8fd8 blue; Rose #ec7fa2 pink; Jade #35a67c green; Amber #ec9c2c orange; Pearl #eee8de white',
);
