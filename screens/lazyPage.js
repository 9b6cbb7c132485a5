/** @import { PageComponent, PageEntry } from './PageStack' */
import { useEffect, useState } from 'react';
import { Skeleton } from '../src/components/Skeleton';
import { loadSharedCode } from '../src/platform/sharedCode';

/**
 * A page whose code the website fetches apart from the rest. `React.lazy` would show its fallback
 * even for code that has been preloaded, and would remember a failure for good.
 * @template {string} Name
 * @param {Name} name
 * @param {() => Promise<Record<Name, PageComponent>>} importPage
 * @returns {Pick<PageEntry, 'Page' | 'preload'>}
 */
export function lazyPage(name, importPage) {
  /** @type {PageComponent | undefined} */
  let Loaded;
  /** @type {Promise<void> | undefined} */
  let loading;
  // A page that another page imports is part of the shared code, and has no script of its own.
  const preload = () =>
    (loading ??= loadSharedCode()
      .then(importPage)
      .then((module) => void (Loaded = module[name]))
      .finally(() => (loading = undefined)));

  /** @param {import('../src/pages/navigation').PageProps} props */
  function Page(props) {
    const [{ Shown, error }, setOutcome] = useState({ Shown: Loaded, error: null });
    useEffect(() => {
      if (Shown) return;
      preload().then(
        () => setOutcome({ Shown: Loaded, error: null }),
        (failure) => setOutcome({ Shown: undefined, error: failure }),
      );
    }, [Shown]);
    if (error) throw error;
    return Shown ? <Shown {...props} /> : <Skeleton />;
  }

  return { Page, preload };
}
