import { z } from 'zod';

import type { Idea } from '@/common/ideaSchema';
import type { Runtime } from '@/src/state/runtime';
import { logApiFailure } from '@/src/sync/apiRequest';
import { fetchWeather } from '@/src/sync/publicApi';

import { findIdea, updateIdea } from './updateIdea';
import { waitForLibrary } from './waitForLibrary';

const RETRY_PERIOD_MS = 24 * 60 * 60 * 1000;
/** Holds the ids of the ideas that have not used their one retry. */
const RETRY_IDS_KEY = 'weather-retry-ids';

async function readRetryIds({ services }: Runtime): Promise<string[]> {
  const json = await services.keyValueStore.getItem(RETRY_IDS_KEY);
  return z.array(z.string()).parse(JSON.parse(json ?? '[]'));
}

function needsWeather(idea: Idea | undefined): idea is Idea & { lat: number; lon: number } {
  if (!idea || idea.weather || idea.lat === null || idea.lon === null) return false;
  return Date.now() - Date.parse(idea.createdAt) < RETRY_PERIOD_MS;
}

function writeRetryIds(runtime: Runtime, ideaIds: string[]): Promise<void> {
  const currentIds = ideaIds.filter((id) => needsWeather(findIdea(runtime, id)));
  return runtime.services.keyValueStore.setItem(RETRY_IDS_KEY, JSON.stringify(currentIds));
}

async function storeWeather(runtime: Runtime, ideaId: string, isRetry: boolean): Promise<void> {
  const idea = findIdea(runtime, ideaId);
  if (!needsWeather(idea) || runtime.settingsStore.getState().placeTagging !== 'on') return;
  const query = { lat: idea.lat, lon: idea.lon, at: isRetry ? idea.createdAt : undefined };
  const response = await fetchWeather(runtime.services.httpClient, query);
  const weather = { ...response, fetchedAt: new Date().toISOString() };
  // The idea or its place can have been deleted during the request.
  if (!needsWeather(findIdea(runtime, ideaId))) return;
  updateIdea(runtime, ideaId, (latest) => ({ ...latest, weather }));
}

/** Stores the weather at a new idea's coordinates. It never rejects and shows nothing. */
export async function tagIdeaWithWeather(runtime: Runtime, ideaId: string): Promise<void> {
  try {
    await writeRetryIds(runtime, [...(await readRetryIds(runtime)), ideaId]);
    await storeWeather(runtime, ideaId, false);
  } catch (error) {
    logApiFailure(error);
  }
}

/** Uses the one retry of `ideaId`, or of every idea that still lacks its weather. Never rejects. */
export async function retryWeather(runtime: Runtime, ideaId?: string): Promise<void> {
  if (ideaId && !needsWeather(findIdea(runtime, ideaId))) return;
  try {
    await waitForLibrary(runtime);
    const retryIds = await readRetryIds(runtime);
    const dueIds = retryIds.filter((id) => !ideaId || id === ideaId);
    if (dueIds.length === 0) return;
    const remainingIds = retryIds.filter((id) => !dueIds.includes(id));
    await writeRetryIds(runtime, remainingIds);
    await Promise.all(dueIds.map((id) => storeWeather(runtime, id, true)));
  } catch (error) {
    logApiFailure(error);
  }
}
