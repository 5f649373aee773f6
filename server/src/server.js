// Gives an instance its database, its school system and its port, and stops them in order.
import { migrate, openDatabase } from './database.js';
import { listen } from './http/listen.js';
import { createInstance } from './instance.js';
import { createLogger, withoutPersonalData } from './logger.js';
import { createTransport } from './school-system/transport.js';

export async function startServer({ databaseUrl, schoolSystemUrl, schoolSystemKey, port, ...options }) {
  const logger = withoutPersonalData(options.logger ?? createLogger());
  const db = openDatabase(databaseUrl, logger);
  const exchange = createTransport({ url: schoolSystemUrl, key: schoolSystemKey });

  let instance, http;
  try {
    await migrate(db);
    instance = createInstance({ ...options, db, exchange, logger });
    http = await listen(instance.app, port);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  instance.start();
  logger.info({ port: http.port }, 'listening');

  async function stop() {
    logger.info('stopping');
    await http.close();
    await instance.stop();
    await db.destroy();
  }
  let stopped;
  return { url: `http://127.0.0.1:${http.port}`, db, close: () => (stopped ??= stop()) };
}
