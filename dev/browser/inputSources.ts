import { SAMPLE_RATE } from '@/common/limits';
import { synthesizeVoice } from '@/dev/music/voice';

export type InputSource = { node: AudioNode; latencySec: number | null; close(): void };

/** Browsers report `latency`, but TypeScript's DOM types lack it. */
type AudioTrackSettings = MediaTrackSettings & { latency?: number };

export async function hasInputDevice(): Promise<boolean> {
  // A page that is served over plain HTTP from another computer cannot access any device.
  if (!window.isSecureContext) return false;
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some((device) => device.kind === 'audioinput');
}

/** `onDisconnected` runs if the device or its permission goes away before `close`. */
export async function openInputDevice(
  context: AudioContext,
  onDisconnected?: () => void,
): Promise<InputSource> {
  const mediaStream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const track = mediaStream.getAudioTracks()[0]!;
  track.onended = () => onDisconnected?.();
  const settings: AudioTrackSettings = track.getSettings();
  return {
    node: new MediaStreamAudioSourceNode(context, { mediaStream }),
    latencySec: settings.latency ?? null,
    close: () => track.stop(),
  };
}

/** Loops a synthesized vocal phrase. */
export function openGeneratedInput(context: AudioContext): InputSource {
  const samples = synthesizeVoice({ bpm: 92, rootNote: 57 }, { style: 'rap', bars: 2, seed: 16 });
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.getChannelData(0).set(samples);
  const node = new AudioBufferSourceNode(context, { buffer, loop: true });
  node.start();
  return { node, latencySec: 0, close: () => node.stop() };
}
