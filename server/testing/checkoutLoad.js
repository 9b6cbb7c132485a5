/**
 * Shoppers who keep buying from servers that keep dying. Like the app, they send a request again,
 * under the same uuid, until it is answered; and they remember every answer.
 */
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { sumOf } from '../rules/refunds.js';
import { ADDRESS, addProduct, CARDS } from './shopping.js';

const SHOPPERS = 12;
const STOCK = 1_000_000;
const PATIENCE_MS = 60_000;
const RETRY_MS = 30;

/** @param servers Read afresh for each request, so that a restarted one can take its place. */
export async function startLoad(servers) {
  const staff = await servers[0].signUpStaff();
  const variants = [333, 1299, 7510].map((priceCents) => ({
    label: `${priceCents}`,
    priceCents,
    stock: STOCK,
  }));
  const product = await addProduct(staff, { variants });
  const tally = { cartEdits: 0, orders: 0, payments: 0, refunds: 0, requestsCutOff: 0 };
  const expected = [];
  const signals = new EventEmitter();
  let isStopping = false;

  async function insist(session, method, path, body, statuses = [200]) {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline;) {
      const client = servers[randomInt(servers.length)].clientFor(session);
      const reply = await client.call(method, path, body).catch(({ code }) => {
        if (code !== 'ECONNREFUSED') tally.requestsCutOff++;
      });
      if (reply && reply.status !== 503) {
        assert.ok(
          statuses.includes(reply.status),
          `${method} ${path}: ${reply.status} ${reply.bytes}`,
        );
        return reply.body;
      }
      await setTimeout(RETRY_MS);
    }
    throw new Error(`${method} ${path} was never answered.`);
  }

  async function placeOrder(shopper) {
    const line = { variantId: product.variants[randomInt(3)].id, qty: randomInt(1, 4) };
    const edit = { uuid: randomUUID(), edits: [{ op: 'add', ...line }] };
    const { totals } = await insist(shopper, 'PUT', '/cart', edit);
    tally.cartEdits++;
    const request = { uuid: randomUUID(), address: ADDRESS, expectedTotalCents: totals.totalCents };
    const checkout = await insist(shopper, 'POST', '/checkout', request);
    tally.orders++;
    const ordered = checkout.order.lines.map(({ variantId, qty }) => ({ variantId, qty }));
    assert.deepEqual(ordered, [line], 'a cart edit was lost, or applied twice');
    return { ...checkout, line };
  }

  async function shopOnce(shopper) {
    const { order, clientSecret, line } = await placeOrder(shopper);
    const payment = { clientSecret, card: CARDS.good, webhook: randomInt(4) > 0 };
    // A 409 is the answer to a payment that went through, but whose reply was cut off.
    await insist(shopper, 'POST', '/sandbox/pay', payment, [200, 409]);
    tally.payments++;
    await insist(shopper, 'POST', `/orders/${order.id}/payment-check`, {});

    const outcome = { shopper, order, line, status: 'paid', refundedCents: 0 };
    const afterwards = randomInt(6);
    if (afterwards === 0) {
      await insist(shopper, 'POST', `/orders/${order.id}/cancel`, {});
      Object.assign(outcome, { status: 'refunded', refundedCents: order.totalCents });
    } else if (afterwards === 1) {
      await insist(staff, 'POST', `/staff/orders/${order.id}/refunds`, {
        uuid: randomUUID(),
        amountCents: 100,
      });
      outcome.refundedCents = 100;
    }
    if (outcome.refundedCents > 0) tally.refunds++;
    expected.push(outcome);
    signals.emit('bought');
  }

  async function verify() {
    for (const { shopper, order, status, refundedCents } of expected) {
      const now = await insist(shopper, 'GET', `/orders/${order.id}`);
      assert.deepEqual(
        [now.number, now.status, now.refundedCents],
        [order.number, status, refundedCents],
      );
    }
    assert.deepEqual(await insist(staff, 'GET', '/sandbox/ledger'), {
      chargedCents: sumOf(expected, ({ order }) => order.totalCents),
      refundedCents: sumOf(expected, ({ refundedCents }) => refundedCents),
    });
    const left = await insist(staff, 'GET', `/products/${product.id}`);
    const kept = expected.filter(({ status }) => status === 'paid');
    for (const { id, stock } of left.variants) {
      assert.equal(
        stock,
        STOCK - sumOf(kept, ({ line }) => (line.variantId === id ? line.qty : 0)),
      );
    }
  }

  const shoppers = await Promise.all(Array.from({ length: SHOPPERS }, () => servers[0].signUp()));
  const shopping = Promise.all(
    shoppers.map(async (shopper) => {
      while (!isStopping) await shopOnce(shopper);
    }),
  );
  // The failure itself comes out of `progress` or `stopAndVerify`.
  shopping.catch(() => (isStopping = true));

  return {
    /** Resolves at the next purchase. */
    progress: () => Promise.race([shopping, once(signals, 'bought')]),

    async stopAndVerify() {
      isStopping = true;
      await shopping;
      await verify();
      return tally;
    },
  };
}
