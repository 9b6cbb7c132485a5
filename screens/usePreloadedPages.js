import { useEffect } from 'react';
import { useUser } from '../src/state/session';
import { SignInForm } from './Guard';
import { SCREENS } from './screens';

/** Lets the first page draw and ask for its photos first. */
const PRELOAD_DELAY_MS = 800;

/** Loads the code of every page that this person can open, so that no tap waits for it. */
export function usePreloadedPages() {
  const isStaff = useUser()?.isStaff;
  useEffect(() => {
    const screens = SCREENS.filter(({ isForStaff }) => isStaff || !isForStaff);
    const pages = screens.flatMap((screen) => Object.values(screen.pages).map(({ Page }) => Page));
    // A page that fails here tries again when it is opened.
    const preloadAll = () =>
      [...pages, SignInForm].forEach(({ preload }) => preload?.().catch(() => {}));
    const timer = setTimeout(preloadAll, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isStaff]);
}
