import { useCallback } from 'react';

import { addTagTypes, api } from '../../api/generated';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { resyncStarted } from './connectionSlice';

/** Repeats unsent writes and refetches every query in use. Resolves when the queries have settled. */
export function refetchQueries(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(resyncStarted());
    dispatch(api.util.invalidateTags([...addTagTypes]));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}

export function useRefetch(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(refetchQueries()), [dispatch]);
}
