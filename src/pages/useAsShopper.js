import { useStore } from 'react-redux';
import { selectUser } from '../state/session';
import { usePageNavigation } from './navigation';

/**
 * For a tap that needs an account. A guest is shown sign-in, and the tap completes when they
 * come back signed in.
 */
export function useAsShopper() {
  const store = /** @type {import('redux').Store<import('../state/store').State>} */ (useStore());
  const navigation = usePageNavigation();
  const isSignedIn = () => selectUser(store.getState()) !== null;

  return (/** @type {() => unknown} */ act) => {
    if (isSignedIn()) return void act();
    const stopWaiting = navigation.addListener('focus', () => {
      stopWaiting();
      if (isSignedIn()) act();
    });
    navigation.navigate('SignIn');
  };
}
