import { handleForeground } from '@/src/actions/appLifecycle';
import { openIdea } from '@/src/actions/editor/openIdea';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';
import { setUpTestServer } from '@/test/utilities/testServer';

import { createDraftIdea } from './createIdea';
import { disablePlaceTagging, enablePlaceTagging } from './placeTagging';
import { updateIdea } from './updateIdea';

const WEATHER = { tempC: 18.5, condition: 'cloudy', fetchedAt: expect.any(String) };

const api = setUpTestServer();

async function createIdea({ isOffline }) {
  const { runtime, services } = await launchRuntime(api.createPhone());
  services.geolocation.getCoordinates.mockResolvedValue({ lat: 48.137154, lon: 11.576124 });
  await enablePlaceTagging(runtime);
  api.server.switches.isOffline = isOffline;
  const ideaId = createDraftIdea(runtime, 90);
  updateIdea(runtime, ideaId, (idea) => ({ ...idea, note: { ideaId, body: 'A line' } }));
  await api.waitUntilIdle();
  api.server.switches.isOffline = false;
  return { runtime, services, ideaId, readIdea: () => readStoredIdeas(services)[0] };
}

async function returnToApp(runtime) {
  handleForeground(runtime);
  await api.waitUntilIdle();
}

it('stores the weather of a new idea beside an edit made meanwhile', async () => {
  const { readIdea } = await createIdea({ isOffline: false });

  expect(readIdea()).toMatchObject({ weather: WEATHER, note: { body: 'A line' } });
});

it('asks once, with coordinates of two decimals', async () => {
  const { runtime } = await createIdea({ isOffline: false });

  await returnToApp(runtime);

  expect(api.takeRequests()).toEqual(['GET /weather?lat=48.14&lon=11.58']);
});

describe('after a failed request', () => {
  it('asks for the time of creation at the next launch', async () => {
    const { services, readIdea } = await createIdea({ isOffline: true });

    await launchRuntime(createFakeServices(services));
    await api.waitUntilIdle();

    expect(decodeURIComponent(api.takeRequests().at(-1))).toContain(`at=${readIdea().createdAt}`);
    expect(readIdea().weather).toEqual(WEATHER);
  });

  it('retries when the idea is opened', async () => {
    const { runtime, ideaId, readIdea } = await createIdea({ isOffline: true });

    await api.waitFor(openIdea(runtime, ideaId));

    expect(readIdea().weather).toEqual(WEATHER);
  });

  it('retries only once', async () => {
    const { runtime, readIdea } = await createIdea({ isOffline: true });
    api.server.switches.isOffline = true;
    await returnToApp(runtime);
    api.server.switches.isOffline = false;

    await returnToApp(runtime);

    expect(readIdea().weather).toBeNull();
  });

  it('does not retry after 24 hours', async () => {
    const { runtime, readIdea } = await createIdea({ isOffline: true });
    jest.setSystemTime(Date.now() + 24 * 3_600_000);

    await returnToApp(runtime);

    expect(readIdea().weather).toBeNull();
  });

  it('does not retry once place and weather are turned off', async () => {
    const { runtime, readIdea } = await createIdea({ isOffline: true });
    disablePlaceTagging(runtime);

    await returnToApp(runtime);

    expect(readIdea().weather).toBeNull();
  });
});
