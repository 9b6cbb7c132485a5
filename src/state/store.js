import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { combineEpics, createEpicMiddleware } from 'redux-observable';
import { Subject, takeUntil } from 'rxjs';
import { accountEpic } from './accountEpic';
import { api } from './api';
import { cartEpic } from './cart/cartEpic';
import { cartSlice } from './cart/cartSlice';
import { connectionSlice } from './connection';
import { connectionEpic } from './connectionEpics';
import { sessionRestored, sessionSlice } from './session';
import { readSavedSession, sessionEpic } from './sessionEpics';
import { finishInterruptedSignOut } from './signOut';
import { toastSlice } from './toast';

const reducer = combineSlices(api, sessionSlice, connectionSlice, cartSlice, toastSlice);

/** @typedef {ReturnType<typeof reducer>} State */
/** @typedef {import('@reduxjs/toolkit').UnknownAction} Action */
/** @typedef {import('redux-observable').Epic<Action, Action, State>} Epic */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<State, unknown, Action>} Dispatch */

/** Makes the Redux store from what the device has saved, and starts its epics. */
export async function openStore() {
  /** @type {import('redux-observable').EpicMiddleware<Action, Action, State>} */
  const epics = createEpicMiddleware();
  const store = configureStore({
    reducer,
    // Immer already freezes the state, and uploads pass through actions as blobs.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware, epics),
    // By default a reply would wait for the next frame before its page began to draw.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
  const [session] = await Promise.all([
    readSavedSession(),
    // Storage that cannot be read must not keep the app from opening.
    finishInterruptedSignOut().catch(() => {}),
  ]);
  if (session) store.dispatch(sessionRestored(session));

  const closed$ = new Subject();
  const allEpics = combineEpics(sessionEpic, connectionEpic, cartEpic, accountEpic);
  epics.run((...streams) => allEpics(...streams).pipe(takeUntil(closed$)));
  function close() {
    closed$.next(null);
    store.dispatch(api.util.resetApiState());
  }
  return { store, close };
}
