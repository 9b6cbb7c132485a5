import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { imageStoreOf } from '../../adapters/imageStore.js';
import { postReview, signUpBuyer } from '../../testing/reviewing.js';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const PICTURE = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

async function setUp(t) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const product = await addProduct(staff);
  const author = await signUpBuyer(store, staff, product, 'Author');
  const review = await postReview(author, product);
  return {
    ...{ store, staff, product, author, review },
    list: (viewer = store.guest) => viewer.get(`/products/${product.id}/reviews`),
    hide: () => staff.post(`/staff/reviews/${review.id}/hide`, { reason: 'abusive' }),
    upload: (client) => client.post(`/products/${product.id}/review-photos`, PICTURE),
  };
}

test('hiding needs a listed reason, leaves the rating, is logged, and can be undone', async (t) => {
  const { store, staff, product, review, list, hide } = await setUp(t);
  for (const body of [{}, { reason: 'low rating' }, { reason: 'toString' }]) {
    assert.equal((await staff.call('POST', `/staff/reviews/${review.id}/hide`, body)).status, 422);
  }
  assert.equal((await hide()).hidden, true);
  await hide();
  assert.deepEqual((await list()).items, []);
  assert.equal((await store.guest.get(`/products/${product.id}`)).ratingCount, 0);
  assert.equal((await staff.get('/staff/reviews?queue=hidden')).items[0].hiddenReason, 'abusive');

  await staff.post(`/staff/reviews/${review.id}/show`);
  assert.equal((await list()).ratingAvg, 4);
  const log = store.shop.db.selectFrom('staffActions').where('action', '=', 'hide').orderBy('id');
  assert.deepEqual(await log.select(['staffId', 'text']).execute(), [
    {
      staffId: staff.user.id,
      text: 'Hid a 4-star review of Rose Gold Glitter: Abusive or obscene',
    },
    { staffId: staff.user.id, text: 'Unhid a 4-star review of Rose Gold Glitter' },
  ]);
});

test('neither editing nor posting again unhides a review', async (t) => {
  const { staff, product, author, review, list, hide } = await setUp(t);
  await hide();
  assert.equal((await author.patch(`/reviews/${review.id}`, { title: 'Sorry' })).hidden, true);
  await author.delete(`/reviews/${review.id}`);
  const second = await postReview(author, product);
  assert.equal(second.hiddenReason, 'abusive');
  assert.equal((await list(author)).total, 0);

  await staff.post(`/staff/reviews/${second.id}/show`);
  await author.delete(`/reviews/${second.id}`);
  assert.equal((await postReview(author, product)).hidden, false);
});

test('a review with obscene words is held for staff, whatever its rating', async (t) => {
  const { store, staff, product, author, review, list } = await setUp(t);
  const queue = async (name) => (await staff.get(`/staff/reviews?queue=${name}`)).total;
  const edit = (changes) => author.patch(`/reviews/${review.id}`, changes);
  assert.equal((await edit({ body: 'This glitter is sh1t.' })).hidden, true);
  assert.deepEqual(
    [(await list()).ratingCount, await queue('held'), await queue('hidden')],
    [0, 1, 0],
  );
  assert.equal((await staff.get('/staff/alerts')).items[0].link, '/staff/reviews?queue=held');
  assert.equal((await edit({ body: 'This glitter is dull.' })).hidden, false);
  assert.equal((await staff.get('/staff/alerts')).total, 0);

  const fan = await signUpBuyer(store, staff, product);
  const held = await postReview(fan, product, { rating: 5, title: 'Fucking gorgeous' });
  assert.deepEqual([held.hidden, held.hiddenReason, held.title], [true, null, 'Fucking gorgeous']);
  await staff.post(`/staff/reviews/${held.id}/show`);
  await fan.patch(`/reviews/${held.id}`, { rating: 4, title: held.title });
  assert.deepEqual([(await list()).ratingCount, await queue('held')], [2, 0]);
});

