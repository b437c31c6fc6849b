// Uses every function of the library through WebAssembly. Writes the messages to the path in the
// first argument, for audioDspReplay.cpp, and prints the results as JSON.
import fs from 'node:fs';

import { presetSchema } from '@/common/arrangementSchemas';
import { WASM_PATH } from '@/dev/dsp/nodeAudioDsp';
import { createWasmBinding } from '@/dev/dsp/wasmAudioDsp';
import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { synthesizeBeat } from '@/dev/music/beat';
import { createAudioDsp } from '@/modules/audio-dsp/src/createAudioDsp';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';
import { exportAndReadMix } from '@/test/utilities/exportedAudio';
import { changeClips, changeLanes, renderMix } from '@/test/utilities/renderedMix';
import { storeIdea } from '@/test/utilities/storedIdeas';

const messageFile = fs.openSync(process.argv[2], 'w');
const results: number[] = [];
const binding = createWasmBinding(new WebAssembly.Module(fs.readFileSync(WASM_PATH)));
let message: Uint8Array;
const audioDsp = createAudioDsp({
  getMessageMemory: (byteCount) => (message = binding.getMessageMemory(byteCount)),
  callFunction() {
    fs.writevSync(messageFile, [Uint32Array.of(message.length), message]);
    results.push(binding.callFunction());
    return results.at(-1)!;
  },
});

const beat = synthesizeBeat({ bpm: 140, rootNote: 45 }, 'trap');

function processSamples(samples: Float32Array) {
  for (const sourceRate of [8000, 44_100, 44_101, 192_000]) {
    const resampler = audioDsp.createResampler(sourceRate, 44_100);
    audioDsp.measurePeak(resampler.process(samples.subarray(0, 2000)));
    resampler.flush();
    resampler.dispose();
  }
  const pcm = audioDsp.encodePcm([samples, audioDsp.mixChannels([samples], [0.5])], 4);
  audioDsp.updateCrc32(0, pcm);
  const hasher = audioDsp.createMd5Hasher();
  hasher.write(pcm);
  hasher.finish();
  hasher.dispose();
  audioDsp.addClick({ left: samples.slice(), right: samples.slice() }, -5, true);
  const analyzer = audioDsp.createBeatAnalyzer(2);
  analyzer.process(pcm);
  analyzer.finish();
  analyzer.dispose();
}

async function renderIdea() {
  const services = { audioDsp, fileSystem: new MemoryFileSystem() };
  const samples = beat.subarray(0, 20_001);
  const clips = [
    { samples, inSec: 0.1, fadeInSec: 0.1, loopCount: 2 },
    { samples: [samples, samples], startSec: 1, reversed: true },
  ];
  const idea = storeIdea(services, {
    lanes: presetSchema.options.map((preset) => ({ preset, clips })),
  });
  const fixture = { services, idea, directory: getIdeaDirectory(services.fileSystem, idea.id) };

  const edits = [
    idea,
    changeLanes(idea, { preset: 'reverb' }),
    changeClips(idea, { reversed: true }),
  ];
  const path = { startFrame: -100, loop: { startFrame: 1001, endFrame: 5000 } };
  renderMix(fixture, 0.5, { path, blockFrames: 333, getIdea: () => edits.shift() ?? idea });
  await exportAndReadMix(fixture, { mastered: true, ceilingDbtp: -6 });
}

for (const frameCount of [0, 1, 1001, beat.length]) processSamples(beat.subarray(0, frameCount));
void renderIdea().then(() => console.log(JSON.stringify(results)));
