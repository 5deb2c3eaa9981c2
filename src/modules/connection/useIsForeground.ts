import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Stays true in iOS's `inactive` state, such as under a permission dialog. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isForeground;
}
