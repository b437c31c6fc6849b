import type { CallFunction } from '@/modules/audio-dsp/src/CallFunction';
import { createAudioDsp } from '@/modules/audio-dsp/src/createAudioDsp';
import type { AudioDsp } from '@/src/services/AudioDsp';

/** See wasmBinding.cpp. */
type WasmExports = {
  memory: WebAssembly.Memory;
  __stack_pointer: WebAssembly.Global;
  _initialize(): void;
  reserveArgumentMemory(byteCount: number): number;
  callFunction(tableAddress: number, inputCount: number, outputCount: number): number;
};

const ALIGNMENT_BYTES = 16;
const TABLE_ENTRY_BYTES = 8;

const WASI_ERRNO_BADF = 8;
/** The C++ runtime links these to report a fatal error on stderr. The library does no I/O. */
const WASI_IMPORTS = {
  fd_close: () => WASI_ERRNO_BADF,
  fd_seek: () => WASI_ERRNO_BADF,
  fd_write: () => WASI_ERRNO_BADF,
} satisfies WebAssembly.ModuleImports;

function alignByteCount(byteCount: number): number {
  return Math.ceil(byteCount / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

function getBytes(view: ArrayBufferView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

function instantiateModule(module: WebAssembly.Module): WasmExports {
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
  return wasm;
}

/** Copies `views` into the module's memory, behind a table of their addresses and byte counts. */
function copyArguments(
  wasm: WasmExports,
  views: ArrayBufferView[],
): { tableAddress: number; addresses: number[] } {
  const tableBytes = alignByteCount(views.length * TABLE_ENTRY_BYTES);
  const tableAddress = wasm.reserveArgumentMemory(
    views.reduce((sum, view) => sum + alignByteCount(view.byteLength), tableBytes),
  );
  const memory = new Uint8Array(wasm.memory.buffer);
  const table = new Uint32Array(memory.buffer, tableAddress, 2 * views.length);
  let nextAddress = tableAddress + tableBytes;
  const addresses = views.map((view, index) => {
    const address = nextAddress;
    memory.set(getBytes(view), address);
    table[2 * index] = address;
    table[2 * index + 1] = view.byteLength;
    nextAddress += alignByteCount(view.byteLength);
    return address;
  });
  return { tableAddress, addresses };
}

export function createWasmBinding(module: WebAssembly.Module): CallFunction {
  const wasm = instantiateModule(module);
  const encoder = new TextEncoder();
  return (name, numbers, inputs = [], outputs = []) => {
    const views = [encoder.encode(name), new Float64Array(numbers), ...inputs, ...outputs];
    const { tableAddress, addresses } = copyArguments(wasm, views);
    const result = wasm.callFunction(tableAddress, inputs.length, outputs.length);
    outputs.forEach((output, index) => {
      const address = addresses.at(index - outputs.length);
      getBytes(output).set(new Uint8Array(wasm.memory.buffer, address, output.byteLength));
    });
    return result;
  };
}

/** Runs the phone's C++ library as WebAssembly. `module` is the compiled audio-dsp.wasm. */
export function createWasmAudioDsp(module: WebAssembly.Module): AudioDsp {
  return createAudioDsp(createWasmBinding(module));
}
