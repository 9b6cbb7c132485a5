import { hash } from '@node-rs/argon2';
import { newId } from '../../adapters/database/database.js';
import { enforce } from '../../refusals.js';
import { emailRule, foldEmail, newPasswordRule } from '../../rules/account.js';
import { timestamp, transact } from '../../shop.js';

/**
 * Anyone can sign up with any address, so promoting an account also takes it from whoever had it.
 * @param {import('../../shop.js').Shop} shop
 * @param {{ email: string, password: string }} form
 */
export async function makeStaff(shop, form) {
  enforce({ email: emailRule, password: newPasswordRule }, form);
  const access = { passwordHash: await hash(form.password), isStaff: true };
  return transact(shop, async ({ db }) => {
    const user = await db
      .insertInto('users')
      .values({
        ...access,
        id: newId(),
        email: foldEmail(form.email),
        displayName: 'Store staff',
        createdAt: timestamp(shop),
      })
      .onConflict((clash) => clash.column('email').doUpdateSet(access))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow();
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
    return user;
  });
}
