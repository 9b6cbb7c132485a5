/** @import { PayloadAction } from '@reduxjs/toolkit' */
import { createSlice } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { messageOf } from './http';

/**
 * @typedef {{
 *   text: string, isError?: boolean, link?: { label: string, path: string }, undo?: import('@reduxjs/toolkit').UnknownAction,
 * }} Toast
 */

export const toastSlice = createSlice({
  name: 'toast',
  initialState: /** @type {Toast | null} */ (null),
  reducers: {
    toastShown: (_, /** @type {PayloadAction<Toast>} */ { payload }) => payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;

/**
 * For a tap that saves something outside a form: `attempt(archive(id), 'Archived')` tells how
 * it went, and resolves to the reply, or to undefined after a failure.
 */
export function useAttempt() {
  const dispatch = useDispatch();
  /**
   * @template T
   * @param {{ unwrap: () => Promise<T> } | Promise<T>} call
   * @param {string} [doneText]
   */
  async function attempt(call, doneText) {
    try {
      const result = await ('unwrap' in call ? call.unwrap() : call);
      if (doneText) dispatch(toastShown({ text: doneText }));
      return result;
    } catch (error) {
      dispatch(toastShown({ text: messageOf(error), isError: true }));
      return undefined;
    }
  }
  return useCallback(attempt, [dispatch]);
}
