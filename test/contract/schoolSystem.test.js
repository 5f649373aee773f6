// The command that checks a school system: it passes the stand-in, and names what a faulty one gets wrong.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { addDays, localDate } from '@caderneta/core';
import { PASSWORD, periodResultRecord, smallWorld } from '../../dev/sample/index.js';
import { startSchoolSystem } from '../../dev/school-system/index.js';
import { runChecks } from '../../server/tools/conformance/run.js';
import { FAULTS, startTamperingProxy } from './faultySchools.js';

const COMMAND = fileURLToPath(new URL('../../server/tools/checkSchoolSystem.js', import.meta.url));
const today = localDate();

async function startSchool(t, options) {
  const periods = [
    { startDate: addDays(today, -20), endDate: addDays(today, -3), closed: true },
    { startDate: addDays(today, -2), endDate: addDays(today, 20) },
  ];
  const records = [periodResultRecord({ periodId: 'p2' })];
  const world = smallWorld({ today, classes: 2, periods, lessons: 10, assessments: 1, records, ...options });
  const school = await startSchoolSystem({ world });
  t.after(school.close);
  return school;
}

/** The findings that are not ok, as text. */
async function reportOn({ url, key }, options) {
  let report = '';
  const findings = runChecks({ url, key, username: 'ana', password: PASSWORD, classId: 'c1', ...options });
  for await (const { verdict, name, detail } of findings)
    if (verdict !== 'ok') report += `${verdict} ${name}\n${detail}\n`;
  return report;
}

function runCommand({ url, key }, ...options) {
  const env = { SCHOOL_SYSTEM_URL: url, SCHOOL_SYSTEM_KEY: key, TEST_PASSWORD: PASSWORD };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [COMMAND, '--username', 'ana', ...options],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

for (const form of ['numeric', 'concept', 'descriptive']) {
  test(`the stand-in passes twice with a ${form} class, which is left as it was`, async (t) => {
    const school = await startSchool(t, { rule: { form } });
    school.setPageSize(5);
    const before = school.records('c1');
    assert.equal(await reportOn(school), '');
    assert.equal(await reportOn(school), '');
    assert.deepEqual(
      school.records('c1').filter(({ data }) => data),
      before,
    );
    assert.deepEqual([...new Set(school.applied.map(({ classId }) => classId))], ['c1']);
  });
}

for (const [fault, [expected, tamper]] of Object.entries(FAULTS)) {
  test(`names the mismatch of a school system that ${fault}`, async (t) => {
    const school = await startSchool(t);
    const proxy = await startTamperingProxy(school, tamper);
    t.after(proxy.close);
    assert.match(await reportOn(school, { url: proxy.url }), expected);
  });
}

test('names a reply that is not JSON, a time-out and a cut connection', async (t) => {
  const school = await startSchool(t);
  school.garbage({ call: 'changes' });
  assert.match(await reportOn(school), /POST \/changes answered with something that is not JSON/);
  school.hang();
  assert.match(await reportOn(school, { timeoutMs: 50 }), /no answer within 50 ms/);
  school.calm();
  school.loseReply({ call: 'verify', times: Infinity });
  assert.match(await reportOn(school), /verify got no answer \(/);
});

test("writes nothing to a class that is not the test teacher's", async (t) => {
  const school = await startSchool(t);
  assert.match(
    await reportOn(school, { username: 'bruno', classId: 'c2' }),
    /c2 is not among this teacher's/,
  );
  assert.deepEqual(
    school.calls.flatMap(({ body }) => body.writes ?? []),
    [],
  );
});

test('the command passes only when every check ran and held, and wants the class named', async (t) => {
  const school = await startSchool(t);
  const unnamed = await runCommand(school);
  assert.deepEqual([unnamed.code, school.calls], [2, []]);
  assert.match(unnamed.output, /--class is missing/);

  const passed = await runCommand(school, '--class', 'c1');
  assert.match(passed.output, /\d+ ok, 0 mismatched, 0 skipped/);
  assert.equal(passed.code, 0);

  school.reopenPeriod('c1', 'p1');
  const partial = await runCommand(school, '--class', 'c1');
  assert.match(partial.output, /The test class has no school day in a closed period/);
  assert.equal(partial.code, 1);
});
