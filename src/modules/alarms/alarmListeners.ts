import { randomUUID } from 'expo-crypto';

import { api } from '../../api/generated';
import { showToast } from '../../components/Toast';
import type { AppStartListening, AppThunk } from '../../store/createStore';
import type { RootState } from '../../store/rootReducer';
import { getInstrumentLabels } from '../instruments/instrumentLabels';
import { selectTranslator } from '../preferences/preferencesSlice';
import { selectIsPushActive } from '../push/pushPermission';
import { isSignInFulfilled, selectUserId } from '../session/sessionSlice';
import { queueEdit } from './alarmEdits';

/** A new device id owns nothing on the server, so a guest's stored alarms are created again. */
function requeueGuestData(): AppThunk {
  return (dispatch, getState) => {
    if (selectUserId(getState())) return;
    const { alarmsById, isSpikeAlertEnabledByCode } = getState().alarms.confirmed;
    for (const alarm of Object.values(alarmsById))
      dispatch(queueEdit({ alarm: { ...alarm, id: randomUUID() } }));
    for (const [instrumentCode, enabled] of Object.entries(isSpikeAlertEnabledByCode))
      dispatch(queueEdit({ subscription: { instrumentCode, enabled } }));
  };
}

function announceNewTriggers(state: RootState, previousState: RootState): void {
  const t = selectTranslator(state);
  for (const alarm of Object.values(state.alarms.confirmed.alarmsById)) {
    const wasActive = previousState.alarms.confirmed.alarmsById[alarm.id]?.state === 'active';
    const instrument = state.catalogue.instruments.find(
      ({ code }) => code === alarm.instrumentCode,
    );
    if (wasActive && alarm.state === 'triggered' && instrument) {
      const { name } = getInstrumentLabels(instrument, state.preferences.language, t);
      showToast({ kind: 'info', message: t('alarms.reachedMessage', { name }) });
    }
  }
}

export function addAlarmListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, _state, previousState) =>
      api.endpoints.registerDevice.matchFulfilled(action) && !previousState.session.deviceToken,
    effect: (_action, { dispatch }) => dispatch(requeueGuestData()),
  });

  startListening({
    matcher: isSignInFulfilled,
    effect({ payload: { pausedAlarmCount: count } }, { getState }) {
      if (count > 0)
        showToast({
          kind: 'info',
          message: selectTranslator(getState())('alarms.pausedOnSignIn', { count }),
        });
    },
  });

  startListening({
    // With notifications on, the push itself is the one message.
    predicate: (_action, state, previousState) =>
      state.alarms.confirmed !== previousState.alarms.confirmed && !selectIsPushActive(state),
    effect: (_action, { getState, getOriginalState }) =>
      announceNewTriggers(getState(), getOriginalState()),
  });
}
