import { Type } from '@sinclair/typebox';
import { shopperRoute, staffRoute } from '../../http/route.js';
import { MAX_IMAGE_BYTES } from '../../rules/limits.js';
import { Count, Id, listOf, nullable, PageQuery, paging, Text } from '../../rules/shapes/common.js';
import { Photo, Subject, Thread, ThreadStatus, ThreadSummary } from '../../rules/shapes/thread.js';
import { MAX_MESSAGE_PHOTOS, messagePhoto } from '../../rules/threads.js';
import { readPrivateImage } from '../images/storeImage.js';
import { keepPhoto } from '../photos/shopperPhotos.js';
import { countUnread, imageKeyFor, listThreads, readThread } from './readThreads.js';
import { closeThread, discardThreadPhotos, markRead, reply, startThread } from './writeThreads.js';

const draft = {
  text: Text,
  photoIds: Type.Optional(Type.Array(Id, { maxItems: MAX_MESSAGE_PHOTOS, uniqueItems: true })),
};
const rateLimit = { max: 30, seconds: 3600 };

const shopperRoutes = [
  shopperRoute(
    'POST /threads',
    {
      summary: 'Write to the store',
      body: Type.Object({ subject: Subject, orderId: Type.Optional(nullable(Id)), ...draft }),
      reply: Thread,
      rateLimit,
    },
    ({ shop, user, body }) => startThread(shop, user, body),
  ),
  shopperRoute(
    'GET /threads',
    { summary: 'Your threads, latest first', query: PageQuery, reply: listOf(ThreadSummary) },
    ({ shop, user, query }) => listThreads(shop, { userId: user.id }, query),
  ),
  shopperRoute(
    'GET /threads/unread',
    { summary: 'How many of your threads have a new reply', reply: Type.Object({ count: Count }) },
    async ({ shop, user }) => ({ count: await countUnread(shop, user.id) }),
  ),
  shopperRoute(
    'GET /threads/:id',
    { summary: 'One of your threads', reply: Thread },
    ({ shop, user, params }) => readThread(shop, params.id, { ownerId: user.id }),
  ),
  shopperRoute(
    'POST /threads/:id/read',
    { summary: 'Mark a thread as read', reply: Thread },
    ({ shop, user, params }) => markRead(shop, params.id, user.id),
  ),
  shopperRoute(
    'POST /threads/:id/messages',
    {
      summary: 'Add to a thread, which opens it',
      body: Type.Object(draft),
      reply: Thread,
      rateLimit,
    },
    ({ shop, user, params, body }) => reply(shop, params.id, { sender: user, from: 'user' }, body),
  ),
  shopperRoute(
    'POST /thread-photos',
    {
      summary: 'Upload a photo for a message',
      maxBytes: MAX_IMAGE_BYTES,
      reply: Photo,
      rateLimit,
    },
    async ({ shop, user, bytes }) => messagePhoto(await keepPhoto(shop, user.id, bytes)),
  ),
  shopperRoute(
    'GET /thread-photos/:id',
    { summary: "A message's photo" },
    async ({ shop, user, params, reply: response }) => {
      const bytes = await readPrivateImage(shop, await imageKeyFor(shop, user, params.id));
      response.type('image/webp');
      return bytes;
    },
  ),
];

const staffRoutes = [
  staffRoute(
    'GET /staff/threads',
    {
      summary: 'The inbox',
      query: Type.Object({ ...paging, status: Type.Optional(ThreadStatus) }),
      reply: listOf(ThreadSummary),
    },
    ({ shop, query }) => listThreads(shop, { status: query.status ?? 'open' }, query),
  ),
  staffRoute(
    'GET /staff/threads/:id',
    { summary: "A shopper's thread", reply: Thread },
    ({ shop, params }) => readThread(shop, params.id),
  ),
  staffRoute(
    'POST /staff/threads/:id/messages',
    { summary: 'Answer a thread', body: Type.Object(draft), reply: Thread },
    ({ shop, user, params, body }) => reply(shop, params.id, { sender: user, from: 'staff' }, body),
  ),
  staffRoute(
    'POST /staff/threads/:id/close',
    { summary: 'Close a thread', reply: Thread },
    ({ shop, params }) => closeThread(shop, params.id),
  ),
];

/** @type {import('../feature.js').Feature} */
export const threads = {
  routes: [...shopperRoutes, ...staffRoutes],
  forgetUser: discardThreadPhotos,
};
