import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { PermissionName, PermissionStatus } from '../../services/types';
import type { AppThunk } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';

type PermissionsState = Record<PermissionName, PermissionStatus>;

const initialState: PermissionsState = { location: 'undetermined', notifications: 'undetermined' };

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionReported(
      state,
      {
        payload: { name, status },
      }: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) {
      // Only a request reveals a refusal on Android, so a later check must not erase it.
      if (state[name] !== 'denied' || status === 'granted') state[name] = status;
    },
  },
});

const { permissionReported } = permissionsSlice.actions;
const statusSchema = z.enum(['undetermined', 'granted', 'denied']);

export const permissionsPersistence: PersistOptions<PermissionsState> = {
  version: 1,
  fields: { location: statusSchema, notifications: statusSchema },
};

/** Resolves to whether the permission is granted. Never shows a dialog. */
export function checkPermission(name: PermissionName): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.permissions.checkPermission(name);
    dispatch(permissionReported({ name, status }));
    return status === 'granted';
  };
}

/** Resolves to whether the permission is granted, after the system dialog if one is due. */
export function requestPermission(name: PermissionName): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.permissions.requestPermission(name);
    dispatch(permissionReported({ name, status }));
    return status === 'granted';
  };
}

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useAppSelector((state) => state.permissions[name]);
}
