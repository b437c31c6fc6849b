import { startApp } from '@/src/actions/appLifecycle';
import { openIdea } from '@/src/actions/editor/openIdea';
import { createRuntime } from '@/src/state/runtime';

import { createFakeServices } from '../fakes/createFakeServices';
import { storeIdea, type IdeaDescription } from './storedIdeas';

/** Starts the app without its screens. Timers are fake, and run only when the test runs them. */
export async function launchRuntime(services = createFakeServices()) {
  jest.useFakeTimers();
  const runtime = createRuntime(services);
  startApp(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return { runtime, services };
}

/** Starts the app without its screens, with one stored idea that is open. */
export async function launchWithOpenIdea(
  description: IdeaDescription = {},
  services = createFakeServices(),
) {
  const idea = storeIdea(services, description);
  const { runtime } = await launchRuntime(services);
  await openIdea(runtime, idea.id);
  return { runtime, services, idea };
}
