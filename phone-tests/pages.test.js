import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { postReview, REVIEW, signUpBuyer } from '../server/testing/reviewing.js';
import { ADDRESS, addToCart, buy } from '../server/testing/shopping.js';
import { see } from './support/hands';
import { launch, settle } from './support/phone';
import { JPEG } from './support/pictures';
import { addPromotion, staff, stock, store } from './support/store';

const TITLE = /Lagoon Mica/;
const QUESTION = /Is it safe for soap\?/;
const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** Each page: what its address needs, and words that show only once its data has come. */
const PAGES = {
  Home: [TITLE],
  AllProducts: [TITLE],
  Collection: [TITLE, 'collection'],
  CollectionProduct: ['Fine as dust.', 'product'],
  ShopByColor: [/teal/i],
  Product: ['Fine as dust.', 'product'],
  Reviews: [REVIEW.body, 'product'],
  WriteReview: ['Save review', 'product'],
  Checkout: [/Continue to payment/],
  OrderConfirmation: ['Thank you!', 'order'],
  Orders: ['Paid'],
  Order: [TITLE, 'order'],
  Addresses: [/1 Main St/],
  Address: ['Save address', 'address'],
  Stash: [TITLE],
  BlockedAuthors: ['Grumpy'],
  Contact: ['Send message'],
  Threads: [QUESTION],
  Thread: [QUESTION, 'thread'],
  Notices: [/order/i],
  SignIn: [/Forgot/],
  Profile: [/@example\.com/],
  DeleteAccount: ['Delete my account'],
  Policy: [/return/i, 'policy'],
  NotFound: ['Not found'],
  Search: [TITLE],
  Wishlist: [TITLE],
  Cart: [TITLE],
  Account: [/@example\.com/],
  Dashboard: [/\$\d/],
  OrderBoard: [/Test Shopper/],
  StaffOrder: [TITLE, 'order'],
  PickList: [TITLE],
  ProductList: [TITLE],
  ProductEditor: ['Save product', 'product'],
  ReceiveStock: ['This delivery'],
  StockHistory: [TITLE, 'variant'],
  Collections: ['Micas'],
  Promotions: [/SPRING/],
  PromotionEditor: [/Send notification/, 'promotion'],
  Inbox: [QUESTION],
  StaffThread: [QUESTION, 'thread'],
  Moderation: ['Did not care for it.'],
  Reports: [/\$\d/],
  Import: ['Choose a file'],
  Settings: [/Eastern|Central|Pacific|America\//],
  Tax: [/Alabama/],
  Synonyms: [/shimmer/],
  Team: [/@example\.com/],
  StaffLog: [TITLE],
  FailedJobs: ['No failed jobs'],
  Outbox: [/@example\.com/],
};

let buyer;
let records;

beforeAll(async () => {
  const { url } = await staff.post('/staff/images', JPEG);
  const collection = await staff.post('/staff/collections', { title: 'Micas', imageUrl: url });
  const product = await stock({
    title: 'Lagoon Mica',
    description: 'Fine as dust.',
    imageUrls: [url],
    collectionIds: [collection.id],
    variants: [
      { label: 'Teal', colorHex: '#008080', priceCents: 400, compareAtCents: 600, stock: 9 },
      { label: 'Gold', colorHex: '#d4af37', priceCents: 900, stock: 0 },
    ],
  });
  buyer = await signUpBuyer(store, staff, product);
  await postReview(buyer, product);
  const critic = await signUpBuyer(store, staff, product, 'Grumpy');
  const review = await postReview(critic, product, { rating: 1, body: 'Did not care for it.' });
  await buyer.post(`/reviews/${review.id}/report`, { reason: 'fake' });
  await buyer.post(`/reviews/${review.id}/block-author`);
  await staff.post('/staff/synonyms', { terms: 'shimmer, sparkle' });
  await staff.patch(`/staff/variants/${product.variantId}`, { priceCents: 450 });
  const order = await buy(buyer, product.variantId);
  await addToCart(buyer, product.variantId);
  await buyer.put(`/wishlist/${product.id}`);
  const thread = await buyer.post('/threads', { subject: 'product', text: 'Is it safe for soap?' });
  records = {
    collection,
    product: { ...product, slug: collection.slug },
    variant: product.variants[0],
    order,
    thread,
    address: await buyer.post('/addresses', ADDRESS),
    promotion: await addPromotion('SPRING'),
    policy: { name: 'returns' },
  };
});

/** Each page under the first tab that holds it. */
function addresses() {
  const { SCREENS } = require('../screens/screens');
  const entries = SCREENS.flatMap(({ path, pages }) =>
    Object.entries(pages).map(([name, page]) => [
      name,
      { ...page, path: `/${[path, page.path].filter(Boolean).join('/')}` },
    ]),
  );
  return Object.fromEntries(entries.reverse());
}

async function open(name) {
  const [words, record] = PAGES[name];
  const { path, access } = addresses()[name];
  await launch({
    path: path.replace(/:(\w+)/g, (_, param) => records[record][param]),
    account: name !== 'SignIn' && (access === 'staff' ? staff : buyer),
  });
  await settle();
  await see(words);
  expect(screen.queryAllByText(/Couldn't load|went wrong|Staff only/)).toHaveLength(0);
}

test('no page is left out of these tests', () => {
  expect(Object.keys(PAGES).sort()).toEqual(Object.keys(addresses()).sort());
});

test.each(Object.keys(PAGES))('%s shows its data', open);

test.each(['Home', 'Product', 'Checkout', 'Dashboard', 'OrderBoard', 'ProductList', 'Reports'])(
  '%s shows its data on a tablet',
  (name) => {
    Dimensions.set({ window: TABLET, screen: TABLET });
    return open(name);
  },
);
