/** @import { Epic } from './store' */
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { combineEpics } from 'redux-observable';
import {
  concatMap,
  distinctUntilChanged,
  EMPTY,
  filter,
  ignoreElements,
  map,
  merge,
  mergeMap,
  Observable,
  startWith,
  switchMap,
} from 'rxjs';
import { readPushToken, watchPushes, watchPushToken } from '../platform/push';
import { api, put } from './api';
import { send } from './http';
import { toastShown } from './toast';

export const pushPermissionAsked = createAction('push/permissionAsked');

/** The app is in front again, or online again. */
export const isComeback = isAnyOf(api.internalActions.onFocus, api.internalActions.onOnline);

/** Gives each session this phone's token, and tries again whenever that may have become possible. @type {Epic} */
const attachPushToken = (action$, state$) =>
  state$.pipe(
    map(({ session }) => session.token),
    distinctUntilChanged(),
    switchMap((sessionToken) => {
      if (!sessionToken) return EMPTY;
      let attached = '';
      return merge(
        action$.pipe(filter(isAnyOf(isComeback, pushPermissionAsked))),
        new Observable((subscriber) => watchPushToken(() => subscriber.next(null))),
      ).pipe(
        startWith(null),
        concatMap(async () => {
          const token = await readPushToken().catch(() => null);
          if (!token || token === attached) return;
          const { error } = await send(put('/me/push-token', { token }), sessionToken);
          if (!error) attached = token;
        }),
      );
    }),
    ignoreElements(),
  );

/** Reloads whatever a notice can be about. A restock changes the catalog. */
export const newsArrived = () =>
  api.util.invalidateTags(['Notices', 'Orders', 'Threads', 'Promotions', 'Restock', 'Catalog']);

/** @type {Epic} */
const showPushesInFront = () =>
  /** @type {Observable<{ text: string, path: string | null }>} */ (
    new Observable((subscriber) => watchPushes((push) => subscriber.next(push)))
  ).pipe(
    mergeMap(({ text, path }) => [
      toastShown({ text, link: path ? { label: 'View', path } : undefined }),
      newsArrived(),
    ]),
  );

export const pushEpic = combineEpics(attachPushToken, showPushesInFront);
