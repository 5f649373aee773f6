// All that stands behind a phone in a test: a database of its own, the stand-in school system and the real server.
import pino from 'pino';
import { smallWorld } from '../../dev/sample/index.js';
import { startSchoolSystem } from '../../dev/school-system/index.js';
import { startServer } from '../../server/src/server.js';
import { createTestDatabase } from './database.js';

/** Options besides `world` (`timing`, `now`, `logger`, `port`) go to the server. */
export async function startStack({ world = smallWorld(), ...serverOptions } = {}) {
  const database = await createTestDatabase();
  const running = new Set();

  const stack = {
    database,
    databaseUrl: database.url,

    /** One more instance on the same database and school system. */
    async addServer(options) {
      const server = await startServer({
        databaseUrl: database.url,
        schoolSystemUrl: stack.school.url,
        schoolSystemKey: stack.school.key,
        port: 0,
        logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
        ...serverOptions,
        ...options,
      });
      // A test may close a server itself, so closing twice must do no harm.
      const instance = { ...server, close: async () => running.delete(instance) && server.close() };
      running.add(instance);
      return instance;
    },

    /** Stops `stack.server` if it runs, and starts another at the same address. */
    async restartServer(options) {
      await stack.server.close();
      stack.server = await stack.addServer({ port: Number(new URL(stack.server.url).port), ...options });
    },

    async close() {
      // The school system goes first: a server would wait for the calls that it left hanging.
      await stack.school?.close();
      await Promise.all([...running].map((server) => server.close()));
      await database.drop();
    },
  };

  try {
    stack.school = await startSchoolSystem({ world });
    stack.server = await stack.addServer();
  } catch (error) {
    await stack.close();
    throw error;
  }
  return stack;
}
