import assert from 'node:assert/strict';
import test from 'node:test';
import { assertRefused, openSellingShop, pay } from '../../testing/selling.js';

const CHARGE = { amount: 1000, currency: 'usd' };
const secretOf = (intent) => ({ clientSecret: intent.client_secret });

test('the stand-in rejects what Stripe documents that it rejects', async (t) => {
  const s = await openSellingShop(t);
  const { paymentIntents, refunds } = s.stripe();
  const rejects = (call, code) => assert.rejects(call, { type: 'StripeInvalidRequestError', code });
  await rejects(paymentIntents.create({ ...CHARGE, amount: 49 }), 'amount_too_small');
  await rejects(paymentIntents.create({ ...CHARGE, amount: 100_000_000 }), 'amount_too_large');
  await rejects(paymentIntents.create({ amount: 1000 }), 'parameter_missing');
  await rejects(
    paymentIntents.create({ ...CHARGE, payment_method_types: ['card'] }),
    'parameter_unknown',
  );
  await rejects(paymentIntents.create({ ...CHARGE, customer: 'cus_none' }), 'resource_missing');
  await rejects(paymentIntents.retrieve('pi_none'), 'resource_missing');

  const cancelled = await paymentIntents.create(CHARGE);
  await assert.rejects(refunds.create({ payment_intent: cancelled.id }), /successful charge/);
  await paymentIntents.cancel(cancelled.id);
  await rejects(paymentIntents.cancel(cancelled.id), 'payment_intent_unexpected_state');

  const paid = await paymentIntents.create(CHARGE);
  await pay(s.shopper, secretOf(paid));
  await rejects(paymentIntents.cancel(paid.id), 'payment_intent_unexpected_state');
  await assert.rejects(refunds.create({ payment_intent: paid.id, amount: 1001 }), /greater than/);
  await refunds.create({ payment_intent: paid.id });
  await rejects(refunds.create({ payment_intent: paid.id }), 'charge_already_refunded');
});

test('an idempotency key replays its first reply, even a 500, across a restart and for a day', async (t) => {
  const s = await openSellingShop(t);
  const create = (idempotencyKey, params = CHARGE) =>
    s.stripe().paymentIntents.create(params, { idempotencyKey });
  const first = await create('a');
  await pay(s.shopper, secretOf(first));
  s.setFaults({ api: 'failing' });
  await assert.rejects(create('b'), { statusCode: 500 });

  await s.restart();
  assert.deepEqual(await create('a'), first);
  await assert.rejects(create('a', { ...CHARGE, amount: 60 }), { type: 'StripeIdempotencyError' });
  await assert.rejects(create('b'), { statusCode: 500 });
  await s.wait(86_401);
  assert.notEqual((await create('a')).id, first.id);
});

test('a slow stand-in does the work, but the client times out', async (t) => {
  const s = await openSellingShop(t);
  await s.staff.patch('/sandbox/faults', { delayMs: 1000 });
  const call = s.stripe().paymentIntents.create(CHARGE, { timeout: 10 });
  await assert.rejects(call, { type: 'StripeConnectionError', message: /timeout/ });
  assert.equal((await s.rows('sandboxIntents').execute()).length, 1);
});

test('paying needs the secret and a test card, and happens once', async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  assertRefused(
    await pay(s.shopper, { clientSecret: `${checkout.order.paymentRef}_secret_x` }),
    404,
    'not_found',
  );
  assertRefused(
    await pay(s.shopper, checkout, { card: '4000 0000 0000 0069' }),
    402,
    'expired_card',
  );
  assertRefused(await pay(s.shopper, checkout, { card: '1234567812345670' }), 402, 'card_declined');
  assert.equal((await s.rows('sandboxIntents').executeTakeFirst()).card, 'unknown');
  const twice = await Promise.all([pay(s.shopper, checkout), pay(s.shopper, checkout)]);
  assert.deepEqual(twice.map(({ status }) => status).sort(), [200, 409]);
});
