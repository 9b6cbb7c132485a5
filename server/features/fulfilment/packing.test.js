import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPackingShop } from '../../testing/packingDay.js';
import { ship } from '../../testing/shopping.js';

const USPS = '9400111206206406260787';
const matchFile = (staff, text) =>
  staff.call('POST', '/staff/packing/tracking-file', Buffer.from(text));

test('the pick list sums what is still to be sent, in SKU order', async (t) => {
  const { staff, ink, order, mark, refund } = await openPackingShop(t);
  await order({ qty: 2 });
  await order({ product: ink });
  const partly = await order({ qty: 5 });
  await refund(partly, { lines: [{ variantId: partly.lines[0].variantId, qty: 1 }] });
  await staff.post(`/staff/orders/${partly.id}/status`, { status: 'fulfilling' });
  await ship(staff, await order());
  await mark(await order(), { voided: true });
  await mark(await order(), { paymentStatus: 'refund_failed' });

  const summary = async (query) =>
    (await staff.get(`/staff/packing/pick-list${query}`)).items.map(
      ({ sku, qty, orders, groundOnly }) => [sku, qty, orders, groundOnly],
    );
  assert.deepEqual(await summary(''), [
    ['GL-9', 1, 1, true],
    ['GL-10', 6, 2, false],
  ]);
  assert.deepEqual(await summary('?tab=fulfilling'), [['GL-10', 4, 1, false]]);
});

test("slips mark ground-only goods, and keep a shopper's text as text", async (t) => {
  const { staff, ink, order, mark } = await openPackingShop(t);
  const plain = await order({ name: '<b>Ann</b> & "Co"' });
  const flammable = await order({ product: ink });
  const held = await order();
  await mark(held, { paymentStatus: 'disputed' });

  const orderIds = [plain.id, flammable.id, held.id];
  const { text, orders, leftOut } = await staff.post('/staff/packing/slips', { orderIds });
  assert.deepEqual([orders, leftOut], [2, 1]);
  const [, first, second] = text.split('<section>');
  assert.match(first, /&lt;b&gt;Ann&lt;\/b&gt; &amp; &quot;Co&quot;/);
  assert.doesNotMatch(first, /ground/i);
  assert.match(second, /Do not ship by air.*Teal Alcohol Ink <b class="ground">GROUND ONLY/s);
  const none = await staff.call('POST', '/staff/packing/slips', { orderIds: [held.id] });
  assert.equal(none.status, 422);
});

test('the address file runs no formula, and comes back with tracking filled in', async (t) => {
  const { staff, order } = await openPackingShop(t);
  const paid = await order({ name: '=1+1', line1: '1 Main St, Rear', state: 'MA', zip: '02134' });
  const { text } = await staff.post('/staff/packing/addresses', { orderIds: [paid.id] });
  assert.equal(
    text.split('\r\n')[1],
    `${paid.number},'=1+1,"1 Main St, Rear",,Portland,MA,02134,US,1,No,`,
  );

  const { body } = await matchFile(staff, text.trimEnd() + USPS);
  assert.deepEqual(body.ready, [
    { id: paid.id, number: paid.number, name: '=1+1', tracking: USPS },
  ]);
  assert.equal((await staff.get(`/staff/orders/${paid.id}`)).status, 'paid');
});

test('a tracking file is read as label services and spreadsheets write it', async (t) => {
  const { staff, order } = await openPackingShop(t);
  const { number } = await order();
  const files = [
    `Order #,Carrier,Tracking #\n#${number},USPS,"=""${USPS}"""`,
    `\ufeffShipments\r\n\r\nTRACKING_CODE;Reference\r\n'${USPS};${number},00\r\n;\r\n`,
    `Order ID\tOrder Number\tTracking Number\n77\t${Number(number).toLocaleString('en-US')}\t${USPS}`,
    `order,tracking\n${number},${USPS}\n${number},${USPS}`,
  ];
  for (const file of files) {
    const { body } = await matchFile(staff, file);
    assert.deepEqual(body.refused, [], file);
    assert.deepEqual(
      body.ready.map((row) => [row.number, row.tracking]),
      [[number, USPS]],
      file,
    );
  }
  for (const file of ['', 'Name,City\nAnn,Salem', 'Order,Tracking,Tracking\n1,2,3']) {
    assert.equal((await matchFile(staff, file)).status, 422, file);
  }
});

test('a tracking file is refused row by row, with the cause', async (t) => {
  const { staff, order, mark } = await openPackingShop(t);
  const [good, twice, sent, held] = [await order(), await order(), await order(), await order()];
  const { tracking } = await ship(staff, sent);
  await mark(held, { paymentStatus: 'disputed' });
  const faults = [
    [`${good.number},9.4E+21`, /spreadsheet has turned .* into 9\.4E\+21/],
    [`${good.number},"9,40011E+21"`, /spreadsheet/],
    [`${good.number},9400111206206400000000`, /spreadsheet/],
    [`${good.number},"986,578,788,855"`, /spreadsheet/],
    [`${good.number},`, /no tracking number/],
    [`${good.number},N/A`, /not a tracking number/],
    [`,${USPS}`, /order number is blank/],
    [`999999,${USPS}`, /was not found/],
    [`${twice.number},${USPS}`, /different tracking numbers/],
    [`${twice.number},986578788855`, /different tracking numbers/],
    [`${held.number},${USPS}`, /on hold/],
  ];
  const rows = [
    ...faults.map(([row]) => row),
    `${good.number},${USPS}`,
    `${sent.number},${tracking}`,
  ];

  const { body } = await matchFile(staff, ['Order,Tracking', ...rows].join('\n'));
  assert.equal(body.refused.length, faults.length);
  for (const [position, [, cause]] of faults.entries()) {
    assert.equal(body.refused[position].row, position + 2);
    assert.match(body.refused[position].message, cause);
  }
  assert.deepEqual([body.ready.map(({ id }) => id), body.alreadyShipped], [[good.id], 1]);
  const changed = await matchFile(staff, `Order,Tracking\n${sent.number},${USPS}`);
  assert.match(changed.body.refused[0].message, /already shipped/);
});
