/** A throwaway store with sample data. It takes only PORT from the environment. */
import { SingleBar } from 'cli-progress';
import closeWithGrace from 'close-with-grace';
import { CARDS } from '../server/testing/shopping.js';
import { startServer } from '../server/testing/serverProcess.js';
import { emptyStore } from '../server/testing/testShop.js';
import { fillStore, SIGN_INS } from './fillStore.js';

const { env, remove } = await emptyStore({ postgres: false });
const store = await startServer({ ...env, PORT: process.env.PORT || '3000' }).catch(
  async (error) => {
    console.error(error.message);
    await remove();
    process.exit(1);
  },
);
closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await store.stop();
  await remove();
});

const bar = new SingleBar({
  format: 'Drawing the pictures, on this first run only {bar} {value}/{total}',
  noTTYOutput: true,
  notTTYSchedule: 5000,
  stopOnComplete: true,
});
const { products } = await fillStore(store, {
  onPictureDrawn: (drawn, total) => (drawn === 1 ? bar.start(total, 1) : bar.update(drawn)),
});

console.log(`The demo store is open at ${store.url}, with ${products.length} sample products.

  Shopper   ${SIGN_INS.shopper.email}   password: ${SIGN_INS.shopper.password}
  Staff     ${SIGN_INS.staff.email}     password: ${SIGN_INS.staff.password}
  Card      ${CARDS.good.replace(/\d{4}(?!$)/g, '$& ')}   no money moves

Press Ctrl+C to stop it. Everything in it is then deleted.`);
