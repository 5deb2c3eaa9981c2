import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import type { MarketFixtures } from '../../dev/inMemory/fixtures';
import { App } from '../App';
import { createTestServices, type TestServices } from './createTestServices';

interface RenderOptions {
  /** A deep-link path, such as `instruments/USD`. */
  path?: string;
  services?: TestServices;
  fixtures?: Partial<MarketFixtures>;
}

/** Advances the fake clock and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` returns, and each of them can start another request.
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Starts the whole app on stand-in services and waits until it is idle. */
export async function renderApp({
  path = '',
  services = createTestServices(),
  fixtures,
}: RenderOptions = {}) {
  Object.assign(services.http.fixtures, fixtures);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`rayic://${path}`);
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
