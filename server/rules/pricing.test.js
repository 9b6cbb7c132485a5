import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineShares, sum, totalsOf } from './pricing.js';

const percent = (value, minSubtotalCents = 0) => ({
  code: 'X',
  kind: 'percent',
  value,
  minSubtotalCents,
});
const fixed = (value) => ({ ...percent(value), kind: 'fixed' });
const taxOf = (rateMilli, taxesShipping = false) => ({ rateMilli, taxesShipping });

for (const [name, given, expected] of [
  ['free shipping is judged before the discount', [8000, percent(10)], [800, 0, 0, 7200]],
  ['a cent under $75 pays shipping', [7499], [0, 695, 0, 8194]],
  ['$75 ships free', [7500], [0, 0, 0, 7500]],
  ['a fixed code stops at the subtotal', [1200, fixed(2000)], [1200, 695, 0, 695]],
  ['a percent is floored once, on the subtotal', [37 * 333, percent(10)], [1232, 0, 0, 11089]],
  ['a code applies at its minimum', [2500, percent(10, 2500)], [250, 695, 0, 2945]],
  ['a code gives nothing under its minimum', [2499, percent(10, 2500)], [0, 695, 0, 3194]],
  ['an empty cart has no shipping', [0], [0, 0, 0, 0]],
  ['30 cents are waived', [8000, fixed(7970), taxOf(7000)], [8000, 0, 0, 0]],
  ['50 cents are charged', [8000, fixed(7950)], [7950, 0, 0, 50]],
  ['half a cent of tax rounds up', [1000, null, taxOf(6250)], [0, 695, 63, 1758]],
  [
    'tax follows the discount, with shipping',
    [5000, percent(10), taxOf(6875, true)],
    [500, 695, 357, 5552],
  ],
]) {
  test(name, () => {
    const { discountCents, shippingCents, taxCents, totalCents } = totalsOf(...given);
    assert.deepEqual([discountCents, shippingCents, taxCents, totalCents], expected);
  });
}

test('totals add up, can be charged, and are shared among lines to the cent', () => {
  const amounts = fc.array(fc.oneof(fc.nat(300), fc.nat(99_999_999)), { maxLength: 50 });
  const offers = fc.oneof(fc.constant(null), fc.nat(100).map(percent), fc.nat(20_000).map(fixed));
  const taxes = fc.record({ rateMilli: fc.nat(25_000), taxesShipping: fc.boolean() });
  const property = fc.property(amounts, offers, taxes, (lines, offer, tax) => {
    const totals = totalsOf(sum(lines), offer, tax);
    const { subtotalCents, discountCents, shippingCents, taxCents, totalCents } = totals;
    assert.equal(totalCents, subtotalCents - discountCents + shippingCents + taxCents);
    assert.ok(totalCents === 0 || totalCents >= 50);

    const shares = lineShares(lines, totals, tax);
    assert.equal(sum(shares.map((share) => share.discountCents)), discountCents);
    assert.ok(
      shares.every((share, at) => share.discountCents >= 0 && share.discountCents <= lines[at]),
    );
    const onShipping = taxCents - sum(shares.map((share) => share.taxCents));
    const exact = tax.taxesShipping ? (shippingCents * tax.rateMilli) / 100_000 : 0;
    assert.ok(onShipping >= 0 && Math.abs(onShipping - exact) < 1.5);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
