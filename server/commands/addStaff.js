import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { makeStaff } from '../features/accounts/makeStaff.js';
import { withShop } from './withShop.js';

/** @param {string} email */
export async function addStaff(email) {
  const password = process.stdin.isTTY
    ? await askPassword({ message: 'New password:' })
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  const user = await withShop((shop) => makeStaff(shop, { email, password }));
  console.log(`${user.email} is staff. Sign in from the Account tab, and the Staff tab appears.`);
}
