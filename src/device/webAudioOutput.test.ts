import * as fc from 'fast-check';
import { AudioContext } from 'react-native-audio-api/mock';

import { createWebAudioOutput } from './webAudioOutput';

const SILENT_BLOCK = { left: new Float32Array(2), right: new Float32Array(2) };
const frameInFirstDay = fc.integer({ min: 0, max: 24 * 3600 * 44_100 });

function createStream() {
  const context = new AudioContext({ sampleRate: 44_100 });
  const channels = [new Float32Array(2), new Float32Array(2)];
  const source = Object.assign(context.createBufferSource(), { start: jest.fn(), stop: jest.fn() });
  const gainNode = context.createGain();
  const setValueAtTime = jest.spyOn(gainNode.gain, 'setValueAtTime');
  Object.assign(context, {
    createBuffer: () => ({ getChannelData: (channel: number) => channels[channel] }),
    createBufferSource: () => source,
    createGain: () => gainNode,
  });
  const stream = createWebAudioOutput(() => context).createStream();
  return { stream, source, channels, setValueAtTime };
}

it('copies each channel of a block, also from a view', () => {
  const { stream, channels } = createStream();
  const samples = Float32Array.of(1, 2, 3, 4);

  stream.scheduleBlock({ left: samples.subarray(0, 2), right: samples.subarray(2) }, 0, jest.fn());

  expect(channels).toEqual([Float32Array.of(1, 2), Float32Array.of(3, 4)]);
});

it('starts a block at a time that truncates to startFrame', () => {
  fc.assert(
    fc.property(frameInFirstDay, (startFrame) => {
      const { stream, source } = createStream();

      stream.scheduleBlock(SILENT_BLOCK, startFrame, jest.fn());

      expect(Math.trunc(source.start.mock.lastCall[0] * 44_100)).toBe(startFrame);
    }),
  );
});

it('starts a ramp no later than startFrame', () => {
  fc.assert(
    fc.property(frameInFirstDay, (startFrame) => {
      const { stream, setValueAtTime } = createStream();

      stream.rampGain(0, 1, startFrame, startFrame + 256);

      expect(Math.ceil(setValueAtTime.mock.lastCall![1] * 44_100)).toBe(startFrame);
    }),
  );
});

it('calls onEnded when the source ends', () => {
  const { stream, source } = createStream();
  const onEnded = jest.fn();
  stream.scheduleBlock(SILENT_BLOCK, 0, onEnded);

  source.onEnded();

  expect(onEnded).toHaveBeenCalledTimes(1);
});

it('removes the listener of a source that has ended', () => {
  const { stream, source } = createStream();
  stream.scheduleBlock(SILENT_BLOCK, 0, jest.fn());

  source.onEnded();

  expect(source.onEnded).toBeNull();
});

it('stops a pending source at the given frame, without its listener', () => {
  const { stream, source } = createStream();
  stream.scheduleBlock(SILENT_BLOCK, 0, jest.fn());

  stream.stop(44_100);

  expect(source.stop).toHaveBeenCalledWith(expect.closeTo(1, 6));
  expect(source.onEnded).toBeNull();
});
