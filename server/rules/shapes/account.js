import { Type } from '@sinclair/typebox';
import { Flag, Id, nullable, oneOf, Text, Texts, Time } from './common.js';

/**
 * Who is calling, which is all that most routes and pages need.
 * @typedef {typeof User.static} User
 */
export const User = Type.Object({
  id: Id,
  email: Text,
  displayName: Text,
  isStaff: Flag,
  promoOptIn: Flag,
  createdAt: Time,
});

/** @typedef {typeof Account.static} Account */
export const Account = Type.Object({
  ...User.properties,
  authId: Type.String({ description: 'The store signs shoppers in itself, so this is their id' }),
  pushTokens: Texts,
  hearsOfOrders: Flag,
  hearsOfMessages: Flag,
});

/** @typedef {typeof ProfileChanges.static} ProfileChanges */
export const ProfileChanges = Type.Partial(
  Type.Pick(Account, ['displayName', 'promoOptIn', 'hearsOfOrders', 'hearsOfMessages']),
);

/** @typedef {{ token: string, user: User }} Session */
export const Session = Type.Object({ token: Text, user: Account });

/** @typedef {typeof Team.static} Team */
export const Team = Type.Object({
  members: Type.Array(Type.Pick(User, ['id', 'email', 'displayName'])),
  invitations: Type.Array(Type.Object({ id: Id, email: Text, expiresAt: Time })),
});

/** @typedef {typeof Notice.static} Notice */
export const Notice = Type.Object({
  id: Id,
  kind: Text,
  text: Text,
  link: nullable(Text),
  isRead: Flag,
  createdAt: Time,
});

/** @typedef {typeof Alert.static} Alert */
export const Alert = Type.Object({ id: Id, text: Text, link: nullable(Text), createdAt: Time });

/** @typedef {typeof OutboxItem.static} OutboxItem */
export const OutboxItem = Type.Object({
  id: Id,
  channel: oneOf(['mail', 'push']),
  recipient: Text,
  subject: Text,
  text: Text,
  createdAt: Time,
});
