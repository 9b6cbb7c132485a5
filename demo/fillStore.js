import { PASSWORD } from '../server/testing/apiClient.js';
import { runCommand } from '../server/testing/serverProcess.js';
import { addActivity } from './activity.js';
import { COLLECTIONS, PRODUCTS } from './catalog/catalog.js';
import { installPictures } from './pictures/cache.js';

export const SIGN_INS = {
  shopper: { email: 'shopper@example.com', password: PASSWORD },
  staff: { email: 'staff@example.com', password: PASSWORD },
};

/**
 * Fills an empty store from `startServer` with sample data. Gives API clients for its shopper
 * and its staff, and the products, newest first.
 */
export async function fillStore(store, { onPictureDrawn } = {}) {
  const pictures = PRODUCTS.flatMap((product) => product.pictures);
  const [urlOf, staff, shopper] = await Promise.all([
    installPictures(store.env.DATA_DIR, pictures, onPictureDrawn),
    addStaff(store),
    store.guest
      .post('/auth/signup', { ...SIGN_INS.shopper, displayName: 'Sample Shopper' })
      .then(store.clientFor),
  ]);
  const products = await addCatalog(staff, urlOf);
  await addActivity(store, { staff, shopper, products });
  return { staff, shopper, products };
}

async function addStaff(store) {
  const { email, password } = SIGN_INS.staff;
  const { code, stderr } = await runCommand(['staff', 'add', email], store.env, password);
  if (code !== 0) throw new Error(stderr);
  return store.clientFor(await store.guest.post('/auth/signin', SIGN_INS.staff));
}

async function addCatalog(staff, urlOf) {
  const collectionIds = {};
  for (const { title, picture } of COLLECTIONS) {
    const { id } = await staff.post('/staff/collections', { title, imageUrl: urlOf(picture) });
    collectionIds[title] = id;
  }
  const products = [];
  for (const { collection, pictures, variants, ...product } of PRODUCTS.toReversed()) {
    const added = await staff.post('/staff/products', {
      ...product,
      collectionIds: [collectionIds[collection]],
      imageUrls: pictures.map(urlOf),
      variants: variants.map(({ picture, ...variant }) => ({
        ...variant,
        imageUrl: picture && urlOf(picture),
      })),
    });
    products.unshift(added);
  }
  return products;
}
