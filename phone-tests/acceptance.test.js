import { screen } from '@testing-library/react-native';
import { postReview, signUpBuyer } from '../server/testing/reviewing.js';
import { ADDRESS, addToCart, buy, CARDS, deliver } from '../server/testing/shopping.js';
import {
  addToCartByHand,
  control,
  eventually,
  expectAmount,
  expectQty,
  fill,
  gone,
  openTab,
  pullToRefresh,
  see,
  signIn,
  tap,
} from './support/hands';
import { textOf } from './support/nativeFaults';
import { goOffline, goOnline, launch, settle, takeNewPhone } from './support/phone';
import {
  addPromotion,
  quantitiesOf,
  shopper,
  staff,
  statusesOf,
  stock,
  store,
} from './support/store';

async function openCartWith(fields, qty = 1) {
  const product = await stock(fields);
  await addToCart(shopper, product.variantId, qty);
  await launch({ path: '/cart', account: shopper });
  await expectQty(product.title, qty);
}

async function openPaymentSheet() {
  await shopper.post('/addresses', ADDRESS);
  await openCartWith();
  await tap('Checkout');
  await tap(/^Continue to payment/);
}

test('Acceptance 1: Empty store', async () => {
  await launch();
  expect(await see('No products yet')).toBeOnTheScreen();
});

test('Acceptance 2: Staff product', async () => {
  await stock({ title: 'Copper Mica', priceCents: 900 });
  await stock({ title: 'Pearl Mica', priceCents: 300 });
  await launch({ path: '/staff/products/new', account: staff });
  await fill({ Title: 'Lagoon Mica' });
  await tap('Add variant');
  await fill({ Name: '50 g', Price: '14', Stock: '6' }, 'Variant 1');
  await fill({ Name: '10 g', Price: '4.35', Stock: '6' }, 'Variant 2');
  await tap('Save product');
  await control('View in store');

  await takeNewPhone();
  await launch({ path: '/search' });
  const titles = () => screen.queryAllByText(/^\w+ Mica$/).map(textOf);
  await fill({ 'Search products': 'Lagoon Mica' });
  await eventually(titles, ['Lagoon Mica']);
  await see('From $4.35');

  await launch({ path: '/products' });
  await tap(/^Sort/);
  await tap(/low to high/, 'radio');
  await eventually(titlesInGrid, ['Pearl Mica', 'Lagoon Mica', 'Copper Mica']);
});

/** The grid reuses its cells, so their order in the tree is not their order on the screen. */
function titlesInGrid() {
  const cellOf = (node) => (node.props.index === undefined ? cellOf(node.parent) : node);
  return screen
    .queryAllByText(/^\w+ Mica$/)
    .sort((a, b) => cellOf(a).props.index - cellOf(b).props.index)
    .map(textOf);
}

test('Acceptance 3: Guest cart merge', async () => {
  const { title, path, variantId } = await stock();
  await addToCart(shopper, variantId, 1);
  await launch({ path });
  await addToCartByHand(2);
  await openTab('Account');
  await signIn(shopper);
  await openTab('Cart');
  await expectQty(title, 3);
  await eventually(() => quantitiesOf(shopper), [3]);
});

test('Acceptance 4: Stock cap', async () => {
  const { title, path } = await stock({ stock: 4 });
  await launch({ path });
  for (let taps = 0; taps < 3; taps += 1) await tap('Increase quantity');
  expect(await control('Increase quantity')).toBeDisabled();
  await tap('Add to cart');
  await openTab('Cart');
  await expectQty(title, 4);
  expect(await control(`Increase quantity of ${title}`)).toBeDisabled();
});

test('Acceptance 5: Promo code', async () => {
  await addPromotion('TEN');
  await openCartWith({ priceCents: 5000 });
  await fill({ 'Promo code': 'ten' });
  await tap('Apply');
  await expectAmount('Subtotal', '$50.00');
  await expectAmount('Discount', '−$5.00');
  await expectAmount('Shipping', '$6.95');
});

test('Acceptance 6: Free shipping', async () => {
  await openCartWith({ priceCents: 4000 }, 2);
  await expectAmount('Subtotal', '$80.00');
  await expectAmount('Shipping', 'Free');
});

