import { combineReducers } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { alarmsPersistence, alarmsSlice } from '../modules/alarms/alarmsSlice';
import { connectionSlice } from '../modules/connection/connectionSlice';
import { finderPersistence, finderSlice } from '../modules/finder/finderSlice';
import { cataloguePersistence, catalogueSlice } from '../modules/instruments/catalogueSlice';
import { locationSlice } from '../modules/location/locationSlice';
import { onboardingPersistence, onboardingSlice } from '../modules/onboarding/onboardingSlice';
import { ownerPersistence, ownerSlice } from '../modules/owner/ownerSlice';
import { permissionsPersistence, permissionsSlice } from '../modules/permissions/permissionsSlice';
import { preferencesPersistence, preferencesSlice } from '../modules/preferences/preferencesSlice';
import { quotesPersistence, quotesSlice } from '../modules/quotes/quotesSlice';
import { ratesPersistence, ratesSlice } from '../modules/rates/ratesSlice';
import { sessionPersistence, sessionSlice } from '../modules/session/sessionSlice';
import { shopsPersistence, shopsSlice } from '../modules/shops/shopsSlice';
import { clockPersistence, clockSlice } from '../modules/time/clockSlice';
import type { KeyValueStorage } from '../services/types';
import { persistSlice } from './persistSlice';

/** A factory, because each persisted reducer holds the write queue of one store. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it
export function createRootReducer(secureStorage: KeyValueStorage) {
  return combineReducers({
    api: api.reducer,
    connection: connectionSlice.reducer,
    location: locationSlice.reducer,
    alarms: persistSlice(alarmsSlice, alarmsPersistence),
    catalogue: persistSlice(catalogueSlice, cataloguePersistence),
    clock: persistSlice(clockSlice, clockPersistence),
    finder: persistSlice(finderSlice, finderPersistence),
    onboarding: persistSlice(onboardingSlice, onboardingPersistence),
    owner: persistSlice(ownerSlice, ownerPersistence),
    permissions: persistSlice(permissionsSlice, permissionsPersistence),
    preferences: persistSlice(preferencesSlice, preferencesPersistence),
    quotes: persistSlice(quotesSlice, quotesPersistence),
    rates: persistSlice(ratesSlice, ratesPersistence),
    session: persistSlice(sessionSlice, sessionPersistence, secureStorage),
    shops: persistSlice(shopsSlice, shopsPersistence),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
