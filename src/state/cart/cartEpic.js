/** @import { Cart, EditedCart } from '../../../server/rules/shapes/cart.js' */
/** @import { ApiError, Request } from '../http' */
/** @import { Action, Epic, State } from '../store' */
import { combineEpics } from 'redux-observable';
import {
  concatMap,
  defer,
  distinctUntilChanged,
  EMPTY,
  filter,
  ignoreElements,
  map,
  merge,
  mergeAll,
  Observable,
  pairwise,
  retry,
  switchMap,
  tap,
  timer,
} from 'rxjs';
import { watchOtherTabs } from '../../platform/otherTabs';
import { forgetPaymentCustomer } from '../../platform/payments';
import { api, post, put } from '../api';
import { quantitiesOf } from '../checkout';
import { selectIsOffline, storeAnswered } from '../connection';
import { send, UNREACHABLE } from '../http';
import { sessionExpired, signedOut } from '../session';
import { toastShown } from '../toast';
import { cartChanged, cartSaved, cartSavedElsewhere, cartWentStale } from './cartSlice';
import { CART_KEY, changeSavedCart, readSavedCart } from './cartStorage';
import { applyEvent } from './deviceCart';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
/** The server will never take a request that it answered with one of these. */
const HOPELESS = [400, 413, 422];

/** @type {Epic} */
const followSession = (action$, state$) =>
  merge(
    state$.pipe(
      map(({ session }) => session.user?.id),
      distinctUntilChanged(),
      concatMap((userId) => [cartChanged({ type: 'opened', userId }), cartWentStale()]),
    ),
    action$.pipe(
      filter(signedOut.match),
      map(() => cartChanged({ type: 'signedOut' })),
    ),
  );

/** @type {Epic} */
const forgetSavedCards = (_, state$) =>
  state$.pipe(
    map(({ session }) => session.user?.id),
    pairwise(),
    filter(([before, after]) => before !== undefined && before !== after),
    tap(() => forgetPaymentCustomer()),
    ignoreElements(),
  );

/** Writes and reads share one line, so that an event is never both in `saved` and `unsaved`. @type {Epic} */
const keepOnDevice = (action$, state$) =>
  merge(
    action$.pipe(
      filter(cartChanged.match),
      map(({ payload }) => payload),
    ),
    /** @type {Observable<null>} */ (
      new Observable((subscriber) => watchOtherTabs(CART_KEY, () => subscriber.next(null)))
    ),
  ).pipe(
    concatMap(async (event) => {
      if (event) {
        const inMemory = state$.value.cart.saved;
        return [cartSaved(await changeSavedCart((cart) => applyEvent(cart, event), inMemory))];
      }
      const saved = await readSavedCart();
      return saved ? [cartSavedElsewhere(saved)] : [];
    }),
    mergeAll(),
  );

/** @type {Epic} */
const reloadOnReturn = (action$) =>
  action$.pipe(
    filter(({ type }) =>
      [api.internalActions.onFocus, api.internalActions.onOnline].some((on) => on.type === type),
    ),
    map(() => cartWentStale()),
  );

/**
 * @typedef {object} Call
 * @property {string} id
 * @property {Request} request
 * @property {string | null} token
 * @property {(reply: never) => Action[]} onReply
 * @property {(error: ApiError) => Action[]} [onRefusal]
 */

/** @type {(change: import('./deviceCart').Change, token: string) => Call} */
const sendChange = ({ uuid, edits }, token) => ({
  id: uuid,
  token,
  request: put('/cart', { uuid, edits }),
  onReply: (/** @type {EditedCart} */ { lines, adjustments }) => [
    cartChanged({ type: 'answered', uuid, lines, adjustments }),
    ...(adjustments.length > 0
      ? [
          toastShown({
            text: 'Not everything fit in your cart.',
            isError: true,
            link: { label: 'See why', path: '/cart' },
          }),
        ]
      : []),
  ],
  onRefusal: ({ message }) => [
    cartChanged({ type: 'answered', uuid }),
    toastShown({ text: `Your cart wasn't changed. ${message}`, isError: true }),
  ],
});

/**
 * The one request that the cart is waiting for. A change is sent only once it is on the device.
 * @param {State} state
 * @returns {Call | null}
 */
function nextCall(state) {
  const { token, user } = state.session;
  const { saved, reloadId: id, isSender } = state.cart;
  if (!saved || !isSender || selectIsOffline(state)) return null;
  const { ownerId, queue, lines } = saved.cart;
  if (token && user) {
    if (user.id !== ownerId) return null;
    if (queue.length > 0) return sendChange(queue[0], token);
    const onReply = (/** @type {Cart} */ cart) => [
      cartChanged({ type: 'loaded', ownerId: user.id, lines: cart.lines }),
    ];
    return id ? { id, token, request: { url: '/cart' }, onReply } : null;
  }
  if (!id || lines.length === 0) return null;
  return {
    id,
    token,
    request: post('/quote', { lines: quantitiesOf(lines) }),
    onReply: (/** @type {Cart} */ quote) => [cartChanged({ type: 'repriced', lines: quote.lines })],
  };
}

/** Throws when it is worth trying again. @type {(call: Call) => Promise<Action[]>} */
async function perform({ request, token, onReply, onRefusal }) {
  const result = await send(request, token);
  if (!result.error) return onReply(/** @type {never} */ (result.data));
  if (result.error === UNREACHABLE) return [storeAnswered(false)];
  if (result.error.status === 401) return [sessionExpired()];
  if (HOPELESS.includes(result.error.status)) return onRefusal?.(result.error) ?? [];
  throw result.error;
}

/** @param {unknown} _error @param {number} tries */
const backOff = (_error, tries) => timer(Math.min(FIRST_RETRY_MS * 2 ** tries, LONGEST_RETRY_MS));

/** Giving up on a call midway is safe, since the server applies each uuid once. @type {Epic} */
const talkToServer = (_, state$) =>
  state$.pipe(
    map(nextCall),
    distinctUntilChanged((a, b) => a?.id === b?.id && a?.token === b?.token),
    switchMap((call) =>
      call ? defer(() => perform(call)).pipe(retry({ delay: backOff })) : EMPTY,
    ),
    mergeAll(),
  );

export const cartEpic = combineEpics(
  keepOnDevice,
  followSession,
  forgetSavedCards,
  reloadOnReturn,
  talkToServer,
);
