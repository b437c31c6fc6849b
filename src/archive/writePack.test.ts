import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createPackBytes, getMediaUri, storeSong, unzipFiles } from '@/test/utilities/archives';

async function readPack(bytes: Uint8Array) {
  const { 'manifest.json': manifest, ...media } = await unzipFiles(bytes);
  return { idea: JSON.parse(manifest.toString()).idea, fileNames: Object.keys(media) };
}

describe('writePack', () => {
  it('carries only the cover and the audio that clips use', async () => {
    const services = createFakeServices();
    const idea = storeSong(services);

    const { fileNames } = await readPack(await createPackBytes(services, idea));

    const [, usedTake, beat] = idea.audioFiles;
    expect(fileNames).toEqual([usedTake.localPath, beat.localPath, 'cover-1.jpg']);
  });

  it.each([
    [false, '', 1],
    [true, 'Try it an octave up', 2],
  ])(
    'with includesExtras %s has the note "%s" and %i takes',
    async (includesExtras, body, takeCount) => {
      const services = createFakeServices();

      const bytes = await createPackBytes(services, storeSong(services), includesExtras);

      const { note, takes } = (await readPack(bytes)).idea;
      expect([note.body, takes.length]).toEqual([body, takeCount]);
    },
  );

  it('carries no location, library or account data', async () => {
    const services = createFakeServices();
    const idea = storeSong(services, {
      lat: 48.137,
      lon: 11.575,
      placeName: 'Schwabing',
      weather: { tempC: 4, condition: 'drizzle', fetchedAt: '2020-03-15T12:00:00.000Z' },
      folderId: '01970000-0000-7000-8000-00000000f01d',
      tags: ['unreleased'],
    });
    const audioFiles = idea.audioFiles.map((file) => ({ ...file, remoteKey: 'uploaded-key' }));

    const bytes = await createPackBytes(
      services,
      { ...idea, audioFiles, syncState: 'synced' },
      true,
    );

    const locationValues = ['48.137', '11.575', 'Schwabing', 'drizzle'];
    const privateValues = [
      ...locationValues,
      idea.id,
      idea.folderId,
      'unreleased',
      'synced',
      'uploaded-key',
    ];
    expect(privateValues.filter((value) => Buffer.from(bytes).includes(value))).toEqual([]);
  });

  it('omits the clips of an audio file that is missing', async () => {
    const services = createFakeServices();
    const idea = storeSong(services);
    services.fileSystem.remove(getMediaUri(services, idea, idea.audioFiles[2].localPath));

    const pack = await readPack(await createPackBytes(services, idea));

    expect(pack.idea.clips).toEqual([idea.clips[0]]);
  });

  it('rejects an idea that could not be opened', async () => {
    const services = createFakeServices();
    const idea = storeSong(services, { name: 'x'.repeat(10_001) });

    await expect(createPackBytes(services, idea)).rejects.toMatchObject({ reason: 'overLimit' });
  });
});
