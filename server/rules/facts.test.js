import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cutWording, pricePerOunce, resinNeeded } from './facts.js';

test('price per ounce converts grams and milliliters, and needs a net amount', () => {
  assert.equal(pricePerOunce(900, { netAmount: 2, netUnit: 'oz' }), '$4.50 per oz');
  assert.equal(pricePerOunce(500, { netAmount: 10, netUnit: 'g' }), '$14.17 per oz');
  assert.equal(pricePerOunce(400, { netAmount: 15, netUnit: 'ml' }), '$7.89 per fl oz');
  assert.equal(pricePerOunce(400, { netAmount: 15 }), null);
});

test('a cut is worded in inches and millimeters', () => {
  assert.equal(cutWording('1/64'), '1/64" (0.4 mm)');
});

test('resin for some pours has a tenth to spare, rounded up', () => {
  assert.deepEqual(resinNeeded(50, 2), { ml: 110, fluidOunces: 3.8 });
  assert.deepEqual(resinNeeded(12.5, 3), { ml: 42, fluidOunces: 1.5 });
});
