import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { Touchable } from './Touchable';

/**
 * @template Data
 * @typedef {{ data?: Data, currentData?: Data, error?: unknown, isFetching: boolean, refetch: () => unknown }} Loading
 */

/**
 * Shows a query's data, even beside an error; else a skeleton; else the way to retry.
 * @template Data
 * @param {{ query: Loading<Data>, skeleton?: React.ReactNode, children: (data: Data) => React.ReactNode }} props
 */
export function Loadable({ query, skeleton = <Skeleton />, children }) {
  const { error, isFetching, refetch } = query;
  const hasFailed = Boolean(error) && !isFetching;
  // `data` may be that of the previous arguments, which is worth showing only while the new loads.
  const data = hasFailed ? query.currentData : query.data;
  if (data !== undefined) return children(data);
  return hasFailed ? <LoadFailure error={error} onRetry={refetch} /> : skeleton;
}

/** @param {{ error: unknown, onRetry: () => unknown }} props */
export function LoadFailure({ error, onRetry }) {
  const { status, message } = /** @type {{ status?: number, message?: string }} */ (error);
  if (status === 404) return <EmptyState icon="help-outline" title="Nothing here" text={message} />;
  return (
    <Touchable onPress={() => onRetry()} style={{ flexGrow: 1 }}>
      <EmptyState icon="refresh" title="Couldn't load, tap to retry" text={message} />
    </Touchable>
  );
}
