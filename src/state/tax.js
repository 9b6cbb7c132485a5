/** @import { TaxRate, TaxTable } from '../../server/rules/shapes/tax.js' */
/** @import { Mutation, Query } from './api' */
import { api, put } from './api';

export const { useTaxTableQuery, useConfirmTaxTableMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    taxTable: /** @type {Query<void, TaxTable>} */ (
      build.query({ query: () => '/staff/tax', providesTags: ['Tax'] })
    ),
    confirmTaxTable: /** @type {Mutation<TaxRate[], TaxTable>} */ (
      build.mutation({ query: (states) => put('/staff/tax', { states }), invalidatesTags: ['Tax'] })
    ),
  }),
});
