export type LoadStatus = 'loading' | 'error' | 'ready';

/** Cached data counts as ready, whatever became of the latest request. */
export function getLoadStatus({
  hasData,
  hasError,
}: {
  hasData: boolean;
  hasError: boolean;
}): LoadStatus {
  if (hasData) return 'ready';
  return hasError ? 'error' : 'loading';
}
