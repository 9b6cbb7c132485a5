/** @import { Shop } from '../../shop.js' */
import { hash, verify } from '@node-rs/argon2';
import { newId } from '../../adapters/database/database.js';
import { brokenRule, enforce } from '../../refusals.js';
import { foldEmail, signInRules, signUpRules } from '../../rules/account.js';
import { timestamp } from '../../shop.js';
import { startSession, USER_COLUMNS } from './sessions.js';

/**
 * @param {Shop} shop
 * @param {{ email: string, password: string, displayName: string }} form
 */
export async function signUp(shop, form) {
  enforce(signUpRules, form);
  const user = await shop.db
    .insertInto('users')
    .values({
      id: newId(),
      email: foldEmail(form.email),
      displayName: form.displayName.trim(),
      passwordHash: await hash(form.password),
      createdAt: timestamp(shop),
    })
    .onConflict((clash) => clash.doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
  if (!user) throw brokenRule('email_taken', 'That email already has an account.', 'email');
  return { token: await startSession(shop, user.id), user };
}

/**
 * @param {Shop} shop
 * @param {{ email: string, password: string }} form
 */
export async function signIn(shop, form) {
  enforce(signInRules, form);
  const user = await shop.db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('email', '=', foldEmail(form.email))
    .executeTakeFirst();
  if (!user || !(await verify(user.passwordHash, form.password))) {
    throw brokenRule('wrong_password', "That email and password don't match.", 'password');
  }
  return { token: await startSession(shop, user.id), user };
}
