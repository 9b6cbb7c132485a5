import { ADDRESS, addProduct, buy } from './shopping.js';
import { openTestShop } from './testShop.js';

/** A store with glitter and a ground-only ink on sale, and a way to order either. */
export async function openPackingShop(t) {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  const glitter = await addProduct(staff, {
    variants: [{ label: '2 oz', sku: 'GL-10', priceCents: 1000, stock: 500 }],
  });
  const ink = await addProduct(staff, {
    title: 'Teal Alcohol Ink',
    groundOnly: true,
    variants: [{ label: '15 ml', sku: 'GL-9', priceCents: 333, stock: 500 }],
  });
  const order = ({ product = glitter, by = shopper, qty, promoCode, ...address } = {}) =>
    buy(by, product.variants[0].id, { qty, promoCode, address: { ...ADDRESS, ...address } });

  /** Sets what only Stripe, or going live, would otherwise. */
  const mark = ({ id }, changes) =>
    store.shop.db.updateTable('orders').set(changes).where('id', '=', id).execute();

  const refund = ({ id }, request) =>
    staff.post(`/staff/orders/${id}/refunds`, { uuid: crypto.randomUUID(), ...request });

  return { store, staff, shopper, glitter, ink, order, mark, refund };
}
