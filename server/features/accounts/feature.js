import { Type } from '@sinclair/typebox';
import { publicRoute, shopperRoute } from '../../http/route.js';
import { Session, User } from '../../rules/shapes/account.js';
import { Text } from '../../rules/shapes/common.js';
import { signIn, signUp } from './signIn.js';

/** @type {import('../feature.js').Feature} */
export const accounts = {
  routes: [
    publicRoute(
      'POST /auth/signup',
      {
        summary: 'Create an account',
        body: Type.Object({ email: Text, password: Text, displayName: Text }),
        reply: Session,
        rateLimit: { max: 30, seconds: 3600 },
      },
      ({ shop, body }) => signUp(shop, body),
    ),
    publicRoute(
      'POST /auth/signin',
      {
        summary: 'Sign in',
        body: Type.Object({ email: Text, password: Text }),
        reply: Session,
        rateLimit: { max: 30, seconds: 600 },
      },
      ({ shop, body }) => signIn(shop, body),
    ),
    shopperRoute('GET /me', { summary: 'The signed-in account', reply: User }, ({ user }) => user),
  ],
};
