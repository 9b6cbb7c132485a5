/** Every page of the app with an address to see it at, for the screenshots and the page checks. */
import { addProduct, addToCart } from '../../server/testing/shopping.js';

const LONG_TITLE =
  'Limited Edition Color-Shifting Chameleon Flakes for Resin, Nail Art, Tumblers and Polymer Clay';

/** The pages that need no record, by who visits them. */
const PLAIN_PAGES = {
  guest: {
    home: '/',
    'all-products': '/products',
    search: '/search',
    'search-results': '/search?query=rose+gold',
    'search-no-matches': '/search?query=xylophone',
    color: '/color',
    'guest-wishlist': '/wishlist',
    'guest-cart': '/cart',
    'guest-account': '/account',
    'guest-contact': '/contact',
    'sign-in': '/sign-in',
    'sign-up': '/sign-in?mode=sign-up',
    policy: '/policies/returns',
    'not-found': '/no-such-page',
  },
  shopper: {
    wishlist: '/wishlist',
    cart: '/cart',
    checkout: '/checkout',
    account: '/account',
    orders: '/orders',
    addresses: '/addresses',
    'address-new': '/addresses/new',
    stash: '/stash',
    blocked: '/blocked',
    contact: '/contact',
    messages: '/messages',
    notices: '/notices',
    profile: '/profile',
    'delete-account': '/delete-account',
  },
  staff: {
    'staff-dashboard': '/staff',
    'staff-product-new': '/staff/products/new',
    'staff-promotion-new': '/staff/promotions/new',
    ...Object.fromEntries(
      `orders pick-list products stock collections promotions inbox reviews reports import
       settings tax synonyms team log jobs outbox`
        .split(/\s+/)
        .map((name) => [`staff-${name}`, `/staff/${name}`]),
    ),
  },
};

const stopsOf = (pagesByVisitor) =>
  Object.entries(pagesByVisitor).flatMap(([visitor, pages]) =>
    Object.entries(pages).map(([name, path]) => ({ name, visitor, path })),
  );

/** The stops that an empty store has too. */
export const PLAIN_STOPS = stopsOf(PLAIN_PAGES);

/** All the stops in a store from `fillStore`, to which it adds a product that strains a layout. */
export async function tourOf({ staff, shopper, products }) {
  const awkward = await addAwkwardProduct(staff, shopper);
  const firstOf = async (client, path) => (await client.get(path)).items[0];
  const orders = (await shopper.get('/orders')).items;
  const order = (status) => orders.find((each) => each.status === status);
  const [product] = products;
  const soldOut = products.find(({ variants }) => variants.every(({ stock }) => stock === 0));
  const answered = (await shopper.get('/threads')).items.at(-1);

  const pages = {
    guest: {
      collection: `/collections/${(await firstOf(shopper, '/collections')).slug}`,
      product: `/products/${product.handle}`,
      'product-sold-out': `/products/${soldOut.handle}`,
      'product-long-title': `/products/${awkward.handle}`,
      reviews: `/products/${product.id}/reviews`,
    },
    shopper: {
      'product-owned': `/products/${order('delivered').lines[0].productId}`,
      'write-review': `/products/${order('delivered').lines[0].productId}/review`,
      confirmation: `/orders/${order('paid').id}/confirmation`,
      'order-paid': `/orders/${order('paid').id}`,
      'order-shipped': `/orders/${order('shipped').id}`,
      'order-delivered': `/orders/${order('delivered').id}`,
      'order-refunded': `/orders/${order('refunded').id}`,
      address: `/addresses/${(await firstOf(shopper, '/addresses')).id}`,
      thread: `/messages/${answered.id}`,
    },
    staff: {
      'staff-order-paid': `/staff/orders/${order('paid').id}`,
      'staff-order-shipped': `/staff/orders/${order('shipped').id}`,
      'staff-product': `/staff/products/${product.id}`,
      'staff-product-long-title': `/staff/products/${awkward.id}`,
      'staff-stock-history': `/staff/stock/${product.variants[0].id}`,
      'staff-promotion': `/staff/promotions/${(await firstOf(staff, '/staff/promotions')).id}`,
      'staff-thread': `/staff/inbox/${answered.id}`,
    },
  };
  return [...PLAIN_STOPS, ...stopsOf(pages)];
}

/** A long title, long options and no photo, in the shopper's cart and wishlist. */
async function addAwkwardProduct(staff, shopper) {
  const sizes = [
    'Sample pot with a sifter lid (0.1 oz)',
    'Studio refill pouch, resealable (16 oz)',
  ];
  const product = await addProduct(staff, {
    title: LONG_TITLE,
    variants: sizes.map((label) => ({ label, priceCents: 124_950, stock: 3 })),
  });
  await addToCart(shopper, product.variants[0].id);
  await shopper.put(`/wishlist/${product.id}`);
  return product;
}

/** Waits until nothing is loading and the pictures in view have arrived. */
export async function settle(page) {
  await page.getByRole('tablist').first().waitFor();
  const skeletons = page.getByRole('progressbar', { name: 'Loading' }).filter({ visible: true });
  await skeletons.first().waitFor({ state: 'detached' });
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
    ),
  );
}
