import { useLinkTo, useNavigation, usePreventRemove } from '@react-navigation/native';
import { startTransition, useEffect, useLayoutEffect } from 'react';
import { useConfirm } from '../components/Confirm';

/**
 * A page's params are text, because they are also its URL. `screens/` names the pages.
 * @typedef {Record<string, Record<string, string | undefined> | undefined>} Pages
 * @typedef {import('@react-navigation/stack').StackNavigationProp<Pages>} Navigation
 * @typedef {{ navigation: Navigation, route: { params?: Record<string, string | undefined> } }} PageProps
 */

/** Every shopper's page is in each tab's stack, so `navigate('Order', { id })` works anywhere. */
export const usePageNavigation = () =>
  /** @type {Navigation} */ (/** @type {unknown} */ (useNavigation()));

/** Opens a path, such as a notice's link, or another tab: `/`, `/search`, `/cart`. */
export const useOpenPath = useLinkTo;

/**
 * Sets the title in the header and the browser's tab, once it is known.
 * @param {string | undefined} title
 * @param {{ inHeader?: boolean }} [options] Leave it out of the header if the page shows it.
 */
export function usePageTitle(title, { inHeader = true } = {}) {
  const navigation = usePageNavigation();
  useLayoutEffect(() => {
    if (!title) return;
    if (inHeader) navigation.setOptions({ title, headerTitle: title });
    // The page need not wait for a title that only the browser's tab shows.
    else startTransition(() => navigation.setOptions({ title, headerTitle: '' }));
  }, [navigation, title, inHeader]);
}

/** A tab stays mounted, while staff or another device change what it shows. @param {() => unknown} refetch */
export function useRefetchOnReturn(refetch) {
  const navigation = usePageNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}

/** Asks before leaving a form with unsaved changes. @param {boolean} hasUnsavedChanges */
export function useDiscardQuestion(hasUnsavedChanges) {
  const navigation = usePageNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const agreed = await confirm({
      title: 'Discard your changes?',
      text: "What you typed hasn't been saved.",
      yes: 'Discard',
      no: 'Keep editing',
      isDangerous: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}
