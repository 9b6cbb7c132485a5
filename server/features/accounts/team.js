/** @import { Team, User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
import { hash } from '@node-rs/argon2';
import { brokenRule, enforce, notFound } from '../../refusals.js';
import { emailRule, foldEmail, joinStaffRules } from '../../rules/account.js';
import { timestamp, transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { forgetStaffNotices } from '../notices/notices.js';
import { redeemCode, sendCode } from './emailCodes.js';
import { grantStaff } from './makeStaff.js';
import { startSession } from './sessions.js';

/** @type {(tx: Shop, staff: Pick<User, 'id' | 'displayName'>, text: string) => Promise<void>} */
const logAccess = (tx, staff, text) =>
  logStaffAction(tx, staff, { action: 'access', text, link: '/staff/team' });

const members = (/** @type {Shop} */ { db }) =>
  db.selectFrom('users').select(['id', 'email', 'displayName']).where('isStaff', '=', true);

/**
 * @param {Shop} shop
 * @returns {Promise<Team>}
 */
export async function readTeam(shop) {
  const invitations = shop.db
    .selectFrom('emailCodes')
    .select(['id', 'email', 'expiresAt'])
    .where('purpose', '=', 'staff')
    .where('expiresAt', '>', timestamp(shop))
    .orderBy('email');
  return {
    members: await members(shop).orderBy('displayName').execute(),
    invitations: await invitations.execute(),
  };
}

/**
 * @param {Shop} shop
 * @param {User} staff
 * @param {{ email: string }} form
 */
export async function invite(shop, staff, form) {
  enforce({ email: emailRule }, form);
  const email = foldEmail(form.email);
  if (await members(shop).where('email', '=', email).executeTakeFirst()) {
    throw brokenRule('already_staff', 'That account is already on the staff.', 'email');
  }
  await sendCode(shop, { purpose: 'staff', email, userId: staff.id }, (tx) =>
    logAccess(tx, staff, `Invited ${email} to the staff`),
  );
  return readTeam(shop);
}

/**
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} id
 */
export const withdrawInvitation = (shop, staff, id) =>
  transact(shop, async (tx) => {
    const { email } = await tx.db
      .deleteFrom('emailCodes')
      .where('id', '=', id)
      .where('purpose', '=', 'staff')
      .returning('email')
      .executeTakeFirstOrThrow(() => notFound('invitation'));
    await logAccess(tx, staff, `Withdrew the invitation of ${email}`);
    return readTeam(tx);
  });

/**
 * @param {Shop} shop
 * @param {{ email: string, code: string, password: string, displayName: string }} form
 */
export async function joinStaff(shop, form) {
  enforce(joinStaffRules, form);
  const email = foldEmail(form.email);
  const holder = { passwordHash: await hash(form.password), displayName: form.displayName.trim() };
  return redeemCode(shop, { purpose: 'staff', email, code: form.code }, async (tx) => {
    const user = await grantStaff(tx, email, holder);
    await logAccess(tx, user, `Joined the staff as ${email}`);
    return startSession(tx, user.id);
  });
}

/**
 * The account stays, as a shopper's. Its open invitations and its news of the store go.
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} userId
 */
export const revokeStaff = (shop, staff, userId) =>
  transact(shop, async (tx) => {
    const member = await keepOtherStaff(tx, userId);
    if (!member) throw notFound('staff account');
    await tx.db.updateTable('users').set({ isStaff: false }).where('id', '=', userId).execute();
    await tx.db
      .deleteFrom('emailCodes')
      .where('userId', '=', userId)
      .where('purpose', '=', 'staff')
      .execute();
    await forgetStaffNotices(tx, userId);
    await logAccess(tx, staff, `Removed ${member.email} from the staff`);
    return {};
  });

/**
 * Refuses to let the last staff account go. Locks them all, so two cannot remove each other.
 * @param {Shop} tx
 * @param {string} userId
 * @returns The account, if it is on the staff.
 */
export async function keepOtherStaff(tx, userId) {
  // This lock, unlike `forUpdate()`, lets an order's notice to staff go ahead.
  const staff = await members(tx).orderBy('id').forNoKeyUpdate().execute();
  const member = staff.find(({ id }) => id === userId);
  if (member && staff.length === 1) {
    throw brokenRule('last_staff', "This is the store's only staff account. Add another first.");
  }
  return member;
}
