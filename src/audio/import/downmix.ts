import type { AudioDsp } from '@/src/services/AudioDsp';

type StereoGains = readonly [left: number, right: number];

// The gains of ITU-R BS.775, which leaves out the low-frequency effects channel.
const LEFT: StereoGains = [1, 0];
const RIGHT: StereoGains = [0, 1];
const CENTRE: StereoGains = [Math.SQRT1_2, Math.SQRT1_2];
const LFE: StereoGains = [0, 0];
const REAR_CENTRE: StereoGains = [0.5, 0.5];
const SURROUND_PAIR: StereoGains[] = [
  [Math.SQRT1_2, 0],
  [0, Math.SQRT1_2],
];

/** Default speaker layouts, by channel count. */
const SPEAKER_LAYOUTS: Record<number, StereoGains[]> = {
  3: [LEFT, RIGHT, CENTRE],
  4: [LEFT, RIGHT, ...SURROUND_PAIR],
  5: [LEFT, RIGHT, CENTRE, ...SURROUND_PAIR],
  6: [LEFT, RIGHT, CENTRE, LFE, ...SURROUND_PAIR],
  7: [LEFT, RIGHT, CENTRE, LFE, REAR_CENTRE, ...SURROUND_PAIR],
  8: [LEFT, RIGHT, CENTRE, LFE, ...SURROUND_PAIR, ...SURROUND_PAIR],
};

/** Returns a range of frames. More than two channels are mixed to stereo. */
export function downmixRange(
  audioDsp: AudioDsp,
  sourceChannels: Float32Array[],
  startFrame: number,
  endFrame: number,
): Float32Array[] {
  const channels = sourceChannels.map((samples) => samples.subarray(startFrame, endFrame));
  if (channels.length <= 2) return channels;
  const layout = SPEAKER_LAYOUTS[channels.length] ?? channels.map(() => CENTRE);
  const leftGains = layout.map(([left]) => left);
  const rightGains = layout.map(([, right]) => right);
  return [audioDsp.mixChannels(channels, leftGains), audioDsp.mixChannels(channels, rightGains)];
}
