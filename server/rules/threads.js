import { text } from './fields.js';

export const SUBJECTS = { order: 'Order question', product: 'Product question', other: 'Other' };
export const MAX_MESSAGE_PHOTOS = 4;

export const firstMessageRules = { text: text('Your message', { min: 10, max: 2000 }) };
/** A reply may be as short as "Thanks!". */
export const replyRules = { text: text('Your reply', { max: 2000 }) };

/** @param {string} id */
export const messagePhoto = (id) => ({ id, url: `/api/thread-photos/${id}` });
