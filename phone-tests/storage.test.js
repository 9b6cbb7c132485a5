import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { runCommand } from '../server/testing/serverProcess.js';
import { addToCart, buy, ship } from '../server/testing/shopping.js';
import { network } from './doubles/network';
import { keychain, screenLock, setItemAsync } from './doubles/secureStore';
import { leaveAndReturn } from './doubles/system';
import {
  addToCartByHand,
  control,
  eventually,
  expectQty,
  openTab,
  see,
  signIn,
  tap,
} from './support/hands';
import { goOffline, goOnline, launch, settle, storedValues } from './support/phone';
import { quantitiesOf, shopper, staff, stock, store } from './support/store';

const MEGABYTE = 1_000_000;
const storedText = async () => JSON.stringify(await storedValues());

test('the session is in the keychain alone, and a locked phone still reads it', async () => {
  await launch({ path: '/account' });
  await signIn(shopper);
  await settle();
  const { token } = JSON.parse(keychain.get('session').value);
  expect(await storedText()).not.toContain(token);

  screenLock.isLocked = true;
  await launch({ path: '/account' });
  await tap(/Sign out/);
  await eventually(() => keychain.size, 0);
});

test("one account's orders are never shown to the next, and go at sign-out", async () => {
  const { number } = await buy(shopper, (await stock()).variantId);
  await launch({ path: '/account/orders', account: shopper });
  await see(`Order ${number}`);
  await eventually(storedText, expect.stringContaining(shopper.user.id));

  await goOffline();
  await launch({ path: '/account/orders', account: await store.signUp() });
  await see("Couldn't load, tap to retry");

  await launch({ path: '/account', account: shopper });
  await tap(/Sign out/);
  await eventually(storedText, expect.not.stringContaining(shopper.user.id));
  expect(await storedText()).not.toContain('1 Main St');
});

test('offline, an order is as new as the list last showed it', async () => {
  const order = await buy(shopper, (await stock()).variantId);
  const path = `/account/orders/${order.id}`;
  await launch({ path, account: shopper });
  await settle();
  const { tracking } = await ship(staff, order);
  await launch({ path: '/account/orders' });
  await see('Shipped');
  await settle();

  await goOffline();
  await launch({ path });
  await settle();
  await see(new RegExp(tracking));
});

describe("a guest's cart", () => {
  test('merges once, through a lost reply, a restart and an expired session', async () => {
    const { title, path, variantId } = await stock();
    await addToCart(shopper, variantId, 1);
    await launch({ path });
    await addToCartByHand(2);
    network.onReply = (call, bytes) => {
      if (call === 'PUT /api/cart') throw new Error('The network connection was lost.');
      return bytes;
    };
    await openTab('Account');
    await signIn(shopper);
    await eventually(() => quantitiesOf(shopper), [3]);

    await launch({ path: '/cart' });
    network.reset();
    await eventually(() => network.calls.includes('GET /api/cart'), true);
    await expectQty(title, 3);

    await store.clientFor(JSON.parse(keychain.get('session').value)).post('/auth/signout');
    await leaveAndReturn();
    await signIn(shopper);
    await settle();
    await expectQty(title, 3);
    expect(await quantitiesOf(shopper)).toEqual([3]);
  });

  test('is cut to the stock, and says so', async () => {
    const { title, path, variantId } = await stock({ stock: 4 });
    await addToCart(shopper, variantId, 3);
    await launch({ path });
    await addToCartByHand(3);
    await launch({ path: '/cart', account: shopper });
    await see(`We have only 4 of ${title} (2 oz).`);
    await expectQty(title, 4);
  });

  test('is cut to 50 lines, and names those left out', async () => {
    const variants = Array.from({ length: 49 }, (_, at) => ({
      label: `Shade ${at}`,
      priceCents: 100,
      stock: 1,
    }));
    for (const { id } of (await stock({ variants })).variants) await addToCart(shopper, id);
    for (const title of ['Ink A', 'Ink B', 'Ink C']) {
      await launch({ path: (await stock({ title })).path });
      await addToCartByHand();
      await eventually(storedText, expect.stringContaining(title));
    }
    await launch({ path: '/cart', account: shopper });
    await see(/Ink B[^]*Ink C/);
    expect(await quantitiesOf(shopper)).toHaveLength(50);
  });
});

// The fixture is what 1.0.0 left on a phone. Never edit it: a new format gets a file of its own.
test('what version 1 stored still opens, and its waiting cart edit is sent', async () => {
  const { variantId } = await stock({ title: 'Gold Ink' });
  await addToCart(shopper, variantId);
  const fixture = readFileSync(join(__dirname, 'fixtures/storage-1.json'), 'utf8')
    .replaceAll('<token>', shopper.token)
    .replaceAll('<userId>', shopper.user.id)
    .replaceAll('<variantId>', variantId);
  const { secureStore, asyncStorage } = JSON.parse(fixture);
  for (const [key, value] of Object.entries(secureStore)) await setItemAsync(key, value);
  await AsyncStorage.multiSet(Object.entries(asyncStorage));

  await goOffline();
  await launch({ path: '/account/orders' });
  await tap(/Order \S+/, 'link');
  await see('Teal Ink');
  await openTab('Home');
  await see('Gold Ink');
  await openTab('Cart');
  await expectQty('Gold Ink', 2);
  await goOnline();
  await eventually(() => quantitiesOf(shopper), [2]);
});

test('after 3,000 products, a restart offline has the cart and orders, and no value over 1 MB', async () => {
  const { number } = await buy(shopper, (await stock()).variantId);
  await addToCart(shopper, (await stock({ title: 'Gold Ink' })).variantId);
  await importProducts(3000);
  await launch({ path: '/account/orders', account: shopper });
  await see(`Order ${number}`);

  await launch({ path: '/products' });
  const grid = await eventually(() => gridOnScreen().props.data.length, 48).then(gridOnScreen);
  while (grid.props.data.length < 3000) {
    const loaded = grid.props.data.length;
    // The grid ignores its end while it is loading, so the shopper keeps pulling.
    await eventually(() => {
      if (grid.props.data.length === loaded) fireEvent(grid, 'endReached');
      return grid.props.data.length > loaded;
    }, true);
  }
  await settle();

  await goOffline();
  await launch({ path: '/account/orders' });
  await see(`Order ${number}`);
  await openTab('Cart');
  await expectQty('Gold Ink', 1);
  await openTab('Home');
  await control(/Glitter number/, 'link');
  const sizes = Object.values(await storedValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(MEGABYTE);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2 * MEGABYTE);
}, 600_000);

const gridOnScreen = () => screen.UNSAFE_getAllByProps({ numColumns: 2 })[0];

/** Their titles are long, so that together they are more than the cache may keep. */
async function importProducts(count) {
  const rows = Array.from(
    { length: count },
    (_, at) => `glitter-${at},Glitter number ${at} ${'sparkling '.repeat(17)},4.35,5,shopify`,
  );
  const header = 'Handle,Title,Variant Price,Variant Inventory Qty,Variant Inventory Tracker';
  const file = join(store.env.DATA_DIR, 'products.csv');
  writeFileSync(file, [header, ...rows].join('\n'));
  expect(await runCommand(['import', file], store.env)).toMatchObject({ code: 0 });
  await eventually(async () => (await store.guest.get('/products?query=sparkling')).total, count);
}
