import { parse } from '@babel/parser';
import traverse from '@babel/traverse';
import fs from 'node:fs';
import vm from 'node:vm';

/** Metro numbers the modules in this order. `prelude` is its loader and Expo's web streams. */
export type PhoneBundle = { prelude: string; modules: { sourcePath: string; code: string }[] };

const V8_ONLY_FEATURES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
  'globalThis.Atomics',
  'globalThis.SharedArrayBuffer',
  'globalThis.WebAssembly',
];

/** Hermes and React Native implement these natively. */
const NATIVE_GLOBALS = {
  atob,
  btoa,
  cancelAnimationFrame: clearImmediate,
  clearInterval,
  clearTimeout,
  navigator: { product: 'ReactNative' },
  performance,
  queueMicrotask,
  requestAnimationFrame: setImmediate,
  setImmediate,
  setInterval,
  setTimeout,
  TextEncoder,
  // Shared with the test, so that `instanceof` accepts its bytes.
  ArrayBuffer,
  Uint8Array,
};

const POLYFILL_PATHS = {
  AbortController: '/node_modules/abort-controller/dist/abort-controller.mjs',
  AbortSignal: '/node_modules/abort-controller/dist/abort-controller.mjs',
  DOMException: '/node_modules/expo/src/winter/DOMException.ts',
  TextDecoder: '/node_modules/expo/src/winter/TextDecoder.ts',
  URL: '/node_modules/expo/src/winter/url.ts',
  URLSearchParams: '/node_modules/expo/src/winter/url.ts',
};

export function readBundle(bundlePath: string): PhoneBundle {
  // The calls at the end would start the app, which needs native modules.
  const definitions = fs.readFileSync(bundlePath, 'utf8').replace(/^__r\(\d+\);$/gm, '');
  const [prelude, ...moduleCodes] = definitions.split(/^(?=__d\()/m);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths: string[] = sources.slice(-moduleCodes.length);
  return {
    prelude: prelude!,
    modules: moduleCodes.map((code, index) => ({ sourcePath: sourcePaths[index]!, code })),
  };
}

export function listGlobalReferences(code: string): string[] {
  let names: string[] = [];
  traverse(parse(code), {
    Program(program) {
      names = Object.keys(program.scope.globals);
      program.stop();
    },
  });
  return names.filter((name) => name !== 'arguments');
}

/** Loads the bundle into a V8 context that has the phone's globals instead of Node's. */
export function createPhoneRuntime({ prelude, modules }: PhoneBundle) {
  const context = vm.createContext({ ...NATIVE_GLOBALS });
  vm.runInContext('globalThis.global = globalThis.self = globalThis.window = globalThis', context);
  for (const feature of V8_ONLY_FEATURES) vm.runInContext(`delete ${feature}`, context);
  vm.runInContext(prelude + modules.map(({ code }) => code).join(''), context);

  function requireModule(sourcePath: string) {
    const moduleId = modules.findIndex((module) => module.sourcePath === sourcePath);
    if (moduleId < 0) throw new Error(`sourcePath (${sourcePath}) is not in the bundle`);
    return context.__r(moduleId);
  }

  for (const [name, sourcePath] of Object.entries(POLYFILL_PATHS)) {
    context[name] = requireModule(sourcePath)[name];
  }
  const globalNames: string[] = vm.runInContext('Object.getOwnPropertyNames(globalThis)', context);
  return { globalNames, requireModule };
}
