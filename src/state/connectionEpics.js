/** @import { Epic } from './store' */
import { AppState } from 'react-native';
import { combineEpics } from 'redux-observable';
import {
  distinctUntilChanged,
  EMPTY,
  exhaustMap,
  filter,
  interval,
  map,
  Observable,
  skip,
  switchMap,
} from 'rxjs';
import { watchNetwork } from '../platform/network';
import { api } from './api';
import { networkChanged, selectIsOffline, storeAnswered } from './connection';
import { send } from './http';

const PROBE_MS = 3000;

/** @type {Epic} */
const followNetwork = () =>
  new Observable((subscriber) =>
    watchNetwork((isConnected) => subscriber.next(networkChanged(isConnected))),
  );

/** @type {Epic} */
const probeWhileAway = (_, state$) =>
  state$.pipe(
    map(({ connection }) => connection.hasNetwork && !connection.isAnswering),
    distinctUntilChanged(),
    switchMap((isAway) => (isAway ? interval(PROBE_MS) : EMPTY)),
    exhaustMap(() => send({ url: '/health' }, null)),
    filter((result) => !result.error),
    map(() => storeAnswered(true)),
  );

/** @type {Epic} */
const reloadWhenBack = (_, state$) =>
  state$.pipe(
    map(selectIsOffline),
    distinctUntilChanged(),
    skip(1),
    map((isOffline) =>
      isOffline ? api.internalActions.onOffline() : api.internalActions.onOnline(),
    ),
  );

/** @type {Epic} */
const reloadOnReturn = () =>
  new Observable((subscriber) => {
    const { onFocus, onFocusLost } = api.internalActions;
    const listener = AppState.addEventListener('change', (appState) =>
      subscriber.next(appState === 'active' ? onFocus() : onFocusLost()),
    );
    return () => listener?.remove();
  });

export const connectionEpic = combineEpics(
  followNetwork,
  probeWhileAway,
  reloadWhenBack,
  reloadOnReturn,
);
