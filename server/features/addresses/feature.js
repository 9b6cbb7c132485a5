import { Type } from '@sinclair/typebox';
import { wholeList } from '../../adapters/database/paging.js';
import { shopperRoute } from '../../http/route.js';
import { Address, AddressFields } from '../../rules/shapes/address.js';
import { listOf, Nothing } from '../../rules/shapes/common.js';
import { addAddress, changeAddress, listAddresses, removeAddress } from './addressBook.js';

/** @type {import('../feature.js').Feature} */
export const addresses = {
  routes: [
    shopperRoute(
      'GET /addresses',
      { summary: 'Saved addresses, the default first', reply: listOf(Address) },
      async ({ shop, user }) => wholeList(await listAddresses(shop, user.id)),
    ),
    shopperRoute(
      'POST /addresses',
      { summary: 'Save an address', body: AddressFields, reply: Address },
      ({ shop, user, body }) => addAddress(shop, user.id, body),
    ),
    shopperRoute(
      'PATCH /addresses/:id',
      { summary: 'Change an address', body: Type.Partial(AddressFields), reply: Address },
      ({ shop, user, params, body }) => changeAddress(shop, user.id, params.id, body),
    ),
    shopperRoute(
      'DELETE /addresses/:id',
      { summary: 'Remove an address', reply: Nothing },
      ({ shop, user, params }) => removeAddress(shop, user.id, params.id),
    ),
  ],
};
