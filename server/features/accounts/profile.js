/** @import { ProfileChanges, User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
import { hash } from '@node-rs/argon2';
import { isDuplicate } from '../../adapters/database/database.js';
import { brokenRule, enforce } from '../../refusals.js';
import {
  deletionRules,
  displayNameRule,
  emailChangeRules,
  emailCodeRules,
  foldEmail,
  passwordChangeRules,
} from '../../rules/account.js';
import { onlyFor } from '../../rules/fields.js';
import { timestamp, transact } from '../../shop.js';
import { queueWarning } from '../notices/mail.js';
import { redeemCode, sendCode, wrongCode } from './emailCodes.js';
import { checkPassword } from './passwords.js';
import { endOtherAccess, readAccount } from './sessions.js';
import { emailTaken } from './signIn.js';
import { keepOtherStaff } from './team.js';

const IF_NOT_YOU = "If that wasn't you, please contact us at once.";

/**
 * @param {Shop} shop
 * @param {User} user
 * @param {ProfileChanges} changes
 */
export async function changeProfile(shop, user, changes) {
  enforce(onlyFor({ displayName: displayNameRule }, changes), changes);
  const { displayName, promoOptIn, hearsOfOrders, hearsOfMessages } = changes;
  const columns = { displayName: displayName?.trim(), promoOptIn, hearsOfOrders, hearsOfMessages };
  const consent = promoOptIn !== undefined &&
    promoOptIn !== user.promoOptIn && { promoOptInAt: promoOptIn ? timestamp(shop) : null };
  if (Object.values(columns).some((value) => value !== undefined)) {
    await shop.db
      .updateTable('users')
      .set({ ...columns, ...consent })
      .where('id', '=', user.id)
      .execute();
  }
  return readAccount(shop, user.id);
}

/**
 * @param {Shop} shop
 * @param {{ user: User, token: string }} session The one session that stays.
 * @param {{ currentPassword: string, password: string }} form
 */
export async function changePassword(shop, { user, token }, form) {
  enforce(passwordChangeRules, form);
  const current = { email: user.email, password: form.currentPassword };
  const account = await checkPassword(shop, current, { field: 'currentPassword' });
  const passwordHash = await hash(form.password);
  await transact(shop, async (tx) => {
    await account.hold(tx);
    await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await endOtherAccess(tx, user.id, token);
    await queueWarning(tx, user, {
      subject: 'Your password was changed',
      text: `Your password was changed, and your other devices were signed out. ${IF_NOT_YOU}`,
    });
  });
  return {};
}

/**
 * Whether the new address is taken is told only to someone who can read its mail.
 * @param {Shop} shop
 * @param {User} user
 * @param {{ email: string, password: string }} form
 */
export async function sendEmailCode(shop, user, form) {
  enforce(emailCodeRules, form);
  const email = foldEmail(form.email);
  if (email === user.email) throw brokenRule('same_email', 'That is your email already.', 'email');
  await checkPassword(shop, { email: user.email, password: form.password });
  return sendCode(shop, { purpose: 'email', email, userId: user.id });
}

/**
 * @param {Shop} shop
 * @param {User} user
 * @param {{ email: string, code: string }} form
 */
export function changeEmail(shop, user, form) {
  enforce(emailChangeRules, form);
  const email = foldEmail(form.email);
  return redeemCode(shop, { purpose: 'email', email, code: form.code }, async (tx, userId) => {
    if (userId !== user.id) throw wrongCode();
    await tx.db
      .updateTable('users')
      .set({ email })
      .where('id', '=', userId)
      .execute()
      .catch((error) => Promise.reject(isDuplicate(error) ? emailTaken() : error));
    // A reset code that went to the old address must no longer open the account.
    await tx.db
      .deleteFrom('emailCodes')
      .where('userId', '=', userId)
      .where('purpose', '!=', 'staff')
      .execute();
    await queueWarning(tx, user, {
      subject: 'Your email was changed',
      text: `Your account now uses another email address. ${IF_NOT_YOU}`,
    });
    return readAccount(tx, userId);
  });
}

/**
 * Orders stay, for tax records. All else goes with the row, or through a feature's `forgetUser`.
 * @param {Shop} shop
 * @param {User} user
 * @param {{ password: string }} form
 */
export async function deleteAccount(shop, user, form) {
  enforce(deletionRules, form);
  const account = await checkPassword(shop, { email: user.email, password: form.password });
  return transact(shop, async (tx) => {
    await keepOtherStaff(tx, user.id);
    await account.hold(tx);
    const deleted = await readAccount(tx, user.id);
    for (const feature of tx.features) await feature.forgetUser?.(tx, user.id);
    await tx.db.deleteFrom('users').where('id', '=', user.id).execute();
    return deleted;
  });
}
