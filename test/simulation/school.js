// The stand-in school system on the timeline, with its outages and what its office does.
import express from 'express';
import { contractRouter } from '../../dev/school-system/calls.js';
import { createFaults } from '../../dev/school-system/faults.js';
import { NO_JOURNAL } from '../../dev/school-system/journal.js';
import { officeControls } from '../../dev/school-system/office.js';
import { createSchool } from '../../dev/school-system/school.js';
import { serveInMemory } from './http.js';
import { contentFor, nameOf, PHONES, stampOf, WORLD } from './world.js';

const HEADERS = { Authorization: 'Bearer key', 'Content-Type': 'application/json' };

function withStatuses({ writes }, { status, text }) {
  const outcomes = text.startsWith('{') ? JSON.parse(text).outcomes : [];
  return writes.map((write, index) => ({ ...write, status: outcomes[index]?.status ?? status }));
}

const describe = (write) =>
  `${stampOf(write.data)} on ${nameOf(write)} v${write.expectedVersion}: ${write.status}`;

export function openSchool({ random, timeline, weather, forms }) {
  const school = Object.assign(createSchool(WORLD, NO_JOURNAL), { pageSize: random.pick([2, 500]) });
  const faults = createFaults();
  const office = officeControls(school);
  const send = serveInMemory(express().use(contractRouter({ school, faults, key: 'key', calls: [] })));
  const anyRecord = () => random.pick(random.pick(forms));
  const refused = [];
  let edits = 0;

  async function arrive(path, { body, etag }) {
    const headers = { ...HEADERS, ...(etag && { 'If-None-Match': etag }) };
    const reply = await send({ path, headers, body: JSON.stringify(body) });
    if (path === '/records') {
      const writes = withStatuses(body, reply);
      refused.push(...writes.filter(({ status }) => status === 'refused'));
      timeline.tell(`school gets ${writes.map(describe).join(', ')}`);
    }
    return reply;
  }

  /** Each begins a trouble, and returns its description and its end. */
  const troubles = [
    () => ['is down', faults.controls.down()],
    () => ['hangs', faults.controls.hold({ call: undefined, times: Infinity }).release],
    () => ['answers garbage', faults.controls.garbage()],
    (call = random.pick(['reference', 'changes', 'records'])) => [
      `fails on ${call}`,
      faults.controls.down({ call }),
    ],
    (record = anyRecord()) => [`fails on ${nameOf(record)}`, faults.controls.breakRecord(record)],
    (record = anyRecord()) => [`refuses ${nameOf(record)}`, office.refuse(record)],
    () => {
      office.closePeriod('c1', 'p1');
      return ['has the period closed', () => office.reopenPeriod('c1', 'p1')];
    },
    ({ teacherId, username } = random.pick(PHONES)) => {
      office.unassign(teacherId, 'c1');
      return [`keeps ${username} out of c1`, () => office.assign(teacherId, 'c1')];
    },
  ];

  return {
    applied: school.applied,
    refused,
    records: school.ledger.all,

    /** What an instance calls in place of HTTP. */
    exchange: (path, request, signal) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        weather.carry('school', `call to ${path}`, () => arrive(path, request)).then(resolve, reject);
      }),

    editInOffice() {
      const record = anyRecord();
      const data = random.chance(0.2) ? null : contentFor(record, `office#${++edits}`, random);
      const { version } = office.officeEdit({ ...record, data });
      timeline.tell(`office writes ${stampOf(data)} on ${nameOf(record)}, now v${version}`);
    },

    async haveTrouble() {
      const [description, end] = random.pick(troubles)();
      timeline.tell(`school ${description}`);
      await timeline.sleep(random.next() * 25_000);
      timeline.tell(`over: school ${description}`);
      end();
    },
  };
}
