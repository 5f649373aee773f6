// The real server in a process of its own, for a scenario to kill. Its options come as JSON in the first argument.
import pino from 'pino';
import { startServer } from '../../server/src/server.js';

await startServer({ ...JSON.parse(process.argv[2]), logger: pino({ level: 'silent' }) });
process.on('disconnect', () => process.exit()).send('listening');
