import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { isTaxConfirmed } from './taxTable.js';

async function open(t) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const [{ id }] = (await addProduct(staff, { priceCents: 5000 })).variants;
  const quote = (state) =>
    store.guest.call('POST', '/quote', { lines: [{ variantId: id, qty: 1 }], state });
  const taxesIn = (...states) =>
    Promise.all(states.map(async (state) => (await quote(state)).body.totals.taxCents));
  return { store, staff, quote, taxesIn };
}

test('before staff confirm, every state has its preset', async (t) => {
  const { store, staff, taxesIn } = await open(t);
  assert.deepEqual(await taxesIn('CA', 'mn', 'DC', 'OR', undefined), [363, 392, 399, 0, 0]);
  assert.equal(await isTaxConfirmed(store.shop), false);
  const { states, credit } = await staff.get('/staff/tax');
  assert.match(states.find(({ state }) => state === 'DC').note, /Check this rate/);
  assert.match(credit, /TaxLocus/);
});

test('once confirmed, only the chosen states collect, at the rates that staff set', async (t) => {
  const { store, staff, taxesIn } = await open(t);
  const collect = (state, rateMilli) =>
    staff.put('/staff/tax', {
      states: [{ state, rateMilli, taxesShipping: false, collects: true }],
    });
  await collect('TX', 8250);
  await collect('NY', 8000);
  assert.deepEqual(await taxesIn('TX', 'NY', 'CA'), [413, 400, 0]);
  assert.equal(await isTaxConfirmed(store.shop), true);
});

test('an unknown state is refused, not taxed at 0', async (t) => {
  const { quote } = await open(t);
  assert.equal((await quote('ZZ')).status, 422);
});
