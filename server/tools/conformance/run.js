// Runs every check against a school system, and yields each one's finding as it comes.
import { TIMING } from '../../src/settings.js';
import { createProbe, Mismatch, Skipped } from './probe.js';
import { READING } from './reading.js';
import { WRITING } from './writing.js';

async function findingOf({ name, check }, run) {
  try {
    await check(run);
    return { name, verdict: 'ok' };
  } catch (error) {
    if (error instanceof Mismatch) return { name, verdict: 'mismatch', detail: error.message };
    if (error instanceof Skipped) return { name, verdict: 'skipped', detail: error.message };
    throw error;
  }
}

export async function* runChecks({
  url,
  key,
  username,
  password,
  classId,
  timeoutMs = TIMING.callTimeoutMs,
}) {
  const run = { probe: createProbe({ url, key, classId, timeoutMs }), username, password, classId };
  let blocked = false;
  for (const step of [...READING, ...WRITING]) {
    const finding = blocked ? { name: step.name, verdict: 'skipped' } : await findingOf(step, run);
    // Nothing is written until the class is known to be this teacher's, and what it holds has been read.
    blocked ||= step.vital && finding.verdict !== 'ok';
    yield finding;
  }
}
