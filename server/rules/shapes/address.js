import { Type } from '@sinclair/typebox';
import { Flag, Id } from './common.js';
import { PostalAddress } from './order.js';

/** @typedef {typeof Address.static} Address */
export const Address = Type.Object({
  id: Id,
  userId: Id,
  ...PostalAddress.properties,
  isDefault: Flag,
});

/** @typedef {typeof AddressFields.static} AddressFields */
export const AddressFields = Type.Object({
  ...PostalAddress.properties,
  isDefault: Type.Optional(Flag),
});
