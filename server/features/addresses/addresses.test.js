import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct, addToCart, ADDRESS, checkoutBody } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const book = async (shopper) =>
  (await shopper.get('/addresses')).items.map(({ line1, isDefault }) => [line1, isDefault]);

test('an address is cleaned, keeps its leading zero, and is saved once', async (t) => {
  const shopper = await (await openTestShop(t)).signUp();
  const typed = { ...ADDRESS, line1: ' 1  Elm St ', line2: ' ', state: 'maine', zip: '041011234' };
  const [saved, again] = await Promise.all([1, 2].map(() => shopper.post('/addresses', typed)));
  assert.deepEqual(
    [saved.line1, saved.line2, saved.state, saved.zip],
    ['1 Elm St', null, 'ME', '041011234'],
  );
  assert.deepEqual(again, saved);
});

test('there is always one default', async (t) => {
  const shopper = await (await openTestShop(t)).signUp();
  await shopper.post('/addresses', { ...ADDRESS, line1: 'A' });
  const second = await shopper.post('/addresses', { ...ADDRESS, line1: 'B' });
  assert.deepEqual(await book(shopper), [
    ['A', true],
    ['B', false],
  ]);
  await shopper.patch(`/addresses/${second.id}`, { line1: 'C', isDefault: true });
  assert.deepEqual(await book(shopper), [
    ['C', true],
    ['A', false],
  ]);
  await shopper.delete(`/addresses/${second.id}`);
  assert.deepEqual(await book(shopper), [['A', true]]);
});

test("another shopper's address is not found", async (t) => {
  const store = await openTestShop(t);
  const { id } = await (await store.signUp()).post('/addresses', ADDRESS);
  const other = await store.signUp();
  assert.equal((await other.call('PATCH', `/addresses/${id}`, { city: 'Bend' })).status, 404);
  assert.equal((await other.call('DELETE', `/addresses/${id}`)).status, 404);
  assert.deepEqual(await book(other), []);
});

test('faults name their fields, and territories and military addresses are settings', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const faults = async (changes) =>
    Object.keys(
      (await staff.call('POST', '/addresses', { ...ADDRESS, ...changes })).body.error?.fields ?? {},
    );
  assert.deepEqual(await faults({ name: ' ', state: 'ON', zip: '9720' }), ['name', 'state', 'zip']);
  assert.deepEqual(await faults({ state: 'PR' }), ['state']);
  await staff.patch('/staff/settings', { shipsToTerritories: true });
  assert.deepEqual(await faults({ state: 'PR' }), []);
  assert.deepEqual(await faults({ state: 'AE' }), ['state']);
});

test('a ground-only product goes to DC but not to Hawaii', async (t) => {
  const store = await openTestShop(t);
  const shopper = await store.signUpStaff();
  const ink = await addProduct(shopper, { title: 'Alcohol Ink', groundOnly: true });
  await addToCart(shopper, ink.variants[0].id);
  const checkOutTo = async (state) =>
    shopper.call(
      'POST',
      '/checkout',
      await checkoutBody(shopper, { address: { ...ADDRESS, state } }),
    );
  const refusal = await checkOutTo('HI');
  assert.equal(refusal.status, 422);
  assert.match(refusal.body.error.message, /^Alcohol Ink ships by ground only/);
  assert.equal((await checkOutTo('DC')).status, 200);
});
