/** Signing out: clearing the device of an account, and ending its session on the server. */
/** @import { Epic } from './store' */
import { useDispatch } from 'react-redux';
import {
  distinctUntilChanged,
  filter,
  ignoreElements,
  map,
  merge,
  mergeMap,
  pairwise,
  startWith,
} from 'rxjs';
import { inTurn } from '../platform/inTurn';
import { secureStorage } from '../platform/secureStorage';
import { post } from './api';
import { forgetCartOf } from './cart/cartStorage';
import { send } from './http';
import { forgetReplies } from './offlineCache';
import { isComeback } from './pushEpics';
import { signedOut, useToken, useUser } from './session';

const LEAVING_KEY = 'signingOut';
const ENDED_KEY = 'endedSessions';

/** @param {(tokens: string[]) => string[]} change */
const changeEndedSessions = (change) =>
  inTurn(ENDED_KEY, async () => {
    const saved = await secureStorage.read(ENDED_KEY);
    const tokens = [...new Set(change(JSON.parse(saved ?? '[]')))];
    const text = tokens.length > 0 ? JSON.stringify(tokens) : null;
    if (text !== saved) await secureStorage.write(ENDED_KEY, text);
    return tokens;
  });

/** Safe to do twice. @param {{ token: string, userId: string }} leaver */
async function clearDeviceOf({ token, userId }) {
  await Promise.allSettled([
    forgetCartOf(userId),
    forgetReplies(userId),
    changeEndedSessions((saved) => [...saved, token]),
  ]);
  await secureStorage.write(LEAVING_KEY, null);
}

/**
 * Clearing the device takes several writes, and the app may be closed between them. What is left
 * would then pass for an expired session, whose cart stays in view. So the intent is saved first.
 */
export function useSignOut() {
  const dispatch = useDispatch();
  const token = useToken();
  const userId = useUser()?.id;
  return async () => {
    if (!token || !userId) return;
    const leaver = { token, userId };
    await secureStorage.write(LEAVING_KEY, JSON.stringify(leaver)).catch(() => {});
    dispatch(signedOut());
    await clearDeviceOf(leaver).catch(() => {});
  };
}

export async function finishInterruptedSignOut() {
  const leaver = await secureStorage.read(LEAVING_KEY);
  if (leaver) await clearDeviceOf(JSON.parse(leaver));
}

/** @param {string[]} justEnded */
async function reportEndedSessions(justEnded) {
  const tokens = await changeEndedSessions((saved) => [...saved, ...justEnded]).catch(
    () => justEnded,
  );
  for (const token of tokens) {
    const { error } = await send(post('/auth/signout'), token);
    if (error && error.status !== 401) return;
    await changeEndedSessions((saved) => saved.filter((other) => other !== token)).catch(() => {});
  }
}

/**
 * Signing out works offline. The token is kept until the server has ended its session, which is
 * what stops that account's notifications from reaching this phone.
 * @type {Epic}
 */
export const endSessionsOnServer = (action$, state$) =>
  merge(
    state$.pipe(
      map(({ session }) => session.token),
      distinctUntilChanged(),
      pairwise(),
      map(([ended]) => (ended && !state$.value.session.hasExpired ? [ended] : [])),
    ),
    action$.pipe(
      filter(isComeback),
      startWith(null),
      map(() => []),
    ),
  ).pipe(mergeMap(reportEndedSessions), ignoreElements());
