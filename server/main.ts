import { readConfiguration } from './configuration';
import { createApp } from './createApp';
import { createDependencies } from './createDependencies';
import { openDatabase } from './database/openDatabase';
import { startHttpServer } from './http/startHttpServer';
import { runMaintenanceLoop } from './maintenance';

/** Shorter than the 30 s after which Kubernetes kills a process by default. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** The listeners stay, because npm and the terminal can each send the same signal. */
function waitForStopSignal(): Promise<string> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const database = await openDatabase(configuration.DATABASE_URL);
  try {
    const dependencies = createDependencies(configuration, database);
    const server = await startHttpServer(createApp(dependencies), { port: configuration.PORT });
    const stopSignal = waitForStopSignal();
    dependencies.logger.info({ port: server.port }, 'listening');

    const maintenanceController = new AbortController();
    const maintenance = runMaintenanceLoop(dependencies, maintenanceController.signal);

    dependencies.logger.info({ signal: await stopSignal }, 'shutting down');
    maintenanceController.abort();
    await Promise.all([server.stop(SHUTDOWN_TIMEOUT_MS), maintenance]);
  } finally {
    await database.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
