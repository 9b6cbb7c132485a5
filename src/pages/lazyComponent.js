import { useEffect, useState } from 'react';
import { Skeleton } from '../components/Skeleton';
import { loadSharedCode } from '../platform/sharedCode';

/**
 * A component whose code the website fetches apart from the rest. `React.lazy` would show its
 * fallback even for code that has been preloaded, and would remember a failure for good.
 * A failure is thrown to the nearest `CrashBoundary`, whose retry fetches again.
 * @template {string} Name
 * @template {object} Props
 * @param {Name} name
 * @param {() => Promise<Record<Name, React.ComponentType<Props>>>} importModule
 * @returns {React.ComponentType<Props> & { preload: () => Promise<void> }}
 */
export function lazyComponent(name, importModule) {
  /** @type {React.ComponentType<Props> | undefined} */
  let Loaded;
  /** @type {Promise<void> | undefined} */
  let loading;
  // What another lazy script imports is part of the shared code, and has no script of its own.
  const preload = () =>
    (loading ??= loadSharedCode()
      .then(importModule)
      .then((module) => void (Loaded = module[name]))
      .finally(() => (loading = undefined)));

  /** @param {Props} props */
  function Lazy(props) {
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

  return Object.assign(Lazy, { preload });
}
