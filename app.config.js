export default {
  name: 'Craft Supply',
  slug: 'craft-supply',
  scheme: 'craftsupply',
  web: { bundler: 'metro', output: 'single' },
};
