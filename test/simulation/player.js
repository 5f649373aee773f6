// A process of the soak: plays each seed that it is sent, on a database of its own.
import { on } from 'node:events';
import { openPostgres } from './postgres.js';
import { playSchedule } from './schedule.js';

// On Ctrl-C the soak sends no more seeds, and the database is still dropped.
process.on('SIGINT', () => {});

const seeds = on(process, 'message', { close: ['disconnect'] });
const postgres = await openPostgres();
try {
  for await (const [seed] of seeds) process.send(await playSchedule(postgres, seed));
} finally {
  await postgres.close();
}
