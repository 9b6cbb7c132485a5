import { staffRoute } from '../../http/route.js';
import { TaxChanges, TaxTable } from '../../rules/shapes/tax.js';
import { confirmTaxTable, readTaxTable } from './taxTable.js';

/** @type {import('../feature.js').Feature} */
export const tax = {
  routes: [
    staffRoute('GET /staff/tax', { summary: 'Sales tax by state', reply: TaxTable }, ({ shop }) =>
      readTaxTable(shop),
    ),
    staffRoute(
      'PUT /staff/tax',
      { summary: 'Change some states, and confirm the table', body: TaxChanges, reply: TaxTable },
      ({ shop, body }) => confirmTaxTable(shop, body.states),
    ),
  ],
};
