import { tokenRejected } from '../../api/baseApi';
import { api } from '../../api/generated';
import { showToast } from '../../components/Toast';
import type { AppStartListening } from '../../store/createStore';
import { selectTranslator } from '../preferences/preferencesSlice';
import { sessionEnded } from './sessionSlice';

export function addSessionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionEnded,
    // Cached responses hold the account's data.
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });

  startListening({
    actionCreator: tokenRejected,
    effect({ payload: token }, { dispatch, getState }) {
      // A late answer to a request of an earlier session must not end the current one.
      if (token !== getState().session.account?.sessionToken) return;
      dispatch(sessionEnded({ isRevoked: true }));
      showToast({ kind: 'error', message: selectTranslator(getState())('account.sessionExpired') });
    },
  });
}
