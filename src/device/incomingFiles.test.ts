import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceIncomingFiles } from './incomingFiles';

jest.mock('expo-linking');
jest.mock('expo-sharing');

const copyFile = jest.spyOn(File.prototype, 'copy').mockResolvedValue();
const moveFile = jest.spyOn(File.prototype, 'move').mockResolvedValue();

async function receiveFiles(launchUrl: string | null, laterUrl?: string) {
  jest.clearAllMocks();
  jest.mocked(Linking.getLinkingURL).mockReturnValue(launchUrl);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const files = [];
  createDeviceIncomingFiles().addListener((file) => files.push(file));
  if (laterUrl) jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: laterUrl });
  await new Promise((resolve) => setTimeout(resolve));
  return Promise.all(files.map((file) => file.copyToCache()));
}

beforeEach(() => jest.mocked(getSharedPayloads).mockReturnValue([]));

it.each([
  ['file:///Documents/Inbox/Night%20Drive.sixteens', 'Night Drive.sixteens'],
  ['content://documents/document/primary%3AMusic%2Fbeat.mp3', 'beat.mp3'],
  ['content://messenger.provider/item/4711?type=a.b', 'Shared file'],
])('names the launch file %s', async (url, name) => {
  expect(await receiveFiles(url)).toMatchObject([{ name }]);
});

it('receives a file while the app runs', async () => {
  expect(await receiveFiles(null, 'content://media/beat.wav')).toHaveLength(1);
});

it('ignores a link to a screen', async () => {
  expect(await receiveFiles('sixteens://new-idea?uri=file:///a.wav')).toEqual([]);
});

it("moves the inbox's copy on iOS, and leaves the sender's file on Android", async () => {
  await receiveFiles('file:///Inbox/beat.wav');

  const callCounts = [moveFile.mock.calls.length, copyFile.mock.calls.length];
  expect(callCounts).toEqual(Platform.select({ ios: [1, 0], android: [0, 1] }));
});

it.each(['sixteens://expo-sharing', null])(
  'reads a share intent with the launch URL %s on Android only',
  async (launchUrl) => {
    const payload = { value: 'content://media/beat.wav', shareType: 'audio' } as const;
    jest.mocked(getSharedPayloads).mockReturnValue([payload]);

    const files = await receiveFiles(launchUrl);

    expect(files).toMatchObject(Platform.select({ ios: [], android: [{ name: 'beat.wav' }] }));
  },
);
