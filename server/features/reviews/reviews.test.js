import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transact } from '../../shop.js';
import { PASSWORD } from '../../testing/apiClient.js';
import { postReview, REVIEW, signUpBuyer } from '../../testing/reviewing.js';
import { addProduct, buy, deliver, ship } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { reviews } from './feature.js';

async function setUp(t) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const product = await addProduct(staff);
  return {
    ...{ store, staff, product },
    newBuyer: (name) => signUpBuyer(store, staff, product, name),
    attempt: (client, changes) =>
      client.call('POST', '/reviews', { productId: product.id, ...REVIEW, ...changes }),
    list: (query = '') => store.guest.get(`/products/${product.id}/reviews${query}`),
    async rating() {
      const { ratingAvg, ratingCount } = await store.guest.get(`/products/${product.id}`);
      return [ratingAvg, ratingCount];
    },
  };
}

test('only a delivered order of that product earns a review, and never for staff', async (t) => {
  const { store, staff, product, attempt } = await setUp(t);
  const shopper = await store.signUp();
  const canReview = async () => (await shopper.get(`/products/${product.id}/own-review`)).canReview;
  await deliver(
    staff,
    await buy(shopper, (await addProduct(staff, { title: 'Ink' })).variants[0].id),
  );
  const order = await ship(staff, await buy(shopper, product.variants[0].id));
  assert.equal(await canReview(), false);
  assert.equal((await attempt(shopper)).body.error.code, 'not_delivered');

  await shopper.post(`/orders/${order.id}/arrived`);
  assert.equal(await canReview(), true);
  assert.equal((await attempt(shopper)).status, 200);

  await deliver(staff, await buy(staff, product.variants[0].id));
  assert.equal((await attempt(staff)).body.error.code, 'staff_review');
});

test('the rating follows posting, editing and deleting', async (t) => {
  const { store, product, newBuyer, list, rating } = await setUp(t);
  const [first, second] = [await newBuyer(), await newBuyer()];
  const review = await postReview(first, product, { rating: 5 });
  const newest = await postReview(second, product, { rating: 2 });
  assert.deepEqual(await rating(), [3.5, 2]);
  assert.deepEqual(
    (await list()).items.map(({ id }) => id),
    [newest.id, review.id],
  );

  const edited = await first.patch(`/reviews/${review.id}`, { rating: 3 });
  assert.deepEqual([edited.rating, edited.body], [3, REVIEW.body]);
  assert.deepEqual((await list()).histogram, [0, 1, 1, 0, 0]);
  const { items, total } = await list('?rating=3');
  assert.deepEqual([items[0].id, total], [review.id, 1]);
  assert.equal((await store.guest.get('/products')).items[0].ratingAvg, 2.5);

  for (const method of ['PATCH', 'DELETE']) {
    assert.equal((await second.call(method, `/reviews/${review.id}`, {})).status, 404);
  }
  await first.delete(`/reviews/${review.id}`);
  await second.delete(`/reviews/${newest.id}`);
  assert.deepEqual(await rating(), [0, 0]);
});

test('posts that arrive together give one review each, and an exact rating', async (t) => {
  const { newBuyer, attempt, rating } = await setUp(t);
  const buyers = [await newBuyer(), await newBuyer(), await newBuyer()];
  const replies = await Promise.all(
    [...buyers, ...buyers].map((buyer) => attempt(buyer, { rating: buyers.indexOf(buyer) + 1 })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 409, 409, 409]);
  assert.deepEqual(await rating(), [2, 3]);
});

test('lengths count code points after trimming', async (t) => {
  const { newBuyer, attempt } = await setUp(t);
  const buyer = await newBuyer();
  for (const changes of [
    { rating: 0 },
    { rating: 6 },
    { rating: 4.5 },
    { title: 'x'.repeat(81) },
    { body: '  too short   ' },
    { body: '✨🎨'.repeat(4) },
    { body: 'x'.repeat(2001) },
  ]) {
    const { status, body } = await attempt(buyer, changes);
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, Object.keys(changes)]);
  }
  const longest = await attempt(buyer, { title: '🎨'.repeat(80), body: ` ${'🎨'.repeat(2000)} ` });
  assert.equal(longest.body.body, '🎨'.repeat(2000));
});

test('an author whose name is an email address is not shown by it', async (t) => {
  const { product, newBuyer, list } = await setUp(t);
  await postReview(await newBuyer('maker@example.com'), product);
  const page = await list();
  assert.equal(page.items[0].authorName, 'A crafter');
  assert.doesNotMatch(JSON.stringify(page), /@/);
});

test("an unpublished product's reviews are not served", async (t) => {
  const { store, staff, product } = await setUp(t);
  assert.equal((await store.guest.get(`/products/${product.handle}/reviews`)).total, 0);
  await staff.patch(`/staff/products/${product.id}`, { status: 'draft' });
  assert.equal((await store.guest.call('GET', `/products/${product.id}/reviews`)).status, 404);
});

test('a deleted account takes its review out of the rating', async (t) => {
  const { product, newBuyer, rating } = await setUp(t);
  const leaver = await newBuyer();
  await postReview(leaver, product, { rating: 1 });
  await postReview(await newBuyer(), product, { rating: 5 });
  await leaver.delete('/me', { password: PASSWORD });
  assert.deepEqual(await rating(), [5, 1]);
});

test('going live drops the reviews that only a test order earned', async (t) => {
  const { store, product, newBuyer, rating } = await setUp(t);
  const [tester, customer] = [await newBuyer(), await newBuyer()];
  await postReview(tester, product, { rating: 1 });
  await postReview(customer, product, { rating: 5 });
  await store.shop.db
    .updateTable('orders')
    .set({ isTest: false })
    .where('userId', '=', customer.user.id)
    .execute();
  await transact(store.shop, reviews.goLive);
  assert.deepEqual(await rating(), [5, 1]);
});
