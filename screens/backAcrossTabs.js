/** @import { Router, ParamListBase, StackNavigationState } from '@react-navigation/native' */
import { addressBarPath } from '../src/platform/addressBar';
import { screenAt } from './screens';

/**
 * The browser's Back reaches the stack in view first, which would drop its top page even when the
 * step to undo is a change of tab. By then the address has changed, and tells which it is.
 * @param {import('./PageStack').Screen} screen
 */
export const backAcrossTabs =
  (screen) =>
  /**
   * @template {import('@react-navigation/native').NavigationAction} Action
   * @param {Router<StackNavigationState<ParamListBase>, Action>} router
   * @returns {Partial<typeof router>}
   */
  (router) => ({
    getStateForAction(state, action, options) {
      // A page's own Back button names its source.
      const path = action.type === 'GO_BACK' && !action.source && addressBarPath();
      const isForTabs = path && screenAt(path) !== screen;
      return isForTabs ? null : router.getStateForAction(state, action, options);
    },
  });
