import { Type } from '@sinclair/typebox';
import { bearerToken } from '../../http/access.js';
import { networkOf } from '../../http/rateLimits.js';
import { publicRoute, shopperRoute, staffRoute } from '../../http/route.js';
import { Account, ProfileChanges, Session, Team } from '../../rules/shapes/account.js';
import { Nothing } from '../../rules/shapes/common.js';
import { codeJob, pruneCodes } from './emailCodes.js';
import {
  changeEmail,
  changePassword,
  changeProfile,
  deleteAccount,
  sendEmailCode,
} from './profile.js';
import { attachPushToken, endSession, pruneSessions, readAccount } from './sessions.js';
import { resetPassword, sendResetCode, signIn, signUp } from './signIn.js';
import { invite, joinStaff, readTeam, revokeStaff, withdrawInvitation } from './team.js';

/** Roomier than any field's rule, which then gives the better message. */
const Typed = Type.String({ maxLength: 2000 });
const CODE_REQUESTS = { max: 10, seconds: 3600 };
const CODE_GUESSES = { max: 20, seconds: 3600 };

const tokenOf = (/** @type {import('fastify').FastifyRequest} */ request) =>
  bearerToken(request) ?? '';

const signInRoutes = [
  publicRoute(
    'POST /auth/signup',
    {
      summary: 'Create an account',
      body: Type.Object({ email: Typed, password: Typed, displayName: Typed }),
      reply: Session,
      rateLimit: { max: 30, seconds: 3600 },
    },
    ({ shop, body }) => signUp(shop, body),
  ),
  publicRoute(
    'POST /auth/signin',
    {
      summary: 'Sign in',
      body: Type.Object({ email: Typed, password: Typed }),
      reply: Session,
      rateLimit: { max: 30, seconds: 600 },
    },
    ({ shop, body, request }) => signIn(shop, body, networkOf(request)),
  ),
  shopperRoute(
    'POST /auth/signout',
    { summary: "End this session, and detach its phone's push token", reply: Nothing },
    ({ shop, request }) => endSession(shop, tokenOf(request)),
  ),
  publicRoute(
    'POST /auth/reset/code',
    {
      summary: 'Mail a reset code. The reply is the same whether or not there is an account',
      body: Type.Object({ email: Typed }),
      reply: Nothing,
      rateLimit: CODE_REQUESTS,
    },
    ({ shop, body }) => sendResetCode(shop, body),
  ),
  publicRoute(
    'POST /auth/reset',
    {
      summary: 'Set a new password with a mailed code, and end every other session',
      body: Type.Object({ email: Typed, code: Typed, password: Typed }),
      reply: Session,
      rateLimit: CODE_GUESSES,
    },
    ({ shop, body }) => resetPassword(shop, body),
  ),
];

const profileRoutes = [
  shopperRoute('GET /me', { summary: 'The signed-in account', reply: Account }, ({ shop, user }) =>
    readAccount(shop, user.id),
  ),
  shopperRoute(
    'PATCH /me',
    { summary: 'Change the name, or what to be told of', body: ProfileChanges, reply: Account },
    ({ shop, user, body }) => changeProfile(shop, user, body),
  ),
  shopperRoute(
    'DELETE /me',
    {
      summary: 'Delete the account. Its orders stay, for tax records',
      body: Type.Object({ password: Typed }),
      reply: Account,
    },
    ({ shop, user, body }) => deleteAccount(shop, user, body),
  ),
  shopperRoute(
    'PUT /me/password',
    {
      summary: 'Change the password, and end every other session',
      body: Type.Object({ currentPassword: Typed, password: Typed }),
      reply: Nothing,
      rateLimit: { max: 10, seconds: 3600 },
    },
    ({ shop, user, body, request }) =>
      changePassword(shop, { user, token: tokenOf(request) }, body),
  ),
  shopperRoute(
    'POST /me/email/code',
    {
      summary: 'Mail a code to a new address',
      body: Type.Object({ email: Typed, password: Typed }),
      reply: Nothing,
      rateLimit: CODE_REQUESTS,
    },
    ({ shop, user, body }) => sendEmailCode(shop, user, body),
  ),
  shopperRoute(
    'PUT /me/email',
    {
      summary: 'Move to a new address, with the code that it was sent',
      body: Type.Object({ email: Typed, code: Typed }),
      reply: Account,
      rateLimit: CODE_GUESSES,
    },
    ({ shop, user, body }) => changeEmail(shop, user, body),
  ),
  shopperRoute(
    'PUT /me/push-token',
    {
      summary: "Send this account's notifications to a phone, for as long as this session lasts",
      body: Type.Object({ token: Type.String({ maxLength: 1000, pattern: '^[!-~]+$' }) }),
      reply: Nothing,
    },
    ({ shop, body, request }) => attachPushToken(shop, tokenOf(request), body.token),
  ),
];

const teamRoutes = [
  staffRoute(
    'GET /staff/team',
    { summary: 'Staff accounts and open invitations', reply: Team },
    ({ shop }) => readTeam(shop),
  ),
  staffRoute(
    'POST /staff/invitations',
    {
      summary: 'Mail someone a code that makes them staff',
      body: Type.Object({ email: Typed }),
      reply: Team,
    },
    ({ shop, user, body }) => invite(shop, user, body),
  ),
  staffRoute(
    'DELETE /staff/invitations/:id',
    { summary: 'Withdraw an invitation', reply: Team },
    ({ shop, user, params }) => withdrawInvitation(shop, user, params.id),
  ),
  publicRoute(
    'POST /auth/join-staff',
    {
      summary: 'Accept an invitation, which sets a new password and ends every other session',
      body: Type.Object({ email: Typed, code: Typed, password: Typed, displayName: Typed }),
      reply: Session,
      rateLimit: CODE_GUESSES,
    },
    ({ shop, body }) => joinStaff(shop, body),
  ),
  staffRoute(
    'DELETE /staff/team/:id',
    { summary: "Take away an account's staff access, unless it is the last", reply: Nothing },
    ({ shop, user, params }) => revokeStaff(shop, user, params.id),
  ),
];

/** @type {import('../feature.js').Feature} */
export const accounts = {
  routes: [...signInRoutes, ...profileRoutes, ...teamRoutes],
  jobs: [codeJob],
  chores: [
    { everySeconds: 3600, run: pruneSessions },
    { everySeconds: 3600, run: pruneCodes },
  ],
};
