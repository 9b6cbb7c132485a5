/** A store with one of everything, made through the API, for tests that go over every route. */
import { randomUUID } from 'node:crypto';
import { PASSWORD } from './apiClient.js';
import { manyProducts } from './catalogFiles.js';
import { plainPhoto } from './photos.js';
import { postReview } from './reviewing.js';
import { addProduct, addToCart, buy, checkOut, deliver } from './shopping.js';

/** Every text that only staff may see has the first word in it; the owner's own have the second. */
export const STAFF_ONLY = 'undisclosed';
export const OWNER_ONLY = 'hushhush';

const OWNER_ADDRESS = {
  name: `Robin ${OWNER_ONLY}`,
  line1: `12 ${OWNER_ONLY} Lane`,
  city: 'Portland',
  state: 'OR',
  zip: '97201',
};
export const ALWAYS = { startsAt: '2020-01-01', endsAt: '2099-01-01' };

async function addCatalog(staff, photo) {
  const collection = await staff.post('/staff/collections', { title: 'Glitter' });
  const image = await staff.post('/staff/images', photo);
  const variant = { priceCents: 1000, stock: 5000, colorHex: '#008080' };
  const product = await addProduct(staff, {
    collectionIds: [collection.id],
    imageUrls: [image.url],
    tags: ['color:teal'],
    variants: [
      { ...variant, label: '2 oz', sku: 'GL-2' },
      { ...variant, label: '8 oz', sku: 'GL-8', stock: 0 },
    ],
  });
  const secret = {
    title: `Glitter ${STAFF_ONLY}`,
    collectionIds: [collection.id],
    tags: [`color:${STAFF_ONLY}`, `finish:${STAFF_ONLY}`],
    variants: [{ ...variant, label: STAFF_ONLY }],
  };
  const draft = await addProduct(staff, { ...secret, status: 'draft' });
  const scheduled = await addProduct(staff, { ...secret, publishAt: '2099-01-01T00:00:00Z' });
  const offer = { kind: 'percent', value: 10, ...ALWAYS };
  const promotion = await staff.post('/staff/promotions', { ...offer, code: STAFF_ONLY });
  await staff.post('/staff/promotions', { ...offer, code: 'WELCOME', showInBanner: true });
  const synonym = await staff.post('/staff/synonyms', { terms: 'sparkle, glitter' });
  const upload = await staff.post('/staff/imports', Buffer.from(manyProducts(2)));
  return { collection, image, product, draft, scheduled, promotion, synonym, upload };
}

async function addOwnersRecords({ staff, owner, product, photo }) {
  const [{ id: variantId }, soldOut] = product.variants;
  const address = await owner.post('/addresses', OWNER_ADDRESS);
  const delivered = await deliver(staff, await buy(owner, variantId, { address: OWNER_ADDRESS }));
  const order = await buy(owner, variantId, { address: OWNER_ADDRESS, qty: 40 });
  await addToCart(owner, variantId);
  const checkout = await checkOut(owner, { address: OWNER_ADDRESS });
  await owner.put(`/wishlist/${product.id}`);
  await owner.put(`/stash/${variantId}`, { note: OWNER_ONLY });
  await owner.put(`/restock-alerts/${soldOut.id}`);
  await owner.put('/me/push-token', { token: `${OWNER_ONLY}-phone` });

  const reviewPhoto = await owner.post(`/products/${product.id}/review-photos`, photo);
  const hiddenReview = await postReview(owner, product, {
    body: `It is ${OWNER_ONLY}.`,
    photoIds: [reviewPhoto.id],
  });
  await staff.post(`/staff/reviews/${hiddenReview.id}/hide`, { reason: 'abusive' });
  const threadPhoto = await owner.post('/thread-photos', photo);
  const thread = await owner.post('/threads', {
    subject: 'order',
    orderId: order.id,
    text: `This is ${OWNER_ONLY}.`,
    photoIds: [threadPhoto.id],
  });
  await staff.post(`/staff/threads/${thread.id}/messages`, { text: `So is this: ${OWNER_ONLY}.` });
  return { address, delivered, order, checkout, reviewPhoto, hiddenReview, threadPhoto, thread };
}

/** @param store From `openTestShop` or `startServer`. */
export async function furnish(store) {
  const [staff, colleague] = [await store.signUpStaff(), await store.signUpStaff()];
  const form = { email: `${OWNER_ONLY}@example.com`, password: PASSWORD, displayName: 'Robin' };
  const owner = store.clientFor(await store.guest.post('/auth/signup', form));
  const photo = await plainPhoto();
  const catalog = await addCatalog(staff, photo);
  const { product } = catalog;
  const records = await addOwnersRecords({ staff, owner, product, photo });

  const reviewer = await store.signUp('Sam');
  await deliver(staff, await buy(reviewer, product.variants[0].id));
  const review = await postReview(reviewer, product);
  await owner.post(`/reviews/${review.id}/block-author`);
  const [block] = (await owner.get('/blocked-authors')).items;
  await staff.post('/staff/invitations', { email: `${STAFF_ONLY}-${randomUUID()}@example.com` });
  const [invitation] = (await staff.get('/staff/team')).invitations;

  const people = { staff, colleague, owner, reviewer };
  return { ...people, ...catalog, ...records, photo, review, block, invitation };
}
