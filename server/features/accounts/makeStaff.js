/** @import { Shop } from '../../shop.js' */
import { hash } from '@node-rs/argon2';
import { newId } from '../../adapters/database/database.js';
import { enforce } from '../../refusals.js';
import { emailRule, foldEmail, newPasswordRule } from '../../rules/account.js';
import { timestamp, transact } from '../../shop.js';
import { endOtherAccess } from './sessions.js';

/**
 * For the command line, whose user owns the server and so needs no code.
 * @param {Shop} shop
 * @param {{ email: string, password: string }} form
 */
export async function makeStaff(shop, form) {
  enforce({ email: emailRule, password: newPasswordRule }, form);
  const passwordHash = await hash(form.password);
  return transact(shop, (tx) => grantStaff(tx, foldEmail(form.email), { passwordHash }));
}

/**
 * Anyone can sign up with any address, so promoting an account also takes it from whoever had it.
 * @param {Shop} tx
 * @param {string} email
 * @param {{ passwordHash: string, displayName?: string }} holder
 */
export async function grantStaff(tx, email, holder) {
  const access = { ...holder, isStaff: true };
  const user = await tx.db
    .insertInto('users')
    .values({ id: newId(), email, displayName: 'Store staff', createdAt: timestamp(tx), ...access })
    .onConflict((clash) => clash.column('email').doUpdateSet(access))
    .returning(['id', 'email', 'displayName'])
    .executeTakeFirstOrThrow();
  await endOtherAccess(tx, user.id);
  return user;
}
