import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { sumOf } from '../../rules/refunds.js';
import { CODE_USES, moments, openWorld, perform } from '../../testing/storeModel.js';
import { brokenInvariants } from './invariants.js';

const { MODEL_RUNS = 8, MODEL_SEED = 1 } = process.env;

/** Written apart from the store's own rules, so that a mistake there shows. */
const LATER_STATUSES = {
  pending_payment: ['paid', 'fulfilling', 'shipped', 'delivered', 'cancelled', 'refunded'],
  paid: ['fulfilling', 'shipped', 'delivered', 'refunded'],
  fulfilling: ['shipped', 'delivered', 'refunded'],
  shipped: ['delivered'],
};

async function assertAfterMoment(world, statuses) {
  assert.deepEqual(await brokenInvariants(world.store.shop), []);
  const orders = await world.rows('orders').execute();
  for (const { id, status } of orders) {
    const was = statuses.get(id) ?? status;
    assert.ok(was === status || LATER_STATUSES[was]?.includes(status), `${was} became ${status}`);
    statuses.set(id, status);
  }
  const uses = orders.filter(
    ({ promoCode, status }) => promoCode === 'FEW' && status !== 'cancelled',
  );
  assert.ok(uses.length <= CODE_USES, 'a code was used too often');
}

/** Stripe recovers and time passes. Only for news that was lost for good do staff ask again. */
async function comeToRest(world) {
  world.setFaults({ api: 'up', events: 'prompt', delayMs: 0 });
  for (let hour = 0; hour < 4; hour++) await world.wait(3601);
  for (const id of world.hasLostEvents ? world.changedAtStripe : []) {
    await world.staff.post(`/staff/orders/${id}/payment-check`);
  }
}

async function assertAtRest(world) {
  await world.assertSound();
  const orders = await world.rows('orders').execute();
  const paid = orders.filter(({ paidAt }) => paidAt);
  assert.deepEqual(await world.ledger(), {
    chargedCents: sumOf(paid, (order) => order.totalCents),
    refundedCents: sumOf(paid, (order) => order.refundedCents),
  });
  for (const { id, status, paymentStatus, totalCents, refundedCents } of orders) {
    assert.notEqual(status, 'pending_payment');
    assert.equal(paymentStatus !== 'unpaid', world.charged.has(id) || totalCents === 0);
    const isOwed = world.charged.has(id) && ['cancelled', 'refunded'].includes(status);
    const isWithStaff = ['refund_failed', 'disputed'].includes(paymentStatus);
    if (isOwed && !isWithStaff) assert.equal(refundedCents, totalCents, 'charged for nothing');
  }
  assert.deepEqual(await world.rows('refunds').where('status', '=', 'requested').execute(), []);

  const late = await world.rows('refunds').where('kind', '=', 'late').execute();
  for (const { orderId } of late) {
    assert.equal(orders.find(({ id }) => id === orderId).status, 'cancelled', 'refunded unasked');
  }
  const sent = await world.rows('sandboxRefunds').execute();
  const requests = sent.map(({ id, metadata }) => metadata.refundId ?? id);
  assert.equal(new Set(requests).size, sent.length, 'one request was refunded twice');

  const sold = paid.filter(({ status }) => status !== 'cancelled').map(({ id }) => id);
  const receipts = await world.rows('notices').where('kind', '=', 'receipt').execute();
  assert.equal(receipts.length, sold.length);
  const lines = (await world.rows('orderLines').execute()).filter(({ orderId }) =>
    sold.includes(orderId),
  );
  for (const [id, received] of world.received) {
    const gone = sumOf(lines, (line) => (line.variantId === id ? line.qty - line.restockedQty : 0));
    assert.deepEqual(await world.stock(id), { stock: received - gone, held: 0 });
  }
}

test('money and stock stay right however shoppers, staff, time and faults interleave', async (t) => {
  const seen = { actions: 0 };
  const property = fc.asyncProperty(moments, async (run) => {
    const cleanUps = [];
    try {
      const world = await openWorld({ after: (cleanUp) => cleanUps.push(cleanUp) });
      const statuses = new Map();
      for (const moment of run) {
        for (const reply of await Promise.all(moment.map((action) => perform(world, action)))) {
          const isFault = reply?.status >= 500 && reply.body.error.code !== 'payments_unavailable';
          assert.ok(!isFault, JSON.stringify(reply?.body));
        }
        await assertAfterMoment(world, statuses);
        seen.actions += moment.length;
      }
      await comeToRest(world);
      await assertAfterMoment(world, statuses);
      await assertAtRest(world);
      for (const { status, paymentStatus } of await world.rows('orders').execute()) {
        seen[`${status}, ${paymentStatus}`] = (seen[`${status}, ${paymentStatus}`] ?? 0) + 1;
      }
    } finally {
      for (const cleanUp of cleanUps) await cleanUp();
    }
  });
  // Races make shrinking slow and unsure, so the failing run is reported as it was.
  await fc.assert(property, {
    numRuns: Number(MODEL_RUNS),
    seed: Number(MODEL_SEED),
    endOnFailure: true,
    unbiased: true,
  });
  t.diagnostic(JSON.stringify(seen));
});
