import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/app-providers';
import { createRuntime } from '@/stores/runtime';

import type { TestRuntime } from './test-runtime';
import { createTestServices, type TestServices } from './test-services';
import { loadSeed } from '../../dev/scenarios/load-scenario';
import type { SeedData } from '../../dev/scenarios/seed-data';

interface RenderOptions {
  /** Omit it for a fresh install, or to keep what `services.storage` already holds. */
  seed?: SeedData;
  services?: TestServices;
  path?: string;
}

/** Renders the real routes with every effect running, on fake timers. */
export async function renderApp({
  seed,
  services = createTestServices(),
  path = '/',
}: RenderOptions = {}): Promise<TestRuntime> {
  if (seed) await loadSeed(services, seed);
  const runtime = { ...createRuntime(services), services };
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await flushUpdates();
  await flushUpdates();
  return runtime;
}

export async function relaunchApp(runtime: TestRuntime, path = '/') {
  await runtime.repository.flush();
  screen.unmount();
  return renderApp({ services: runtime.services, path });
}

/** Runs promises, effects and short animations. The app's clock does not move. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(250));
}

/** Moves the app's clock and the timers together. */
export async function advanceTime(runtime: TestRuntime, durationMs: number) {
  runtime.services.clock.timestamp += durationMs;
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function enterForeground(runtime: TestRuntime) {
  act(() => runtime.services.lifecycle.emitForeground());
  await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
