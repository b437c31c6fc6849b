import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { RuntimeProvider } from '@/src/components/RuntimeProvider';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { advanceAudio } from './advanceAudio';

const TIME_STEP_SEC = 0.25;
const FRAME_MS = 17;
/** Lets a change pass from the UI thread to React and back. */
export const PROPAGATION_MS = 50;

let isAppRendered = false;

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the audio hardware and the timers together. */
export async function advanceTime(services: FakeServices, durationSec: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += TIME_STEP_SEC) {
    const stepSec = Math.min(TIME_STEP_SEC, durationSec - elapsedSec);
    act(() => advanceAudio(services, stepSec));
    await advanceTimers(stepSec * 1000);
  }
}

// Reanimated stops its frame callbacks in timers, which the next test's fake clock would discard.
afterEach(async () => {
  if (!isAppRendered) return;
  isAppRendered = false;
  cleanup();
  await advanceTimers(FRAME_MS);
  // React Native's mocks record each call, which would keep every rendered tree in memory.
  jest.clearAllMocks();
});

/** Mounts the real routes on fake services, with fake timers. */
export async function renderApp(services = createFakeServices(), initialUrl = '/') {
  function Wrapper({ children }: { children: ReactNode }) {
    return <RuntimeProvider services={services}>{children}</RuntimeProvider>;
  }
  renderRouter('./app', { initialUrl, wrapper: Wrapper });
  isAppRendered = true;
  await advanceTimers();
  return services;
}

/** Unmounts the app and starts it again on the same storage. Returns the new services. */
export async function restartApp(services: FakeServices, initialUrl = '/') {
  screen.unmount();
  await advanceTimers();
  return renderApp(createFakeServices(services), initialUrl);
}

/** Waits for the button with that accessible name, presses it, and lets its action run. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTimers();
}

export async function pressControl(role: 'radio' | 'switch' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(PROPAGATION_MS);
}
