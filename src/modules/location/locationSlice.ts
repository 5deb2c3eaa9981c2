import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DevicePosition } from '../../services/types';
import type { AppThunk } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';
import { checkPermission, requestPermission } from '../permissions/permissionsSlice';

interface LocationState {
  /** Held in memory only: it is neither persisted nor sent to the server. */
  position: DevicePosition | null;
  isUnavailable: boolean;
}

const initialState: LocationState = { position: null, isUnavailable: false };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationResolved: (_state, { payload }: PayloadAction<LocationState>) => payload,
  },
});

/** Reads the position if permitted. Only `shouldPrompt` allows the permission dialog. */
export function locateDevice({
  shouldPrompt,
}: {
  shouldPrompt: boolean;
}): AppThunk<Promise<DevicePosition | null>> {
  return async (dispatch, _getState, { services }) => {
    const isGranted = await dispatch(
      shouldPrompt ? requestPermission('location') : checkPermission('location'),
    );
    const position = isGranted ? await services.location.getPosition() : null;
    const isUnavailable = shouldPrompt && isGranted && !position;
    dispatch(locationSlice.actions.locationResolved({ position, isUnavailable }));
    return position;
  };
}

export function usePosition(): DevicePosition | null {
  return useAppSelector((state) => state.location.position);
}
