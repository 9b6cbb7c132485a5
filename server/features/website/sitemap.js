/** @import { Shop } from '../../shop.js' */
import escapeHtml from 'escape-html';
import { isPublished } from '../../rules/catalog.js';
import { timestamp } from '../../shop.js';

/** Far below the protocol's 50,000, so that one part is quick to make. */
const PART_SIZE = 2000;
const PRIVATE_PATHS = [
  '/account',
  '/cart',
  '/checkout',
  '/orders',
  '/search',
  '/staff',
  '/wishlist',
];

/** @type {(root: string, entry: string, urls: string[]) => string} */
const xml = (root, entry, urls) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n` +
  urls.map((url) => `<${entry}><loc>${escapeHtml(url)}</loc></${entry}>\n`).join('') +
  `</${root}>\n`;

/** @param {string} origin */
export const robotsFile = (origin) =>
  [
    'User-agent: *',
    ...PRIVATE_PATHS.map((path) => `Disallow: ${path}`),
    `Sitemap: ${origin}/sitemap.xml`,
    '',
  ].join('\n');

/** @type {(shop: Shop, origin: string) => Promise<string>} */
export async function sitemapIndex({ db }, origin) {
  const { count } = await db
    .selectFrom('products')
    .select((row) => row.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  const length = 1 + Math.ceil(Number(count) / PART_SIZE);
  return xml(
    'sitemapindex',
    'sitemap',
    Array.from({ length }, (_, part) => `${origin}/sitemap/${part}`),
  );
}

/**
 * Part 0 holds Home and the collections; the others hold products.
 * @type {(shop: Shop, origin: string, part: number) => Promise<string>}
 */
export async function sitemapPart(shop, origin, part) {
  const paths = part === 0 ? await collectionPaths(shop) : await productPaths(shop, part);
  return xml(
    'urlset',
    'url',
    paths.map((path) => origin + path),
  );
}

/** @param {Shop} shop */
async function collectionPaths({ db }) {
  const collections = await db.selectFrom('collections').select('slug').execute();
  return ['/', ...collections.map(({ slug }) => `/collections/${encodeURIComponent(slug)}`)];
}

/** @type {(shop: Shop, part: number) => Promise<string[]>} */
async function productPaths(shop, part) {
  // Skipping along the index of ids alone is far cheaper than skipping whole rows.
  const ids = shop.db
    .selectFrom('products')
    .select('id')
    .orderBy('id')
    .limit(PART_SIZE)
    .offset((part - 1) * PART_SIZE);
  const products = await shop.db
    .selectFrom('products')
    .select(['handle', 'status', 'publishAt'])
    .where('id', 'in', ids)
    .execute();
  const now = timestamp(shop);
  return products
    .filter((product) => isPublished(product, now))
    .map(({ handle }) => `/products/${encodeURIComponent(handle)}`);
}
