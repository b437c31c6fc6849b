import { chmodSync } from 'node:fs';

import { compileWasm } from './compileWasm';
import { WASM_PATH } from './nodeAudioDsp';

compileWasm(WASM_PATH);
// The linker marks its output as executable.
chmodSync(WASM_PATH, 0o644);
