import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { type ApiFixtures, createSignInResult } from '../../dev/inMemory/fixtures';
import { App } from '../App';
import { createTestServices, type TestServices } from './createTestServices';

interface RenderOptions {
  /** A deep-link path, such as `instruments/USD`. */
  path?: string;
  services?: TestServices;
  /** Starts at the age gate, instead of as a guest who has passed it. */
  isFirstLaunch?: boolean;
  fixtures?: Partial<ApiFixtures>;
}

/** Advances the fake clock and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` returns, and each of them can start another request.
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Writes a slice in redux-persist's format: a JSON object of JSON-encoded fields. */
export async function seedPersistedState(sliceName: string, state: object) {
  const entries = Object.entries({ ...state, _persist: { version: 1 } }).map(([field, value]) => [
    field,
    JSON.stringify(value),
  ]);
  await AsyncStorage.setItem(`state.${sliceName}`, JSON.stringify(Object.fromEntries(entries)));
}

export async function seedSignedInUser() {
  await seedPersistedState('session', {
    deviceToken: 'device-token',
    account: createSignInResult(),
  });
}

/** Starts the whole app on stand-in services and waits until it is idle. */
export async function renderApp({
  path = '',
  services = createTestServices(),
  fixtures,
  isFirstLaunch = false,
}: RenderOptions = {}) {
  Object.assign(services.http.fixtures, fixtures);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`rayic://${path}`);
  if (!isFirstLaunch)
    await seedPersistedState('onboarding', { birthDate: '1990-05-17', hasSeenWelcome: true });
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** A cold start that keeps only the persisted state. */
export async function restartApp(options?: RenderOptions) {
  screen.unmount();
  await advanceTime();
  return renderApp(options);
}

export function createOfflineServices() {
  const services = createTestServices();
  services.http.isReachable = false;
  return services;
}

export async function changeAppState(state: 'active' | 'background') {
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
  await advanceTime();
}
