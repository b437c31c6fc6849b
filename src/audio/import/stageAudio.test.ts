import * as fc from 'fast-check';

import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import {
  createChunk,
  createId3Tag,
  encodeAiff,
  encodeMp3,
  encodeWav,
  type WavOptions,
} from '@/test/utilities/encodedAudio';
import {
  createSineSignal,
  measureFrequencyHz,
  measureMaxDifference,
  measurePeak,
  measureRms,
  sampleSignal,
} from '@/test/utilities/signals';
import { createImportFixture, stageBytes } from '@/test/utilities/stagedAudio';

import { ImportError } from './ImportError';
import { stageAudio } from './stageAudio';

const sineSignal = createSineSignal(440, 0.5);
const tone = sampleSignal(sineSignal, 0.5);
const silence = new Float32Array(tone.length);

describe('WAV', () => {
  it.each<[string, WavOptions]>([
    ['8 bits', { bitDepth: 8 }],
    ['16 bits', { bitDepth: 16 }],
    ['24 bits', { bitDepth: 24 }],
    ['32 bits', { bitDepth: 32 }],
    ['float samples', { isFloat: true }],
    ['8 kHz', { sampleRate: 8000 }],
    ['48 kHz', { sampleRate: 48_000 }],
    ['96 kHz', { sampleRate: 96_000 }],
    ['an extensible header', { isExtensible: true, isFloat: true }],
    ['odd-sized extra chunks', { extraChunks: [createChunk('LIST', Buffer.alloc(333, 0x7f))] }],
    ['sizes of 0', { declaredSize: 0 }],
    ['sizes beyond the end of the file', { declaredSize: 0x7fff_f000 }],
  ])('keeps the duration, pitch and level with %s', async (_, options) => {
    const samples = sampleSignal(sineSignal, 0.5, options.sampleRate);

    const { audioFile, channels } = await stageBytes(encodeWav([samples], options));

    expect(audioFile.durationSec).toBe(0.5);
    expect(measureFrequencyHz(channels[0])).toBeCloseTo(440, 0);
    expect(measureRms(channels[0])).toBeCloseTo(0.5 * Math.SQRT1_2, 2);
  });

  it('stores 44.1 kHz stereo sample for sample', async () => {
    const left = tone.map((sample) => Math.round(sample * 0x8000) / 0x8000);

    const { channels } = await stageBytes(encodeWav([left, silence]));

    expect(measureMaxDifference(left, channels[0])).toBe(0);
    expect(measurePeak(channels[1])).toBe(0);
  });

  it('scales both channels of a float file down until its peak is at full scale', async () => {
    const loudTone = tone.map((sample) => sample * 8);

    const { channels } = await stageBytes(encodeWav([loudTone, tone], { isFloat: true }));

    expect(measureRms(channels[0])).toBeCloseTo(Math.SQRT1_2, 3);
    expect(measurePeak(channels[1])).toBeCloseTo(1 / 8, 3);
  });

  it('does not clip the peaks between the samples of a file that it resamples', async () => {
    // 12 kHz at a phase of 45 degrees peaks 3 dB above its samples.
    const samples = new Float32Array(24_000).map((_, frame) => (frame % 4 < 2 ? 0.99 : -0.99));

    const { channels } = await stageBytes(encodeWav([samples], { sampleRate: 48_000 }));

    expect(measurePeak(channels[0]) / measureRms(channels[0])).toBeCloseTo(Math.SQRT2, 1);
  });

  it.each([
    ['front right', 1, [0, 0.5]],
    ['centre', 2, [0.354, 0.354]],
    ['LFE', 3, [0, 0]],
    ['left surround', 4, [0.354, 0]],
  ])('mixes the %s channel of 5.1 to stereo', async (_, channelIndex, expectedPeaks) => {
    const surround = Array.from({ length: 6 }, (_, index) =>
      index === channelIndex ? tone : silence,
    );

    const { channels } = await stageBytes(encodeWav(surround));

    expect(channels.map(measurePeak)).toEqual(expectedPeaks.map((peak) => expect.closeTo(peak, 2)));
  });
});

