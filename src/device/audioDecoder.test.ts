import { decodeAudioData } from 'react-native-audio-api';

import { encodeMp3 } from '@/test/utilities/encodedAudio';
import { createImportFixture } from '@/test/utilities/stagedAudio';

import { createDeviceAudioDecoder } from './audioDecoder';

jest.mock('react-native-audio-api', () => ({
  // Each sample is its own index.
  decodeAudioData: jest.fn(async () => ({
    sampleRate: 44_100,
    length: 91_008,
    numberOfChannels: 2,
    getChannelData: () => new Float32Array(91_008).map((_, index) => index),
  })),
}));

async function decodeAs(format: 'mp3' | 'flac') {
  const { services, file } = createImportFixture(await encodeMp3([new Float32Array(88_200)]));
  const audio = await createDeviceAudioDecoder(services.fileSystem).decodeFile(file.uri, format);
  return { uri: file.uri, ranges: audio.channels.map((samples) => [samples[0], samples.length]) };
}

it('trims each channel of an MP3 by its LAME tag', async () => {
  const { ranges } = await decodeAs('mp3');

  expect(ranges).toEqual(Array(2).fill([2257, 88_200]));
});

it('does not trim other formats', async () => {
  const { ranges } = await decodeAs('flac');

  expect(ranges).toEqual(Array(2).fill([0, 91_008]));
});

it("passes no sample rate, so that the library's resampler is not used", async () => {
  const { uri } = await decodeAs('flac');

  expect(decodeAudioData).toHaveBeenLastCalledWith(uri);
});
