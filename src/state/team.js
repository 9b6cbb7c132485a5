/** @import { Team } from '../../server/rules/shapes/account.js' */
/** @import { Mutation, Query } from './api' */
import { api, post, remove } from './api';

export const {
  useTeamQuery,
  useInviteStaffMutation,
  useWithdrawInvitationMutation,
  useRevokeStaffMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    team: /** @type {Query<void, Team>} */ (
      build.query({ query: () => '/staff/team', providesTags: ['Staff'] })
    ),
    inviteStaff: /** @type {Mutation<{ email: string }, Team>} */ (
      build.mutation({
        query: (form) => post('/staff/invitations', form),
        invalidatesTags: ['Staff'],
      })
    ),
    withdrawInvitation: /** @type {Mutation<string, Team>} */ (
      build.mutation({
        query: (id) => remove(`/staff/invitations/${id}`),
        invalidatesTags: ['Staff'],
      })
    ),
    revokeStaff: /** @type {Mutation<string, {}>} */ (
      build.mutation({
        query: (id) => remove(`/staff/team/${id}`),
        invalidatesTags: ['Staff', 'Account'],
      })
    ),
  }),
});
