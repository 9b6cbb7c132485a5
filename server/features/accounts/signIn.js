/** @import { Shop } from '../../shop.js' */
import { hash } from '@node-rs/argon2';
import { newId } from '../../adapters/database/database.js';
import { brokenRule, enforce } from '../../refusals.js';
import { emailRule, foldEmail, resetRules, signInRules, signUpRules } from '../../rules/account.js';
import { timestamp, transact } from '../../shop.js';
import { redeemCode, sendCode } from './emailCodes.js';
import { checkPassword } from './passwords.js';
import { endOtherAccess, startSession } from './sessions.js';

export const emailTaken = () =>
  brokenRule('email_taken', 'That email already has an account.', 'email');

/**
 * @param {Shop} shop
 * @param {{ email: string, password: string, displayName: string }} form
 */
export async function signUp(shop, form) {
  enforce(signUpRules, form);
  const passwordHash = await hash(form.password);
  return transact(shop, async (tx) => {
    const { id } = await tx.db
      .insertInto('users')
      .values({
        id: newId(),
        email: foldEmail(form.email),
        displayName: form.displayName.trim(),
        passwordHash,
        createdAt: timestamp(tx),
      })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(emailTaken);
    return startSession(tx, id);
  });
}

/**
 * @param {Shop} shop
 * @param {{ email: string, password: string }} form
 * @param {string} network
 */
export async function signIn(shop, form, network) {
  enforce(signInRules, form);
  const account = await checkPassword(
    shop,
    { email: foldEmail(form.email), password: form.password, network },
    { message: "That email and password don't match." },
  );
  return transact(shop, async (tx) => {
    await account.hold(tx);
    return startSession(tx, account.id);
  });
}

/**
 * @param {Shop} shop
 * @param {{ email: string }} form
 */
export async function sendResetCode(shop, form) {
  enforce({ email: emailRule }, form);
  const email = foldEmail(form.email);
  const owner = shop.db.selectFrom('users').select('id').where('email', '=', email);
  const userId = (await owner.executeTakeFirst())?.id ?? null;
  return sendCode(shop, { purpose: 'reset', email, userId });
}

/**
 * @param {Shop} shop
 * @param {{ email: string, code: string, password: string }} form
 */
export async function resetPassword(shop, form) {
  enforce(resetRules, form);
  const email = foldEmail(form.email);
  const passwordHash = await hash(form.password);
  return redeemCode(shop, { purpose: 'reset', email, code: form.code }, async (tx, userId) => {
    await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endOtherAccess(tx, userId);
    return startSession(tx, userId);
  });
}
