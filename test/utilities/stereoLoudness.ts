import type { AudioDsp } from '@/src/services/AudioDsp';

export function measureStereoLoudness(audioDsp: AudioDsp, [left, right]: Float32Array[]) {
  const meters = [audioDsp.createLoudnessMeter(), audioDsp.createTruePeakMeter()];
  const [loudnessLufs, truePeak] = meters.map((meter) => {
    meter.write({ left, right });
    const value = meter.finish();
    meter.dispose();
    return value;
  });
  return { loudnessLufs, truePeakDbtp: 20 * Math.log10(truePeak) };
}
