import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
  persistReducer,
} from 'redux-persist';
import { z } from 'zod';

import type { KeyValueStorage } from '../services/types';

export interface PersistOptions<State> extends Pick<PersistConfig<State>, 'transforms'> {
  /** The fields to store. A stored field that fails its schema returns to its initial value. */
  fields: { [Field in keyof State]?: z.ZodType<State[Field]> };
  /** Raise it, and add a migration to that version, when the format of a field changes. */
  version: number;
  migrations?: MigrationManifest;
  /**
   * Only for a slice with one frequently changing field: redux-persist serialises one field per
   * interval and writes when none is pending, so two such fields would never be written.
   */
  throttleMs?: number;
}

/** Stores the slice under a key of its own, so that damage to one entry affects no other. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  { fields, version, migrations = {}, throttleMs, transforms }: PersistOptions<State>,
  storage: KeyValueStorage = AsyncStorage,
): Reducer<State> {
  const schemasByField: Record<string, z.ZodType | undefined> = fields;
  const runMigrations = createMigrate(migrations);

  const config: PersistConfig<State> = {
    key: slice.name,
    // The default prefix ends in a colon, which SecureStore does not allow in a key.
    keyPrefix: 'state.',
    storage,
    whitelist: Object.keys(fields),
    version,
    throttle: throttleMs,
    transforms,
    // The default gives up on a slow read after 5 s and then overwrites the stored state.
    timeout: 0,
    async migrate(storedState) {
      const state = await runMigrations(storedState, version);
      const validEntries = Object.entries(state ?? {}).filter(
        ([field, value]) => schemasByField[field]?.safeParse(value).success,
      );
      return state && { ...Object.fromEntries(validEntries), _persist: state._persist };
    },
  };
  // The wrapper's own `_persist` field is of no concern to selectors.
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
