import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const LIBRARY_DIRECTORY = 'modules/audio-dsp/cpp';

const COMPILER_OPTIONS = [
  '--target=wasm32-wasi',
  '-std=c++20',
  '-O3',
  '-fno-exceptions',
  '-msimd128',
  '-mbulk-memory',
  '-mmutable-globals',
  '-mnontrapping-fptoint',
  '-msign-ext',
  '-mexec-model=reactor',
  '-Wl,--strip-all,--stack-first,--export=__stack_pointer',
];

/** The library's translation units without a binding, relative to the project's directory. */
export function listLibrarySources(): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, LIBRARY_DIRECTORY), { recursive: true })
    .map((name) => `${LIBRARY_DIRECTORY}/${name}`)
    .filter((sourcePath) => sourcePath.endsWith('.cpp'))
    .sort();
}

/** Needs Debian's clang, lld, wasi-libc, libc++-dev-wasm32 and libclang-rt-dev-wasm32. */
export function compileWasm(outputPath: string): void {
  const sources = ['dev/dsp/wasmBinding.cpp', ...listLibrarySources()];
  execFileSync('clang++', [...COMPILER_OPTIONS, ...sources, '-o', outputPath], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}
