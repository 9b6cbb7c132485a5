import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatCents, parseDollars } from './money.js';

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const anyCents = fc.oneof(fc.integer({ min: 0, max: 200_000 }), fc.nat({ max: 2 ** 31 - 1 }));

test('amounts are written as American English writes them, and read back the same', () => {
  const property = fc.property(anyCents, (cents) => {
    assert.equal(formatCents(cents), dollars.format(cents / 100));
    assert.equal(formatCents(-cents - 1), dollars.format((-cents - 1) / 100));
    assert.equal(parseDollars(formatCents(cents)), cents);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
