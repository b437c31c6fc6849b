import { describeError } from './cliIo';

type Command = (args: string[]) => Promise<void>;

/** Each command is loaded on demand, so that none pays for the start-up of the others. */
const COMMAND_LOADERS = new Map<string, () => Promise<Command>>([
  ['render-idea', async () => (await import('./renderIdea')).runRenderIdea],
  ['analyze-audio', async () => (await import('./analyzeAudio')).runAnalyzeAudio],
  ['find-rhymes', async () => (await import('./findRhymes')).runFindRhymes],
]);

const USAGE = `Usage: npm run -s cli -- COMMAND

  render-idea IDEA_JSON OUTPUT_DIRECTORY [--master] [--stems]
  analyze-audio FILE...
  find-rhymes en|de`;

async function main(): Promise<void> {
  const [commandName = '', ...args] = process.argv.slice(2);
  const loadCommand = COMMAND_LOADERS.get(commandName);
  if (!loadCommand) throw new Error(USAGE);
  const runCommand = await loadCommand();
  await runCommand(args);
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
