/** @import { Address, AddressFields } from '../../server/rules/shapes/address.js' */
/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Mutation, Query } from './api' */
import { api, patch, post, remove } from './api';

export const {
  useAddressesQuery,
  useAddAddressMutation,
  useChangeAddressMutation,
  useRemoveAddressMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    addresses: /** @type {Query<void, List<Address>>} */ (
      build.query({
        query: () => '/addresses',
        providesTags: ['Addresses'],
        extraOptions: { offline: true },
      })
    ),
    addAddress: /** @type {Mutation<AddressFields, Address>} */ (
      build.mutation({
        query: (fields) => post('/addresses', fields),
        invalidatesTags: (saved) => (saved ? ['Addresses'] : []),
      })
    ),
    changeAddress: /** @type {Mutation<Partial<AddressFields> & { id: string }, Address>} */ (
      build.mutation({
        query: ({ id, ...changes }) => patch(`/addresses/${id}`, changes),
        invalidatesTags: ['Addresses'],
      })
    ),
    removeAddress: /** @type {Mutation<string, unknown>} */ (
      build.mutation({ query: (id) => remove(`/addresses/${id}`), invalidatesTags: ['Addresses'] })
    ),
  }),
});