test('the words and numbers of the trade are not held', async (t) => {
  const { author, review } = await setUp(t);
  const body =
    'Assorted glass, Van Dyke brown 455 and titanium 717, with retarder, on pussy willow.';
  assert.equal((await author.patch(`/reviews/${review.id}`, { body })).hidden, false);
});

test('a report reaches staff, and hides the review from its reporter alone', async (t) => {
  const { store, staff, author, review, list } = await setUp(t);
  const reporter = await store.signUp();
  const path = `/reviews/${review.id}/report`;
  const reported = async () => (await staff.get('/staff/reviews?queue=reported')).items;
  assert.equal((await author.call('POST', path, { reason: 'fake' })).status, 422);
  await reporter.post(path, { reason: 'fake' });
  assert.deepEqual((await reported())[0].reports, [{ reason: 'fake', count: 1 }]);
  const seen = await list(reporter);
  assert.deepEqual([seen.items, seen.total, seen.ratingCount], [[], 0, 1]);
  assert.equal((await list()).total, 1);

  await staff.post(`/staff/reviews/${review.id}/show`);
  await reporter.post(path, { reason: 'abusive' });
  assert.deepEqual(await reported(), []);
});

test('the alert of reported reviews goes when the last is answered', async (t) => {
  const { store, staff, product, review, hide } = await setUp(t);
  const other = await postReview(await signUpBuyer(store, staff, product), product);
  const reporter = await store.signUp();
  for (const { id } of [review, other])
    await reporter.post(`/reviews/${id}/report`, { reason: 'fake' });
  await hide();
  assert.equal((await staff.get('/staff/alerts')).total, 1);
  await staff.post(`/staff/reviews/${other.id}/show`);
  assert.equal((await staff.get('/staff/alerts')).total, 0);
});

test('a blocked author is hidden from the blocker until unblocked', async (t) => {
  const { store, author, review, list } = await setUp(t);
  const blocker = await store.signUp();
  await blocker.post(`/reviews/${review.id}/block-author`);
  assert.deepEqual([(await list(blocker)).total, (await list()).total], [0, 1]);

  const [{ id, authorName }] = (await blocker.get('/blocked-authors')).items;
  assert.equal(authorName, 'Author');
  assert.equal((await author.call('DELETE', `/blocked-authors/${id}`)).status, 404);
  await blocker.delete(`/blocked-authors/${id}`);
  assert.equal((await list(blocker)).total, 1);
});

test('a photo is public only while its review is shown', async (t) => {
  const { store, staff, author, review, list, hide, upload } = await setUp(t);
  const photo = await upload(author);
  const path = `/review-photos/${photo.id}`;
  const statuses = (headers) =>
    Promise.all(
      [store.guest, author, staff].map(
        async (viewer) => (await viewer.call('GET', path, undefined, headers)).status,
      ),
    );
  assert.deepEqual(await statuses(), [404, 200, 200]);

  await author.patch(`/reviews/${review.id}`, { photoIds: [photo.id] });
  assert.deepEqual((await list()).items[0].photos, [photo]);
  const { bytes, headers } = await store.guest.call('GET', path);
  assert.equal((await sharp(bytes).metadata()).format, 'webp');

  await hide();
  assert.deepEqual(await statuses(), [404, 200, 200]);
  assert.deepEqual(await statuses({ 'if-none-match': headers.etag }), [404, 304, 304]);

  await author.delete(`/reviews/${review.id}`);
  await store.runJobs();
  assert.deepEqual(await statuses(), [404, 404, 404]);
  assert.deepEqual(await imageStoreOf(store.shop).list(), []);
});

test("only buyers upload, and a review cannot take another's photo", async (t) => {
  const { store, staff, product, author, list, upload } = await setUp(t);
  await assert.rejects(upload(await store.signUp()), /not_delivered/);
  const { id } = await upload(author);
  const other = await signUpBuyer(store, staff, product);
  await assert.rejects(postReview(other, product, { photoIds: [id] }), /unknown_photo/);
  assert.equal((await list()).total, 1);
});
