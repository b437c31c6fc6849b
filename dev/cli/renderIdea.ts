import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { withNodeServices } from '@/dev/node/nodeServices';
import { exportMix } from '@/src/export/audio/exportMix';
import { exportStems } from '@/src/export/audio/exportStems';
import { joinUri } from '@/src/services/FileSystem';

import { printJsonLine, resolveArgumentPath } from './cliIo';
import { loadIdeaInput } from './renderIdeaInput';

export async function runRenderIdea(args: string[]): Promise<void> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { master: { type: 'boolean', default: false }, stems: { type: 'boolean' } },
  });
  const [jsonPath, outputPath] = positionals.map(resolveArgumentPath);
  if (!jsonPath || !outputPath || positionals.length > 2) {
    throw new Error('Usage: render-idea IDEA_JSON OUTPUT_DIRECTORY [--master] [--stems]');
  }

  await withNodeServices(async (services) => {
    const { fileSystem } = services;
    const directory = fileSystem.documentDirectory;
    const source = { idea: await loadIdeaInput(services, jsonPath, directory), directory };
    const outputDirectory = pathToFileURL(outputPath).href;
    const stemsDirectory = joinUri(outputDirectory, 'stems');
    fileSystem.createDirectory(values.stems ? stemsDirectory : outputDirectory);

    const startMs = performance.now();
    const outputUri = joinUri(outputDirectory, 'mix.wav');
    await exportMix(services, { ...source, outputUri, mastered: values.master });
    if (values.stems) await exportStems(services, { ...source, outputDirectory: stemsDirectory });
    printJsonLine({ renderDurationMs: Math.round(performance.now() - startMs) });
  });
}
