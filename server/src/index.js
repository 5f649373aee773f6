// The entry point: reads the settings, starts the server and stops it on a signal.
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

try {
  const { logLevel, ...settings } = readSettings(process.env);
  const server = await startServer({ ...settings, logger: createLogger({ level: logLevel }) });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, server.close);
} catch (error) {
  console.error(`The server cannot start. ${error.message}`);
  process.exitCode = 1;
}
