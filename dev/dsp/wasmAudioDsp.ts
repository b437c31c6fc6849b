import type { Binding } from '@/modules/audio-dsp/src/binding';
import { createAudioDsp } from '@/modules/audio-dsp/src/createAudioDsp';
import type { AudioDsp } from '@/src/services/AudioDsp';

/** See wasmBinding.cpp. */
type WasmExports = {
  memory: WebAssembly.Memory;
  __stack_pointer: WebAssembly.Global;
  _initialize(): void;
  reserveMessageMemory(byteCount: number): number;
  callFunction(): number;
};

const WASI_ERRNO_BADF = 8;
const rejectDescriptor = (): number => WASI_ERRNO_BADF;
/** The C++ runtime links these to report a fatal error on stderr. The library does no I/O. */
const WASI_IMPORTS = {
  fd_close: rejectDescriptor,
  fd_seek: rejectDescriptor,
  fd_write: rejectDescriptor,
};

export function createWasmBinding(module: WebAssembly.Module): Binding {
  const throwError = (address: number, byteCount: number): never => {
    const message = new Uint8Array(wasm.memory.buffer, address, byteCount);
    // A JavaScript exception skips the C++ epilogues that would restore the stack pointer.
    wasm.__stack_pointer.value = initialStackPointer;
    throw new RangeError(new TextDecoder().decode(message));
  };
  const imports = { env: { throwError }, wasi_snapshot_preview1: WASI_IMPORTS };
  const wasm = new WebAssembly.Instance(module, imports).exports as WasmExports;
  const initialStackPointer: number = wasm.__stack_pointer.value;
  wasm._initialize();

  return {
    getMessageMemory(byteCount) {
      const address = wasm.reserveMessageMemory(byteCount);
      return new Uint8Array(wasm.memory.buffer, address, byteCount);
    },
    callFunction: wasm.callFunction,
  };
}

/** Runs the phone's C++ library as WebAssembly. `module` is the compiled audio-dsp.wasm. */
export function createWasmAudioDsp(module: WebAssembly.Module): AudioDsp {
  return createAudioDsp(createWasmBinding(module));
}
