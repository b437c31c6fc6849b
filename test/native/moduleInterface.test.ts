import fs from 'node:fs';
import path from 'node:path';

import { parseNativeInterface, parseTypeScriptInterface } from './moduleInterface';
import { findFiles, listLocalModules, MODULES_DIRECTORY, readExpoModuleConfig } from './project';

const PLATFORMS = [
  { platform: 'android', language: 'kotlin', extension: '.kt' },
  { platform: 'apple', language: 'swift', extension: '.swift' },
] as const;

const nativeClasses = listLocalModules().flatMap((moduleName) =>
  PLATFORMS.flatMap(({ platform, language, extension }) => {
    const classNames: string[] = readExpoModuleConfig(moduleName)?.[platform]?.modules ?? [];
    return classNames.map((className) => ({
      moduleName,
      language,
      pathSuffix: path.join(...className.split('.')) + extension,
    }));
  }),
);

it.each(nativeClasses)(
  '$moduleName has the same name, functions and events in $language as in TypeScript',
  ({ moduleName, language, pathSuffix }) => {
    const directory = path.join(MODULES_DIRECTORY, moduleName);
    const nativeSource = fs.readFileSync(findFiles(directory, pathSuffix)[0]!, 'utf8');
    const typeScriptSource = fs.readFileSync(path.join(directory, 'index.ts'), 'utf8');

    expect(parseNativeInterface(nativeSource, language)).toEqual(
      parseTypeScriptInterface(typeScriptSource),
    );
  },
);

describe('interface parsers', () => {
  const expectedInterface = {
    name: 'Encoder',
    functions: {
      cancel: { isAsync: false, parameterCount: 0 },
      encode: { isAsync: true, parameterCount: 2 },
    },
    events: ['onEnd', 'onProgress'],
  };

  it('reads Kotlin', () => {
    const source = `
      Name("Encoder")
      Events("onProgress", "onEnd")
      Function("cancel") { jobs.forEach { job: Job -> job.cancel() } }
      AsyncFunction("encode") { uri: String, tags: Map<String, Any>, promise: Promise -> }`;

    expect(parseNativeInterface(source, 'kotlin')).toEqual(expectedInterface);
  });

  it('reads Swift', () => {
    const source = `
      Name("Encoder")
      Events("onProgress", "onEnd")
      Function("cancel") { self.job.cancel(force: true) }
      AsyncFunction("encode") { (uri: URL, tags: [String: Any], promise: Promise) in }`;

    expect(parseNativeInterface(source, 'swift')).toEqual(expectedInterface);
  });

  it('reads TypeScript', () => {
    const source = `
      type EncoderEvents = { onProgress(event: { fraction: number }): void; onEnd(): void };
      declare class EncoderModule extends NativeModule<EncoderEvents> {
        cancel(): void;
        encode(uri: string, tags: Record<string, unknown>): Promise<void>;
      }
      export const encoderModule = requireNativeModule<EncoderModule>('Encoder');`;

    expect(parseTypeScriptInterface(source)).toEqual(expectedInterface);
  });
});
