import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './useIsForeground';

/** Returns query options that poll only while the calling screen is focused in the foreground. */
export function usePollingWhileVisible(intervalMs: number): { pollingInterval: number } {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return { pollingInterval: isFocused && isForeground ? intervalMs : 0 };
}
