// The server as a process of its own, started as an operator starts it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

export const settingsOf = ({ databaseUrl, school }) => ({
  DATABASE_URL: databaseUrl,
  SCHOOL_SYSTEM_URL: school.url,
  SCHOOL_SYSTEM_KEY: school.key,
  PORT: '0',
  LOG_LEVEL: 'info',
});

/** `ended` resolves to `{ code, output }`. `logged(msg)` resolves to the next log line with that message. */
export function runNode(args, settings, command = process.execPath) {
  const child = spawn(command, args, { cwd: ROOT, env: { ...process.env, ...settings } });
  const lines = createInterface(child.stdout);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  const logged = (msg) =>
    new Promise((resolve, reject) => {
      lines.on('line', (line) => line.includes(`"msg":"${msg}"`) && resolve(JSON.parse(line)));
      ended.then(() => reject(new Error(`The process ended before it logged "${msg}":\n${output}`)));
    });
  return { child, ended, logged };
}

export async function startProcess(settings, args = ['server/src/index.js'], command) {
  const running = runNode(args, settings, command);
  const { port, pid } = await running.logged('listening');
  return { ...running, pid, url: `http://127.0.0.1:${port}` };
}