describe('other formats', () => {
  it.each([
    ['AIFF', async () => encodeAiff([tone])],
    ['AIFF with unset sizes', async () => encodeAiff([tone], { isPiped: true })],
    ['constant bit rate MP3', () => encodeMp3([tone])],
    ['variable bit rate MP3', () => encodeMp3([tone, tone], { isVariable: true })],
    ['WAV', async () => encodeWav([tone])],
  ])('imports %s behind a large ID3 tag without offset or padding', async (_, encodeTone) => {
    const { channels } = await stageBytes(Buffer.concat([createId3Tag(2e6), await encodeTone()]));

    expect(channels[0].length).toBe(tone.length);
    expect(measureRms(tone.map((sample, frame) => sample - channels[0][frame]))).toBeLessThan(
      0.015,
    );
  });

  it.each(['beat.wav', 'BEAT.MP3', 'beat', '100% #1?.m4a'])(
    'imports an MP3 named %s',
    async (name) => {
      const { audioFile } = await stageBytes(await encodeMp3([tone]), name);

      expect(audioFile).toMatchObject({ durationSec: 0.5, channels: 1, originalName: name });
    },
  );
});

describe('bad input', () => {
  const header = encodeWav([new Float32Array(0)], { sampleRate: 8000, bitDepth: 8 });
  const elevenMinuteWav = Buffer.concat([header, Buffer.alloc(11 * 60 * 8000)]);

  it.each([
    ['an empty file', 'is empty', Buffer.alloc(0)],
    ['a text file', "isn't an audio file", Buffer.from('Verse one\n'.repeat(100))],
    ['a file that ends in its header', 'may be damaged', header.subarray(0, 30)],
    ['a FLAC signature without audio', 'may be damaged', Buffer.from('fLaC and no stream')],
    ['10 ms of audio', 'too short', encodeWav([tone.subarray(0, 441)])],
    ['11 minutes of audio', 'longer than 10 minutes', elevenMinuteWav],
  ])('names the cause for %s and leaves no file', async (_, expectedMessage, bytes) => {
    const { services, file } = createImportFixture(bytes);

    await expect(stageAudio(services, file)).rejects.toThrow(expectedMessage);

    expect(services.fileSystem.listFileUris()).toEqual([file.uri]);
  });

  it('rejects a file over 200 MB without reading it', async () => {
    const { services, file } = createImportFixture(header);
    const handle = { getSize: () => 210e6, read: jest.fn(), write: jest.fn(), close: jest.fn() };
    jest.spyOn(services.fileSystem, 'openFile').mockReturnValue(handle);

    await expect(stageAudio(services, file)).rejects.toThrow('over 200 MB');

    expect(handle.read).not.toHaveBeenCalled();
  });

  it('rejects a file over 10 minutes without decoding it', async () => {
    const { services, file } = createImportFixture(elevenMinuteWav);
    const decodeFile = jest.spyOn(services.audioDecoder, 'decodeFile');

    await expect(stageAudio(services, file)).rejects.toThrow(ImportError);

    expect(decodeFile).not.toHaveBeenCalled();
  });

  it('rejects a file whose decoded audio does not fit in storage', async () => {
    const { services, file } = createImportFixture(await encodeMp3([tone]));
    services.fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES + 30_000);

    await expect(stageAudio(services, file)).rejects.toThrow("isn't enough storage");
  });

  it('fails only with an ImportError, whichever header byte is damaged', async () => {
    const shortTone = tone.subarray(0, 4410);
    const files = fc.constantFrom(encodeWav([shortTone]), encodeAiff([shortTone]));

    await fc.assert(
      fc.asyncProperty(files, fc.nat(53), fc.nat(255), async (bytes, offset, value) => {
        const damagedBytes = Buffer.from(bytes).fill(value, offset, offset + 1);

        await stageBytes(damagedBytes).catch((error) => expect(error).toBeInstanceOf(ImportError));
      }),
    );
  });
});
