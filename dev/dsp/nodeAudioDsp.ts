import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AudioDsp } from '@/src/services/AudioDsp';

import { createWasmAudioDsp } from './wasmAudioDsp';

export const WASM_PATH = path.join(__dirname, 'audio-dsp.wasm');

let compiledModule: WebAssembly.Module | undefined;

export function createNodeAudioDsp(): AudioDsp {
  compiledModule ??= new WebAssembly.Module(readFileSync(WASM_PATH));
  return createWasmAudioDsp(compiledModule);
}
