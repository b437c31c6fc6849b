import { screen } from 'expo-router/testing-library';

import { readText } from '@/src/storage/files';

import type { FakeServices } from '../fakes/createFakeServices';
import { enterText, listFeedNames, renderFeed, selectMenuItem } from '../utilities/feedInput';
import {
  advanceTime,
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../utilities/renderApp';
import { createSineSignal, measurePeak, sampleSignal } from '../utilities/signals';
import { readStoredIdeas, type IdeaDescription } from '../utilities/storedIdeas';

const WEATHER = { tempC: 3.6, condition: 'drizzle', fetchedAt: '2024-01-30T00:00:00.000Z' };

async function renderDetails(description: IdeaDescription = {}, others: IdeaDescription[] = []) {
  const { services } = await renderFeed([description, ...others]);
  await selectMenuItem('Night Drive', 'Idea Details');
  return services;
}

async function closeSheet() {
  await pressButton('Close');
  await advanceTimers(500);
}

describe('cover', () => {
  async function choosePhoto(services: FakeServices, photo: string) {
    services.photos.nextPhoto = photo;
    await pressButton('Change cover');
    await pressButton('Choose Photo');
  }

  function readPhotos({ fileSystem }: FakeServices) {
    const uris = fileSystem.listFileUris().filter((uri) => /\.(jpg|heic)$/.test(uri));
    return uris.map((uri) => readText(fileSystem, uri));
  }

  it('shows the photo in the feed after a restart', async () => {
    const services = await renderDetails();
    await choosePhoto(services, 'skyline');
    await restartApp(services);
    expect(screen.getByTestId('cover-photo')).toBeOnTheScreen();
  });

  it('keeps only the scaled copy of the latest photo', async () => {
    const services = await renderDetails();
    await choosePhoto(services, 'skyline');
    await choosePhoto(services, 'studio');
    expect(readPhotos(services)).toEqual(['studio at 1080']);
  });

  it('returns to the generated cover', async () => {
    await choosePhoto(await renderDetails(), 'skyline');
    await pressButton('Change cover');
    await pressButton('Remove Photo');
    expect(screen.getByTestId('cover-waveform')).toBeOnTheScreen();
  });

  it('saves an idea whose only content is a photo', async () => {
    const services = await renderApp();
    await pressButton('New idea');
    await pressButton('REC');
    await advanceTime(services, 1);
    await pressButton('Stop recording');
    await pressButton('Idea menu');
    await pressButton('Idea Details');
    await choosePhoto(services, 'skyline');
    expect(readStoredIdeas(services)).toMatchObject([{ coverUri: expect.any(String), clips: [] }]);
  });

  it('stores a photo from the camera', async () => {
    const services = await renderDetails();
    const pickPhoto = jest.spyOn(services.photos, 'pickPhoto');
    services.photos.nextPhoto = 'booth';
    await pressButton('Change cover');
    await pressButton('Take Photo');
    expect(pickPhoto).toHaveBeenCalledWith('camera');
    expect(readPhotos(services)).toEqual(['booth at 1080']);
  });

  it('links to the system settings when the camera is denied', async () => {
    const services = await renderDetails();
    services.photos.isCameraAllowed = false;
    await pressButton('Change cover');
    await pressButton('Take Photo');
    await pressButton('Open Settings');
    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('tags', () => {
  it('adds typed tags once each, also when the sheet is closed without "Add"', async () => {
    const services = await renderDetails({ tags: ['hook'] });
    await pressButton('Tags');
    await enterText('New tag', '#Hook, Drill #dark');
    await closeSheet();
    expect(readStoredIdeas(services)[0].tags).toEqual(['hook', 'drill', 'dark']);
  });

  it("suggests another idea's tag", async () => {
    const services = await renderDetails({}, [{ name: 'Uptown', tags: ['boombap'] }]);
    await pressButton('Tags');
    await pressButton('Add #boombap');
    expect(readStoredIdeas(services)[0].tags).toEqual(['boombap']);
  });

  it('removes a tag', async () => {
    const services = await renderDetails({ tags: ['hook', 'rnb'] });
    await pressButton('Tags');
    await pressButton('Remove #hook');
    expect(readStoredIdeas(services)[0].tags).toEqual(['rnb']);
  });
});

it('changes the tempo', async () => {
  await renderDetails();
  await pressButton(/^Tempo/);
  await enterText('BPM', '92.5');
  await closeSheet();
  expect(screen.getByText('92.5 BPM · 4/4')).toBeOnTheScreen();
});

it('returns to a silent feed after deleting the idea that plays in the editor', async () => {
  const samples = sampleSignal(createSineSignal(220, 0.5), 2);
  const { services } = await renderFeed([
    { lanes: [{ clips: [{ samples }] }] },
    { name: 'Uptown' },
  ]);
  await pressButton(/^Night Drive/);
  await pressButton('Play');
  await pressButton('Idea menu');
  await pressButton('Idea Details');
  await pressButton('Delete Idea');
  await pressButton('Delete');
  await advanceTime(services, 0.5);
  expect(listFeedNames()).toEqual(['Uptown']);
  expect(measurePeak(services.audioOutput.getPlayedAudio().left.subarray(-2000))).toBe(0);
});

describe('place and weather', () => {
  async function recordIdea(services: FakeServices) {
    await pressButton('Record now');
    await advanceTime(services, 0.5);
    await pressButton('Stop recording');
    return readStoredIdeas(services)[0];
  }

  async function acceptOffer() {
    const { services } = await renderFeed([{}]);
    await pressButton('Turn on');
    return services;
  }

  it('shows both', async () => {
    await renderDetails({ placeName: 'Kreuzberg, Berlin', weather: WEATHER });
    expect(screen.getByText('Kreuzberg, Berlin')).toBeOnTheScreen();
    expect(screen.getByText('4 °C, drizzle')).toBeOnTheScreen();
  });

  it('removes both with the coordinates', async () => {
    const services = await renderDetails({ lat: 52.5, lon: 13.42, weather: WEATHER });
    await pressButton('Remove place and weather');
    await pressButton('Remove');
    expect(readStoredIdeas(services)).toMatchObject([{ lat: null, lon: null, weather: null }]);
  });

  it('does not read the position before the user turns it on', async () => {
    const services = await renderApp();
    await recordIdea(services);
    expect(services.geolocation.getCoordinates).not.toHaveBeenCalled();
  });

  it('gives a new idea the place and rounded coordinates', async () => {
    const idea = await recordIdea(await acceptOffer());
    expect(idea).toMatchObject({ placeName: 'Kreuzberg, Berlin', lat: 52.5, lon: 13.42 });
  });

  it.each([
    ['never arrives', () => new Promise<null>(() => {})],
    ['is denied', async () => null],
  ])('records without a place when the position %s', async (_, getCoordinates) => {
    const services = await acceptOffer();
    services.geolocation.getCoordinates.mockImplementation(getCoordinates);
    expect(await recordIdea(services)).toMatchObject({ placeName: null, takes: [{}] });
  });

  it('does not repeat a dismissed offer', async () => {
    const { services } = await renderFeed([{}]);
    await pressButton('Dismiss');
    await restartApp(services);
    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });

  it('stays off in Settings when the permission is denied', async () => {
    const services = await renderApp(undefined, '/settings');
    services.geolocation.requestPermission.mockResolvedValue(false);
    await pressControl('switch', 'Place and weather, Added to new ideas');
    await pressButton('Cancel');
    expect(screen.getByRole('switch', { name: /^Place and weather/ })).not.toBeChecked();
  });
});
