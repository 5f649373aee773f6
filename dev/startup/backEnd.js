// Starts the real server for development, and the stand-in school system unless another is named.
import { rm } from 'node:fs/promises';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { readDatabaseUrl, readSettings } from '../../server/src/settings.js';
import { sampleWorld } from '../sample/index.js';
import { startSchoolSystem } from '../school-system/index.js';
import { createIfMissing, pairWithSchoolSystem } from './database.js';

async function startStandIn({ file, fresh, port }) {
  if (fresh) await rm(file, { force: true });
  return startSchoolSystem({ world: sampleWorld(), port, file });
}

export async function startBackEnd(environment, { file, fresh }) {
  await createIfMissing(readDatabaseUrl(environment));
  const school = environment.SCHOOL_SYSTEM_URL
    ? null
    : await startStandIn({ file, fresh, port: Number(environment.STAND_IN_PORT) });
  try {
    const { logLevel, ...settings } = readSettings({
      ...environment,
      ...(school && { SCHOOL_SYSTEM_URL: school.url, SCHOOL_SYSTEM_KEY: school.key }),
    });
    const logger = createLogger({ level: logLevel });
    await pairWithSchoolSystem(settings.databaseUrl, { standInId: school?.id, fresh, logger });
    const server = await startServer({ ...settings, logger });
    return { school, server, close: () => Promise.all([school?.close(), server.close()]) };
  } catch (error) {
    await school?.close();
    throw error;
  }
}
