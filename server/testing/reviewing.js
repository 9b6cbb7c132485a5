import { buy, deliver } from './shopping.js';

export const REVIEW = { rating: 4, title: 'Sparkles', body: 'It stays suspended in resin.' };

/** A new shopper whose order of the product has been delivered. */
export async function signUpBuyer(store, staff, product, displayName) {
  const buyer = await store.signUp(displayName);
  await deliver(staff, await buy(buyer, product.variants[0].id));
  return buyer;
}

export const postReview = (buyer, product, changes) =>
  buyer.post('/reviews', { productId: product.id, ...REVIEW, ...changes });
