import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planRebuy, roomInCart } from './buyAgain.js';
import { axesOf, itemName, openingVariant } from './variantChoice.js';

const variant = (id, stock, colorHex = null) => ({
  ...{ id, stock, colorHex, label: id, options: id.split(' ') },
  productId: 'mica',
  priceCents: 500,
});
const MICA = {
  id: 'mica',
  maxPerShopper: null,
  optionNames: ['Color', 'Size'],
  variants: [
    variant('Teal S', 0),
    variant('Teal L', 2),
    variant('Gold S', 9),
    variant('Pink L', 9),
  ],
};
const leadsTo = ({ values }) => values.map((value) => value.variant.id);

test('a product opens on the variant asked for, else the first in stock', () => {
  assert.equal(openingVariant(MICA, 'Teal S').id, 'Teal S');
  assert.equal(openingVariant(MICA, 'gone').id, 'Teal L');
});

test('a choice keeps the other options where that combination exists', () => {
  const [color, size] = axesOf(MICA, MICA.variants[2]);
  assert.deepEqual(leadsTo(color), ['Teal S', 'Gold S', 'Pink L']);
  assert.deepEqual(leadsTo(size), ['Gold S', 'Teal L']);
  assert.deepEqual([color.isColor, size.isColor], [true, false]);
});

test('variants without options make one axis, of swatches when their colors differ', () => {
  const variants = [variant('Deep teal', 1, '#008080'), variant('Gold', 1, '#ffd700')];
  const [axis, ...others] = axesOf({ optionNames: [], variants }, variants[0]);
  assert.deepEqual([axis.chosen, axis.isColor, others], ['Deep teal', true, []]);
  assert.equal(itemName({ title: 'Mold', label: 'Default Title' }), 'Mold');
});

test("the cart's room counts what it holds, and a limit that variants share", () => {
  const gold = MICA.variants[2];
  const line = { productId: 'mica', variantId: 'Gold S', isOnSale: true, allowance: null, qty: 4 };
  assert.equal(roomInCart(MICA, gold, [line]), 5);
  assert.equal(roomInCart(MICA, { ...gold, stock: 500 }, []), 99);
  const sibling = { ...line, variantId: 'Pink L', allowance: 5 };
  assert.equal(roomInCart({ ...MICA, maxPerShopper: 6 }, gold, [sibling]), 1);
});

test('buying again says what is gone, short or repriced', () => {
  const plan = (variantId, qty, unitPriceCents, product = MICA) => {
    const planned = planRebuy({ variantId, qty, unitPriceCents }, product, []);
    return [planned.qty, ...planned.changes];
  };
  assert.deepEqual(plan('Gold S', 3, 500), [3]);
  assert.deepEqual(plan('Teal L', 3, 450), [2, 'Only 2 of 3 available', 'Now $5.00, was $4.50']);
  assert.deepEqual(plan('Teal S', 1, 500), [0, 'Sold out']);
  assert.deepEqual(plan('Gold L', 1, 500), [0, 'No longer available']);
  assert.deepEqual(plan('Gold S', 1, 500, null), [0, 'No longer available']);
});
