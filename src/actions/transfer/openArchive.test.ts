import { addFolder, selectFolder } from '@/src/actions/library/folders';
import { readBytes, STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  createPackBytes,
  editZip,
  editZipJson,
  getMediaUri,
  renderStoredIdea,
  rezipLikeMac,
  rezipLikeWindows,
  setDeclaredSize,
  storeSong,
  unzipFiles,
  zipFiles,
} from '@/test/utilities/archives';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';
import { cancelAtProgress, launchPhone, openBytes } from '@/test/utilities/transfers';

const sender = createFakeServices();
const song = storeSong(sender);
const beatName = song.audioFiles[2].localPath;
let pack: Uint8Array;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  pack = await createPackBytes(sender, song);
});

function editPackIdea(edit: (idea: any) => unknown) {
  return editZipJson(pack, 'manifest.json', ({ idea }) => edit(idea));
}

function repeatRecord(record: object, length: number) {
  return Array.from({ length }, (_, index) => ({ ...record, id: `record${index}` }));
}

function flipAudioBit() {
  const bytes = Buffer.from(pack);
  bytes[bytes.indexOf('RIFF') + 1000] ^= 1;
  return bytes;
}

function saveManifestLikeNotepad() {
  return editZip(pack, (files) => {
    const text = JSON.stringify(JSON.parse(files['manifest.json'].toString()), null, 2);
    files['manifest.json'] = Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`);
  });
}

/** Sets a 16-bit field of the first entry in the central directory. */
function setCentralField(fieldOffset: number, value: number) {
  const bytes = Buffer.from(pack);
  bytes.writeUInt16LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

async function createZipBomb() {
  const files = await unzipFiles(pack);
  const paddedBeat = Buffer.concat([files[beatName]], 1_000_000);
  const bytes = await zipFiles({ ...files, [beatName]: paddedBeat }, { compression: 'DEFLATE' });
  return setDeclaredSize(bytes, beatName, 'uncompressed', files[beatName].length);
}

describe('a valid pack', () => {
  it.each([
    ['as written', 'Song.sixteens', () => pack],
    ['renamed .zip', 'Song.zip', () => pack],
    ['renamed .bin', 'Song.bin', () => pack],
    ['renamed .wav', 'Song.wav', () => pack],
    ['zipped again on a Mac', 'Song.zip', () => rezipLikeMac(pack)],
    ['zipped again on Windows', 'Song.zip', () => rezipLikeWindows(pack)],
    [
      'with a root directory entry',
      'Song.zip',
      () => editZip(pack, (files) => (files['/'] = Buffer.alloc(0))),
    ],
    ['with a BOM and CRLF in its manifest', 'Song.zip', saveManifestLikeNotepad],
  ])('renders the same samples, %s', async (_title, name, createBytes) => {
    const phone = await launchPhone();

    await openBytes(phone, await createBytes(), name);

    const [idea] = readStoredIdeas(phone.services);
    expect(renderStoredIdea(phone.services, idea).equals(renderStoredIdea(sender, song))).toBe(
      true,
    );
  });

  it('gives two independent ideas when opened twice', async () => {
    const phone = await launchPhone();

    await openBytes(phone, pack);
    await openBytes(phone, pack);

    const names = readStoredIdeas(phone.services).map((idea) => idea.name);
    expect(names.sort()).toEqual(['Night Drive', 'Night Drive (2)']);
    const uris = phone.services.fileSystem.listFileUris();
    expect(uris.filter((uri) => uri.endsWith(beatName))).toHaveLength(2);
  });

  it.each([
    ['cover', 'cover-1.jpg'],
    ['waveform', beatName.replace('.wav', '.peaks')],
  ])('has the same %s', async (_title, fileName) => {
    const phone = await launchPhone();

    await openBytes(phone, pack);

    const uri = getMediaUri(phone.services, readStoredIdeas(phone.services)[0], fileName);
    const expectedBytes = readBytes(sender.fileSystem, getMediaUri(sender, song, fileName));
    expect(readBytes(phone.services.fileSystem, uri)).toEqual(expectedBytes);
  });

  it('goes into the selected folder', async () => {
    const phone = await launchPhone();
    const folderId = addFolder(phone.runtime, 'Features');
    selectFolder(phone.runtime, folderId);

    await openBytes(phone, pack);

    expect(readStoredIdeas(phone.services)).toMatchObject([{ folderId }]);
  });

  it('ignores fields that a pack does not carry', async () => {
    const phone = await launchPhone();
    const fields = { deletedAt: song.createdAt, syncState: 'synced', placeName: 'Berlin' };

    await openBytes(phone, await editPackIdea((idea) => Object.assign(idea, fields)));

    expect(readStoredIdeas(phone.services)).toMatchObject([
      { deletedAt: null, syncState: 'local', placeName: null },
    ]);
  });

  it('leaves nothing behind when cancelled', async () => {
    const phone = await launchPhone();
    cancelAtProgress(phone, 0.1);

    expect(await openBytes(phone, pack)).toBeNull();
    expect(phone.services.fileSystem.listFileUris()).toEqual([]);
  });

  it('names a lack of storage as the cause', async () => {
    const phone = await launchPhone();
    phone.services.fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES + pack.length);

    expect((await openBytes(phone, pack)).message).toContain("isn't enough storage");
  });
});

describe('an invalid pack', () => {
  it.each<[string, () => Uint8Array | Promise<Uint8Array>]>([
    ['no content', () => new Uint8Array(0)],
    ['text for content', () => Buffer.from('<html>Sign in to download</html>')],
    ['its end cut off', () => pack.subarray(0, -100)],
    ['a bad CRC', flipAudioBit],
    ['more content than it declares', createZipBomb],
    ['a missing file', () => editZip(pack, (files) => delete files[beatName])],
    ['no manifest', () => editZip(pack, (files) => delete files['manifest.json'])],
    ['malformed JSON', () => editZip(pack, (files) => files['manifest.json'].write('<'))],
    ['../ in an entry', () => editZip(pack, (files) => (files['../x.wav'] = files[beatName]))],
    ['a 48 kHz WAV', () => editZip(pack, (files) => files[beatName].writeUInt32LE(48_000, 24))],
    ['a 16-bit WAV', () => editZip(pack, (files) => files[beatName].writeUInt16LE(16, 34))],
    ['a cover that is no JPEG', () => editZip(pack, (files) => files['cover-1.jpg'].fill(0))],
    ...Object.entries<(idea: any) => unknown>({
      '../ in a localPath': (idea) => (idea.audioFiles[0].localPath = '../x.wav'),
      'two audio files at one path': (idea) => (idea.audioFiles[0].localPath = beatName),
      "a manifest's name for its cover": (idea) => (idea.coverUri = 'idea.9.json'),
      'a wrong duration': (idea) => (idea.audioFiles[0].durationSec = 60),
      'duplicate ids': (idea) => (idea.clips[1].id = idea.clips[0].id.toUpperCase()),
      'a reserved id': (idea) => (idea.clips[0].id = '__proto__'),
      'a wrong lane index': (idea) => (idea.lanes[1].index = 1e9),
      'a clip past the end of its file': (idea) => (idea.clips[0].outSec = 5),
      'a take without duration': (idea) => (idea.takes[0].outSec = 0),
      'a clip after 24 hours': (idea) => (idea.clips[0].startSec = 86_400),
      'a stamp after 24 hours': (idea) => (idea.lyricLines[0].stampSec = 1e300),
      '65 clips at once': (idea) => (idea.clips = repeatRecord(idea.clips[0], 65)),
      '5,001 lyric lines': (idea) => (idea.lyricLines = repeatRecord(idea.lyricLines[0], 5001)),
      'over 200,000 values': (idea) => (idea.padding = Array(200_000).fill(0)),
    }).map(([title, edit]): [string, () => Promise<Buffer>] => [title, () => editPackIdea(edit)]),
  ])('with %s is refused, and leaves nothing behind', async (_title, createBytes) => {
    const phone = await launchPhone();

    const dialog = await openBytes(phone, await createBytes(), 'Song.sixteens');

    expect(dialog).toMatchObject({ title: "This pack can't be opened" });
    expect(phone.services.fileSystem.listFileUris()).toEqual([]);
  });

  it.each([
    ['a password', () => setCentralField(8, 1)],
    ['unusual compression', () => setCentralField(10, 9)],
    ['a pack or another zip inside', () => zipFiles({ 'Song.sixteens': Buffer.from(pack) })],
  ])('names the cause if the zip has %s', async (expectedCause, createBytes) => {
    const dialog = await openBytes(await launchPhone(), await createBytes());

    expect(dialog.message).toContain(expectedCause);
  });

  it('asks for an update if its formatVersion is newer', async () => {
    const bytes = await editZipJson(pack, 'manifest.json', (manifest) => manifest.formatVersion++);

    const dialog = await openBytes(await launchPhone(), bytes);

    expect(dialog.title).toBe('Update Sixteens to open this');
  });
});
