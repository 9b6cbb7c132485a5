/** A little of everything that happens in a store, made through the API as its users would. */
import { ADDRESS, addToCart, buy, checkOut, deliver, ship } from '../server/testing/shopping.js';

const DAY_MS = 86_400_000;
const REVIEWERS = 3;

const REVIEWS = [
  [
    5,
    'True to the picture',
    'Sample review. The shade matches the photo, and a little went a long way.',
  ],
  [4, 'Good in resin', 'Sample review. It mixed in evenly and kept its color after curing.'],
  [
    5,
    'Would buy again',
    'Sample review. Neatly packed, and the small size was enough for three projects.',
  ],
  [
    3,
    'Darker than expected',
    'Sample review. Good quality, but it dries a shade deeper than it looks wet.',
  ],
];

export async function addActivity(store, { staff, shopper, products }) {
  const inStock = products.filter(({ variants }) => variants[0].stock >= 20);
  const soldOut = products.find(({ variants }) => variants.every(({ stock }) => stock === 0));
  await addPromotion(staff);
  await addReviews(store, staff, inStock.slice(0, 8));
  const shipped = await addOrders(staff, shopper, inStock);

  await shopper.post('/addresses', addressOf(shopper));
  await shopper.put(`/restock-alerts/${soldOut.variants[0].id}`);
  for (const { id } of [...inStock.slice(20, 23), soldOut]) await shopper.put(`/wishlist/${id}`);
  await addThreads(staff, shopper, shipped);
}

const addressOf = ({ user }) => ({ ...ADDRESS, name: user.displayName, line1: '1 Sample Street' });

const addPromotion = (staff) =>
  staff.post('/staff/promotions', {
    headline: 'A little extra sparkle',
    code: 'SPARKLE15',
    kind: 'percent',
    value: 15,
    minSubtotalCents: 2500,
    startsAt: new Date(Date.now() - DAY_MS).toISOString(),
    endsAt: new Date(Date.now() + 14 * DAY_MS).toISOString(),
    showInBanner: true,
  });

async function fillCart(shopper, products) {
  for (const [place, { variants }] of products.entries()) {
    await addToCart(shopper, variants[0].id, 1 + (place % 2));
  }
}

async function order(shopper, [last, ...products], promoCode) {
  await fillCart(shopper, products);
  return buy(shopper, last.variants[0].id, { address: addressOf(shopper), promoCode });
}

async function addReviews(store, staff, products) {
  for (let number = 1; number <= REVIEWERS; number += 1) {
    const reviewer = await store.signUp(`Sample Reviewer ${number}`);
    const bought = products.slice(0, products.length - 2 * (number - 1));
    await deliver(staff, await order(reviewer, bought));
    for (const [place, { id }] of bought.entries()) {
      const [rating, title, body] = REVIEWS[(place + number - 1) % REVIEWS.length];
      await reviewer.post('/reviews', { productId: id, rating, title, body });
    }
    // Left unpaid, so the board has an order that waits for its payment.
    if (number === REVIEWERS) {
      await fillCart(reviewer, bought);
      await checkOut(reviewer, { address: addressOf(reviewer) });
    }
  }
}

/** Gives the shipped order. */
async function addOrders(staff, shopper, products) {
  const next = (start, count, promoCode) =>
    order(shopper, products.slice(start, start + count), promoCode);

  await deliver(staff, await next(5, 5, 'SPARKLE15'));
  await staff.post(`/staff/orders/${(await next(10, 1)).id}/cancel`);
  const shipped = await ship(staff, await next(11, 3));
  await staff.post(`/staff/orders/${(await next(14, 2)).id}/status`, { status: 'fulfilling' });
  await next(16, 4);

  // Cancelling leaves these in the cart, ready for a checkout.
  await fillCart(shopper, products.slice(0, 3));
  const unpaid = await checkOut(shopper, { address: addressOf(shopper) });
  await shopper.post(`/orders/${unpaid.order.id}/cancel`);
  return shipped;
}

async function addThreads(staff, shopper, shipped) {
  const thread = await shopper.post('/threads', {
    subject: 'order',
    orderId: shipped.id,
    text: 'Sample message. Will this order arrive before the weekend?',
  });
  await staff.post(`/staff/threads/${thread.id}/messages`, {
    text: 'Sample reply. It left today, and the tracking link is on your order.',
  });
  await shopper.post('/threads', {
    subject: 'product',
    text: 'Sample message. Which of your micas hold their color in cold process soap?',
  });
}
