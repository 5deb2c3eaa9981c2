import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiContext } from '../api/baseApi';
import { api } from '../api/generated';
import { addAlarmListeners } from '../modules/alarms/alarmListeners';
import { addQuoteListeners } from '../modules/quotes/quoteListeners';
import { addSessionListeners } from '../modules/session/sessionListeners';
import { selectBearerToken } from '../modules/session/sessionSlice';
import type { Services } from '../services/types';
import { createRootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, ApiContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ApiContext, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ApiContext>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const extraArgument: ApiContext = {
    services,
    getLanguage: () => store.getState().preferences.language,
    getToken: (endpointName) => selectBearerToken(store.getState(), endpointName),
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ApiContext>({
    extra: extraArgument,
  });
  addAlarmListeners(listenerMiddleware.startListening);
  addQuoteListeners(listenerMiddleware.startListening);
  addSessionListeners(listenerMiddleware.startListening);

  const store: AppStore = configureStore({
    reducer: createRootReducer(services.secureStorage),
    // The two development checks walk every shop and quote on each market update.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, which does not come in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}
