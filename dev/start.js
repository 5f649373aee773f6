// `npm run dev` and `npm run dev:phone`: the stand-in school system, the server and the app, until Ctrl-C.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { devDatabaseUrl } from './postgres.js';
import { startBackEnd } from './startup/backEnd.js';
import { isServing, METRO_PORT, startForPhone, startPreview } from './startup/metro.js';
import { lanAddress, requireFreePort } from './startup/network.js';
import { welcome } from './startup/welcome.js';

const FILE = fileURLToPath(new URL('data/school-system.jsonl', import.meta.url));
const DEFAULTS = { PORT: '8090', STAND_IN_PORT: '8091', LOG_LEVEL: 'warn' };

async function run() {
  const flag = { type: 'boolean' };
  const { phone, fresh, go } = parseArgs({ options: { phone: flag, fresh: flag, go: flag } }).values;
  const environment = { ...DEFAULTS, ...process.env, DATABASE_URL: devDatabaseUrl() };
  const host = phone ? lanAddress() : 'localhost';

  // Before anything is touched, so that a second start cannot erase the data under a running one.
  await requireFreePort(METRO_PORT);
  await requireFreePort(environment.PORT, 'PORT');
  if (!environment.SCHOOL_SYSTEM_URL) await requireFreePort(environment.STAND_IN_PORT, 'STAND_IN_PORT');

  const { school, server, close } = await startBackEnd(environment, { file: FILE, fresh });
  const serverUrl = `http://${host}:${new URL(server.url).port}`;
  const metro = phone ? startForPhone(serverUrl, go ? ['--go'] : []) : startPreview(server.url);
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => metro.kill());
  const ended = once(metro, 'exit');

  // The preview's address is printed once it works; a phone's comes before Expo takes over the terminal.
  const appUrl = `http://${host}:${METRO_PORT}`;
  if (phone || (await isServing(metro))) console.log(welcome({ phone, appUrl, serverUrl, school }));

  const [code] = await ended;
  await close();
  return code ?? 0;
}

process.exitCode = await run().catch((error) => {
  console.error(`\nCaderneta cannot start. ${error.message}\n`);
  return 1;
});
