import { Type } from '@sinclair/typebox';
import { Flag, Id, Text, Time } from './common.js';

/** @typedef {typeof User.static} User */
export const User = Type.Object({
  id: Id,
  email: Text,
  displayName: Text,
  isStaff: Flag,
  promoOptIn: Flag,
  createdAt: Time,
});

/** @typedef {typeof Session.static} Session */
export const Session = Type.Object({ token: Text, user: User });
