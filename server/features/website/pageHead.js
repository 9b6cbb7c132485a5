/** @import { Shop } from '../../shop.js' */
import escapeHtml from 'escape-html';
import { imageAtWidth } from '../../rules/images.js';
import { plainDollars } from '../../rules/money.js';
import { readProduct } from '../catalog/readProduct.js';
import { readStoreSettings } from '../store/storeSettings.js';

const SUMMARY_LENGTH = 200;
/** The same page opens under each tab's prefix, and an old Shopify link may name a collection first. */
const CATALOG_PAGE = /\/(products|collections)\/([\w%.~-]+)\/?$/;

/**
 * @typedef {object} Preview
 * @property {string} title
 * @property {string} path
 * @property {string} [description]
 * @property {string} [image]
 * @property {object} [structuredData]
 */

/** @type {(origin: string, url: string | null | undefined) => string | undefined} */
const absolute = (origin, url) =>
  url ? imageAtWidth(url, 1600).replace(/^\//, `${origin}/`) : undefined;

/** @type {(shop: Shop, origin: string, key: string) => Promise<Preview | undefined>} */
async function productPreview(shop, origin, key) {
  const product = await readProduct(shop, key).catch((error) => {
    if (error.code !== 'not_found') throw error;
  });
  if (!product) return;

  const { variants, title, ratingAvg, ratingCount } = product;
  const prices = variants.map((variant) => variant.priceCents);
  const isInStock = variants.some(({ stock }) => stock > 0);
  const description = [...product.description.replace(/\s+/g, ' ')]
    .slice(0, SUMMARY_LENGTH)
    .join('');
  const image = absolute(origin, product.imageUrls[0]);
  const structuredData = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: title,
    description,
    image,
    offers: {
      '@type': 'AggregateOffer',
      priceCurrency: 'USD',
      lowPrice: plainDollars(Math.min(...prices)),
      highPrice: plainDollars(Math.max(...prices)),
      offerCount: variants.length,
      availability: `https://schema.org/${isInStock ? 'InStock' : 'OutOfStock'}`,
    },
    ...(ratingCount > 0 && {
      aggregateRating: {
        '@type': 'AggregateRating',
        ratingValue: ratingAvg,
        reviewCount: ratingCount,
      },
    }),
  };
  return {
    title,
    description,
    image,
    structuredData,
    path: `/products/${encodeURIComponent(product.handle)}`,
  };
}

/** @type {(shop: Shop, origin: string, slug: string) => Promise<Preview | undefined>} */
async function collectionPreview({ db }, origin, slug) {
  const collection = await db
    .selectFrom('collections')
    .selectAll()
    .where('slug', '=', slug)
    .executeTakeFirst();
  return (
    collection && {
      title: collection.title,
      image: absolute(origin, collection.imageUrl),
      path: `/collections/${encodeURIComponent(slug)}`,
    }
  );
}

/**
 * The title and tags that a link's preview and a search engine read, as neither waits for the app.
 * @param {Shop} shop
 * @param {string} origin
 * @param {string} url
 */
export async function headFor(shop, origin, url) {
  const { name } = await readStoreSettings(shop);
  const [, kind, key] = CATALOG_PAGE.exec(url.split('?')[0]) ?? [];
  const findPreview = kind === 'products' ? productPreview : collectionPreview;
  const preview =
    key && !key.includes('%00') && (await findPreview(shop, origin, decodeURIComponent(key)));
  if (!preview) return `<title>${escapeHtml(name)}</title>`;

  const { title, description, image, path, structuredData } = preview;
  const openGraph = { site_name: name, title, description, image, url: origin + path };
  return [
    `<title>${escapeHtml(`${title} · ${name}`)}</title>`,
    `<link rel="canonical" href="${escapeHtml(origin + path)}" />`,
    description && `<meta name="description" content="${escapeHtml(description)}" />`,
    ...Object.entries(openGraph).map(
      ([property, content]) =>
        content && `<meta property="og:${property}" content="${escapeHtml(content)}" />`,
    ),
    '<meta name="twitter:card" content="summary_large_image" />',
    // Escaped so that no title can end the element.
    structuredData &&
      `<script type="application/ld+json">${JSON.stringify(structuredData).replaceAll('<', '\\u003c')}</script>`,
  ]
    .filter(Boolean)
    .join('\n');
}
