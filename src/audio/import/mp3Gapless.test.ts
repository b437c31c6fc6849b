import * as fc from 'fast-check';

import { encodeMp3 } from '@/test/utilities/encodedAudio';

import { getGaplessRange } from './mp3Gapless';

const TAG_FRAME_BYTES = 417;
/** What the phone's decoder gives for `samples`: 79 MPEG frames, of which one holds the tags. */
const DECODED_SAMPLE_COUNT = 91_008;
const samples = new Float32Array(88_200);

it.each([
  ['mono', [samples], false],
  ['stereo', [samples, samples], false],
  ['variable bit rate', [samples, samples], true],
])(
  'trims the tag frame, the delays and the padding of a %s file',
  async (_, channels, isVariable) => {
    const mp3 = await encodeMp3(channels, { isVariable });

    expect(getGaplessRange(mp3, DECODED_SAMPLE_COUNT)).toEqual([2257, 2257 + 88_200]);
  },
);

it('keeps the end of a file that was cut short', async () => {
  expect(getGaplessRange(await encodeMp3([samples]), 46_080)).toEqual([2257, 46_080]);
});

it('trims only the tag frame without a LAME tag', async () => {
  const mp3 = await encodeMp3([samples]);
  mp3.fill(0, mp3.indexOf('LAME'), TAG_FRAME_BYTES);

  expect(getGaplessRange(mp3, DECODED_SAMPLE_COUNT)).toEqual([1152, DECODED_SAMPLE_COUNT]);
});

it('trims nothing without a tag frame', async () => {
  const mp3 = await encodeMp3([samples]);

  expect(getGaplessRange(mp3.subarray(TAG_FRAME_BYTES), 89_856)).toEqual([0, 89_856]);
});

it('keeps every input sample wherever the tag frame is cut', async () => {
  const mp3 = await encodeMp3([samples]);

  fc.assert(
    fc.property(fc.nat(200), (byteCount) => {
      const [start, end] = getGaplessRange(mp3.subarray(0, byteCount), DECODED_SAMPLE_COUNT);
      return start <= 2257 && end >= 2257 + 88_200;
    }),
  );
});
