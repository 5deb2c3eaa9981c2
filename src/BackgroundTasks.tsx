import { useListInstrumentsQuery, useListRatesQuery, useListShopsQuery } from './api/generated';
import { useAlarmSync } from './modules/alarms/useAlarmSync';
import { useLiveConnection } from './modules/connection/useLiveConnection';
import { usePositionRefresh } from './modules/location/usePositionRefresh';
import { usePushRegistration } from './modules/push/usePushRegistration';
import { useSessionSync } from './modules/session/useSessionSync';
import { useClockTicks } from './modules/time/useClockTicks';

/** Runs what lasts as long as the app does. Renders nothing, so its updates re-render nothing. */
export function BackgroundTasks(): null {
  useListInstrumentsQuery();
  useListRatesQuery();
  useListShopsQuery();
  useLiveConnection();
  useClockTicks();
  usePositionRefresh();
  useSessionSync();
  useAlarmSync();
  usePushRegistration();
  return null;
}
