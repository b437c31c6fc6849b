import type { FakeServices } from '../fakes/createFakeServices';
import { encodeWav } from './encodedAudio';
import { createSineSignal, sampleSignal } from './signals';

export function queueToneFile({ filePicker }: FakeServices, name: string, durationSec: number) {
  filePicker.queueFile(name, encodeWav([sampleSignal(createSineSignal(440, 0.5), durationSec)]));
}

export function queueTextFile({ filePicker }: FakeServices) {
  filePicker.queueFile('verse.txt', Buffer.from('Left the studio at a quarter to four'));
}

/** Keeps the next import in its decoding step, until the returned function is called. */
export function stallDecoder({ audioDecoder }: FakeServices) {
  const { decodeFile } = audioDecoder;
  let resumeDecoder = () => {};
  const resumed = new Promise<void>((resolve) => (resumeDecoder = resolve));
  audioDecoder.decodeFile = (...parameters) => resumed.then(() => decodeFile(...parameters));
  return resumeDecoder;
}
