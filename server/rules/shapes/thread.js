import { Type } from '@sinclair/typebox';
import { Id, nullable, oneOf, Text, Time } from './common.js';

/** @typedef {typeof Subject.static} Subject */
export const Subject = oneOf(['order', 'product', 'other']);

/** @typedef {typeof ThreadStatus.static} ThreadStatus */
export const ThreadStatus = oneOf(['open', 'answered', 'closed']);

export const Photo = Type.Object({ id: Id, url: Text });

/** @typedef {typeof Message.static} Message */
export const Message = Type.Object({
  id: Id,
  from: oneOf(['user', 'staff']),
  text: Text,
  photos: Type.Array(Photo),
  sentAt: Time,
});

const about = {
  id: Id,
  userId: Id,
  shopperName: Text,
  subject: Subject,
  orderId: nullable(Id),
  orderNumber: nullable(Text),
  status: ThreadStatus,
  isUnread: Type.Boolean({ description: 'Staff have replied since the shopper last looked' }),
};

/** @typedef {typeof Thread.static} Thread */
export const Thread = Type.Object({ ...about, messages: Type.Array(Message) });

/** @typedef {typeof ThreadSummary.static} ThreadSummary */
export const ThreadSummary = Type.Object({ ...about, lastText: Text, lastSentAt: Time });
