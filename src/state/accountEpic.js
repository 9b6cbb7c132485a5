/** @import { Account } from '../../server/rules/shapes/account.js' */
/** @import { Epic } from './store' */
import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';
import { combineEpics } from 'redux-observable';
import { filter, ignoreElements, map, mergeMap, startWith, switchMap, tap } from 'rxjs';
import { startCrashReports } from '../platform/crashReports';
import { accountApi, userOf } from './account';
import { send } from './http';
import { isComeback, pushEpic } from './pushEpics';
import { sessionExpired, userChanged } from './session';
import { endSessionsOnServer } from './signOut';
import { storeDetailsApi } from './storeDetails';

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
