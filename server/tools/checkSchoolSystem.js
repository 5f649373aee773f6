// `npm run school-system:check`: holds a school system against the contract, and names each mismatch.
import { parseArgs } from 'node:util';
import { runChecks } from './conformance/run.js';

const USAGE = `Usage: SCHOOL_SYSTEM_URL=… SCHOOL_SYSTEM_KEY=… TEST_PASSWORD=… \\
  npm run school-system:check -- --username <test teacher> --class <test class id>

It writes records to that class, and deletes them afterwards. See docs/school-system.md.`;

function readOptions() {
  const { values } = parseArgs({ options: { username: { type: 'string' }, class: { type: 'string' } } });
  const required = (name, value = process.env[name]) => {
    if (!value) throw new Error(`${name} is missing.`);
    return value;
  };
  return {
    url: required('SCHOOL_SYSTEM_URL'),
    key: required('SCHOOL_SYSTEM_KEY'),
    password: required('TEST_PASSWORD'),
    username: required('--username', values.username),
    classId: required('--class', values.class),
  };
}

let options;
try {
  options = readOptions();
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(2);
}

const counts = { ok: 0, mismatch: 0, skipped: 0 };
for await (const { verdict, name, detail } of runChecks(options)) {
  counts[verdict] += 1;
  console.log(verdict.padEnd(10) + name);
  if (detail) console.log(detail.replace(/^/gm, ' '.repeat(12)));
}
console.log(`\n${counts.ok} ok, ${counts.mismatch} mismatched, ${counts.skipped} skipped.`);
// A check that could not run has shown nothing, so it is no pass.
process.exitCode = counts.mismatch + counts.skipped === 0 ? 0 : 1;
