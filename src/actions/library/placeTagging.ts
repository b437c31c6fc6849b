import { roundCoordinate } from '@/common/api/weather';
import type { Idea } from '@/common/ideaSchema';
import { formatPlaceName } from '@/src/domain/text/placeName';
import type { Runtime } from '@/src/state/runtime';

import { findIdea, updateIdea } from './updateIdea';
import { tagIdeaWithWeather } from './weather';

export function disablePlaceTagging(runtime: Runtime): void {
  runtime.settingsStore.setState({ placeTagging: 'off' });
}

/** Asks for the location permission, and resolves to whether tagging is on afterwards. */
export async function enablePlaceTagging(runtime: Runtime): Promise<boolean> {
  const isGranted = await runtime.services.geolocation.requestPermission();
  runtime.settingsStore.setState({ placeTagging: isGranted ? 'on' : 'off' });
  return isGranted;
}

/** The idea can have been discarded or deleted while the system was answering. */
function updateIfPresent(runtime: Runtime, ideaId: string, fields: Partial<Idea>): void {
  if (!findIdea(runtime, ideaId)) return;
  updateIdea(runtime, ideaId, (idea) => ({ ...idea, ...fields }));
}

/** Stores where a new idea was made, if tagging is on. It never rejects and shows nothing. */
export async function tagIdeaWithPlace(runtime: Runtime, ideaId: string): Promise<void> {
  if (runtime.settingsStore.getState().placeTagging !== 'on') return;
  const { geolocation } = runtime.services;
  try {
    const position = await geolocation.getCoordinates();
    if (!position) return;
    const coordinates = { lat: roundCoordinate(position.lat), lon: roundCoordinate(position.lon) };
    updateIfPresent(runtime, ideaId, coordinates);
    void tagIdeaWithWeather(runtime, ideaId);
    const address = await geolocation.findAddress(position);
    if (address) updateIfPresent(runtime, ideaId, { placeName: formatPlaceName(address) });
  } catch (error) {
    console.warn(`Finding the place of idea ${ideaId} failed`, error);
  }
}
