/** @import { Session } from '../../server/rules/shapes/account.js' */
/** @import { Epic } from './store' */
import { combineEpics } from 'redux-observable';
import {
  concatMap,
  distinctUntilChanged,
  filter,
  ignoreElements,
  map,
  mergeMap,
  Observable,
  pairwise,
  skip,
} from 'rxjs';
import { secureStorage } from '../platform/secureStorage';
import { api } from './api';
import { forgetReplies } from './offlineCache';
import { sessionExpired, sessionRestored } from './session';

const KEY = 'session';

/** @returns {Promise<Session | null>} Null also when the device cannot give it back. */
export async function readSavedSession() {
  try {
    const saved = JSON.parse((await secureStorage.read(KEY)) ?? 'null');
    return saved?.token && saved.user?.id ? saved : null;
  } catch {
    return null;
  }
}

/** @type {Epic} */
const saveSession = (_, state$) =>
  state$.pipe(
    map(({ session: { token, user } }) => token && JSON.stringify({ token, user })),
    distinctUntilChanged(),
    skip(1),
    // If it cannot be saved, the session still lasts until the app closes.
    concatMap((saved) => secureStorage.write(KEY, saved).catch(() => {})),
    ignoreElements(),
  );

/** @type {Epic} */
const followOtherTabs = () =>
  new Observable((subscriber) => secureStorage.watch(KEY, () => subscriber.next(KEY))).pipe(
    concatMap(readSavedSession),
    map((saved) => (saved ? sessionRestored(saved) : sessionExpired())),
  );

/** One account never sees what was loaded for another. @type {Epic} */
const dropDataOfLastAccount = (_, state$) =>
  state$.pipe(
    map(({ session }) => session.user?.id),
    pairwise(),
    filter(([before, after]) => before !== after),
    mergeMap(([before]) => {
      if (before) forgetReplies(before);
      return [api.util.resetApiState()];
    }),
  );

export const sessionEpic = combineEpics(saveSession, followOtherTabs, dropDataOfLastAccount);
