/** @import { Account } from '../../server/rules/shapes/account.js' */
/** @import { Epic } from './store' */
import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';
import { combineEpics } from 'redux-observable';
import {
  distinctUntilChanged,
  filter,
  ignoreElements,
  map,
  merge,
  mergeMap,
  pairwise,
  startWith,
  switchMap,
  tap,
} from 'rxjs';
import { startCrashReports } from '../platform/crashReports';
import { inTurn } from '../platform/inTurn';
import { secureStorage } from '../platform/secureStorage';
import { accountApi, userOf } from './account';
import { post } from './api';
import { send } from './http';
import { isComeback, pushEpic } from './pushEpics';
import { sessionExpired, userChanged } from './session';
import { storeDetailsApi } from './storeDetails';

const ENDED_KEY = 'endedSessions';
const { account, changeProfile, changeEmail } = accountApi.endpoints;

/** @param {import('./store').Action} action */
const isStaffRefusal = (action) =>
  isRejectedWithValue(action) &&
  /** @type {import('./http').ApiError} */ (action.payload).code === 'staff_only';

/** The saved user can be stale: the name, consent or staff flag may have changed elsewhere. @type {Epic} */
const refreshUser = (action$, state$) =>
  action$.pipe(
    filter((action) => isComeback(action) || isStaffRefusal(action)),
    startWith(null),
    map(() => state$.value.session.token),
    filter(Boolean),
    switchMap(async (token) => {
      const result = await send({ url: '/me' }, token);
      if (token !== state$.value.session.token) return null;
      if (result.error) return result.error.status === 401 ? sessionExpired() : null;
      return userChanged(userOf(/** @type {Account} */ (result.data)));
    }),
    filter(Boolean),
  );

/** @type {Epic} */
const followAccount = (action$) =>
  action$.pipe(
    filter(
      isAnyOf(account.matchFulfilled, changeProfile.matchFulfilled, changeEmail.matchFulfilled),
    ),
    mergeMap(({ payload }) => [
      userChanged(userOf(payload)),
      accountApi.util.upsertQueryEntries([
        { endpointName: 'account', arg: undefined, value: payload },
      ]),
    ]),
  );

/** @param {(tokens: string[]) => string[]} change */
const changeEndedSessions = (change) =>
  inTurn(ENDED_KEY, async () => {
    const saved = await secureStorage.read(ENDED_KEY);
    const tokens = change(JSON.parse(saved ?? '[]'));
    const text = tokens.length > 0 ? JSON.stringify(tokens) : null;
    if (text !== saved) await secureStorage.write(ENDED_KEY, text);
    return tokens;
  });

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
const endSessionsOnServer = (action$, state$) =>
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

/** @type {Epic} */
const reportCrashes = (action$) =>
  action$.pipe(
    filter(storeDetailsApi.endpoints.storeDetails.matchFulfilled),
    map(({ payload }) => payload.sentryDsn),
    filter(Boolean),
    tap(startCrashReports),
    ignoreElements(),
  );

export const accountEpic = combineEpics(
  refreshUser,
  followAccount,
  endSessionsOnServer,
  pushEpic,
  reportCrashes,
);
