import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { paymentStatusOf, refundForLines, taxInRefund } from './refunds.js';

const parts = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 6 });
const SEEDED = { seed: 1 };

test("however a line's units are split, their refunds add up to what it cost", () => {
  const property = fc.property(
    parts,
    fc.nat(999),
    fc.nat(999),
    (split, discountCents, taxCents) => {
      const qty = split.reduce((a, b) => a + b);
      const line = {
        variantId: 'a',
        qty,
        unitPriceCents: 1001,
        discountCents,
        taxCents,
        refundedQty: 0,
      };
      const given = { amountCents: 0, taxCents: 0 };
      for (const units of split) {
        const refund = refundForLines({ lines: [line] }, [{ variantId: 'a', qty: units }]);
        given.amountCents += refund.amountCents;
        given.taxCents += refund.taxCents;
        line.refundedQty += units;
      }
      assert.deepEqual(given, { amountCents: qty * 1001 - discountCents + taxCents, taxCents });
    },
  );
  fc.assert(property, SEEDED);
});

test('however an amount is split, its refunds return exactly its tax', () => {
  const property = fc.property(parts, fc.nat(100), (split, percent) => {
    const amountCents = split.reduce((a, b) => a + b);
    const left = { amountCents, taxCents: Math.floor((amountCents * percent) / 100) };
    for (const cents of split) {
      const tax = taxInRefund(left, cents);
      assert.ok(tax >= 0 && tax <= cents);
      left.amountCents -= cents;
      left.taxCents -= tax;
    }
    assert.equal(left.taxCents, 0);
  });
  fc.assert(property, SEEDED);
});

test('a failed refund stands until later ones make it good', () => {
  const order = { status: 'paid', totalCents: 1000, disputeStatus: null };
  const after = (...refunds) =>
    paymentStatusOf(
      order,
      refunds.map(([status, amountCents]) => ({ status, amountCents })),
    );
  assert.equal(after(['requested', 1000]), 'paid');
  assert.equal(after(['succeeded', 300], ['failed', 300]), 'refund_failed');
  assert.equal(after(['failed', 300], ['succeeded', 200]), 'refund_failed');
  assert.equal(after(['failed', 300], ['pending', 300]), 'partly_refunded');
});
