import fs from 'node:fs';
import path from 'node:path';

import {
  parseNativeInterface,
  parseRecordFields,
  parseSentEvents,
  parseTypeProperties,
  parseTypeScriptInterface,
} from './moduleInterface';
import {
  findFiles,
  listLocalModules,
  MODULES_DIRECTORY,
  readExpoModuleConfig,
  ROOT_DIRECTORY,
} from './project';

const PLATFORMS = {
  android: { language: 'kotlin', extension: '.kt' },
  apple: { language: 'swift', extension: '.swift' },
} as const;

function readModuleFile(moduleName: string, pathSuffix: string) {
  const [filePath] = findFiles(path.join(MODULES_DIRECTORY, moduleName), pathSuffix);
  return fs.readFileSync(filePath!, 'utf8');
}

const nativeClasses = listLocalModules().flatMap((moduleName) => {
  const config = readExpoModuleConfig(moduleName);
  const platforms: (keyof typeof PLATFORMS)[] = config?.platforms ?? [];
  return platforms.flatMap((platform) => {
    const { language, extension } = PLATFORMS[platform];
    const classNames: string[] = config[platform].modules;
    return classNames.map((className) => ({
      moduleName,
      language,
      source: readModuleFile(moduleName, path.join(...className.split('.')) + extension),
    }));
  });
});

it('covers every module except audio-dsp, whose interface Nitrogen generates', () => {
  const uncoveredNames = listLocalModules().filter((name) =>
    nativeClasses.every(({ moduleName }) => moduleName !== name),
  );

  expect(uncoveredNames).toEqual(['audio-dsp']);
});

describe.each(nativeClasses)('$moduleName in $language', ({ moduleName, language, source }) => {
  const expectedInterface = parseTypeScriptInterface(readModuleFile(moduleName, 'index.ts'));

  it('has the same name, functions and events as in TypeScript', () => {
    expect(parseNativeInterface(source, language)).toEqual(expectedInterface);
  });

  it('sends exactly the declared events', () => {
    expect(parseSentEvents(source)).toEqual(expectedInterface.events);
  });
});

// A record gives a field with a misspelled name its default value, without an error.
it.each(['Records.kt', 'Records.swift'])(
  "has the encoder's TypeScript fields in %s",
  (fileName) => {
    const types = fs.readFileSync(
      path.join(ROOT_DIRECTORY, 'src/services/MediaEncoder.ts'),
      'utf8',
    );
    // Native code distinguishes the kinds of draw operation by imageName.
    const expectedFields = parseTypeProperties(types).filter((name) => name !== 'kind');

    expect(parseRecordFields(readModuleFile('media-encoder', fileName))).toEqual(expectedFields);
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
