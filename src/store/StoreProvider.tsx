import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { useServices } from '../services/ServicesContext';
import { createStore } from './createStore';

/** Renders `children` once the persisted state has been restored. */
export function StoreProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  const [persistor] = useState(() => persistStore(store));

  useEffect(() => {
    // The system may end a backgrounded app before a throttled write is due.
    const subscription = AppState.addEventListener('change', () => void persistor.flush());
    return () => {
      subscription.remove();
      void persistor.flush();
    };
  }, [persistor]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
