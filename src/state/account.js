/** @import { Account, ProfileChanges, Session } from '../../server/rules/shapes/account.js' */
/** @import { Mutation, Query } from './api' */
import { api, patch, post, put, remove } from './api';

/** Each of these takes a form, and all but `reset/code` answer with a session. */
/** @typedef {'signin' | 'signup' | 'reset/code' | 'reset' | 'join-staff'} AuthCall */

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    authenticate: /** @type {Mutation<{ call: AuthCall, form: object }, Session>} */ (
      build.mutation({ query: ({ call, form }) => post(`/auth/${call}`, form) })
    ),
    account: /** @type {Query<void, Account>} */ (
      build.query({ query: () => '/me', providesTags: ['Account'] })
    ),
    changeProfile: /** @type {Mutation<ProfileChanges, Account>} */ (
      build.mutation({ query: (changes) => patch('/me', changes) })
    ),
    changePassword: /** @type {Mutation<{ currentPassword: string, password: string }, {}>} */ (
      build.mutation({ query: (form) => put('/me/password', form) })
    ),
    sendEmailCode: /** @type {Mutation<{ email: string, password: string }, {}>} */ (
      build.mutation({ query: (form) => post('/me/email/code', form) })
    ),
    changeEmail: /** @type {Mutation<{ email: string, code: string }, Account>} */ (
      build.mutation({ query: (form) => put('/me/email', form) })
    ),
    deleteAccount: /** @type {Mutation<{ password: string }, Account>} */ (
      build.mutation({ query: (form) => remove('/me', form) })
    ),
  }),
});

export const {
  useAuthenticateMutation,
  useAccountQuery,
  useChangeProfileMutation,
  useChangePasswordMutation,
  useSendEmailCodeMutation,
  useChangeEmailMutation,
  useDeleteAccountMutation,
} = accountApi;

/**
 * The part of an account that is saved with the session, as a keychain entry must stay small.
 * @param {Session['user']} account
 */
export const userOf = ({ id, email, displayName, isStaff, promoOptIn, createdAt }) => ({
  id,
  email,
  displayName,
  isStaff,
  promoOptIn,
  createdAt,
});