test('Acceptance 7: Declined payment', async () => {
  await openPaymentSheet();
  await fill({ 'Card number': CARDS.declined });
  await tap(/^Pay \$/);
  await see('Your card was declined.');
  await tap('Close');
  await control(/^Continue to payment/, 'button', { disabled: false });
  await see('Your card was declined.');
  expect(await statusesOf(shopper)).toEqual(['pending_payment']);
});

test('Acceptance 8: Successful payment', async () => {
  await openPaymentSheet();
  await tap(/^Pay \$/);
  await see('Thank you!');
  await openTab('Account');
  await tap(/Orders/, 'link');
  await see('Paid');

  const [{ id }] = (await shopper.get('/orders')).items;
  await takeNewPhone();
  await launch({ path: `/staff/orders/${id}`, account: staff });
  await tap('Start packing');
  await tap('Mark shipped');
  await see('Enter a tracking number to mark it shipped.');
  expect(await statusesOf(shopper)).toEqual(['fulfilling']);
  await fill({ 'Tracking number': '1Z5R89390357567127' });
  await tap('Mark shipped');
  await eventually(() => statusesOf(shopper), ['shipped']);
});

test('Acceptance 9: Review gating', async () => {
  const product = await stock();
  await postReview(await signUpBuyer(store, staff, product), product, { rating: 5 });
  const order = await buy(shopper, product.variantId);
  await launch({ path: product.path, account: shopper });
  await see('5.0 · 1 review');
  await settle();
  expect(screen.queryByRole('button', { name: /Write review/ })).toBeNull();

  await deliver(staff, order);
  await launch({ path: product.path });
  await tap('Write review');
  await tap('4 stars', 'radio');
  await fill({ 'Your review': 'Lovely in a tumbler.' });
  await tap('I accept the terms', 'checkbox');
  await tap('Post review');
  await see('4.5 · 2 reviews');
});

test('Acceptance 10: Wishlist sync', async () => {
  const { id, title, path } = await stock({ title: 'Holo Flakes' });
  await launch({ path, account: shopper });
  await tap(`Save ${title} to wishlist`);
  await eventually(() => shopper.get('/wishlist-ids'), { productIds: [id] });

  await takeNewPhone();
  await launch({ path: '/wishlist' });
  await tap('Sign in');
  await signIn(shopper);
  await see(title);
  await shopper.put(`/wishlist/${(await stock({ title: 'Moon Mold' })).id}`);
  await pullToRefresh();
  await see('Moon Mold');
});

test('Acceptance 11: Offline', async () => {
  const { number } = await buy(shopper, (await stock({ title: 'Teal Ink' })).variantId);
  await openCartWith({ title: 'Gold Ink' });
  await openTab('Account');
  await tap(/Orders/, 'link');
  await see(`Order ${number}`);

  await goOffline();
  await launch({ path: '/account/orders' });
  await see('Offline');
  await tap(new RegExp(`Order ${number}`), 'link');
  await see('Teal Ink');
  await expectAmount('Total', '$16.95');

  await openTab('Cart');
  expect(await control('Checkout')).toBeDisabled();
  await tap('Increase quantity of Gold Ink');
  await expectQty('Gold Ink', 2);
  expect(await quantitiesOf(shopper)).toEqual([1]);
  await goOnline();
  await eventually(() => quantitiesOf(shopper), [2]);
  await gone('Offline');
  expect(await control('Checkout')).toBeEnabled();
});

test('Acceptance 12: Contact thread', async () => {
  await launch({ path: '/account/contact', account: shopper });
  await fill({ Message: 'Is the teal mica safe for soap?' });
  await tap('Send message');
  await see('Open');

  await takeNewPhone();
  await launch({ path: '/staff/inbox', account: staff });
  await tap(/Is the teal mica/, 'link');
  await fill({ 'Your reply': 'Yes, it is skin-safe.' });
  await tap('Send reply');
  await see('Answered');

  await takeNewPhone();
  await launch({ path: '/account/messages', account: shopper });
  await tap(/New reply/, 'link');
  await see('Answered');
  await see('Yes, it is skin-safe.');
});
