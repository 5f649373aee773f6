// The checks that write nothing. Some leave on `run` what later ones need: the teacher, the class, a cursor.
import { randomUUID } from 'node:crypto';
import { classroomsOf, referenceSchema, verifyReplySchema } from '@caderneta/core';
import { expect } from './probe.js';

const VERIFY = '/credentials/verify';

const referencePath = ({ teacher }) => `/teachers/${encodeURIComponent(teacher.id)}/reference`;

export const READING = [
  {
    name: 'The right password gives the teacher',
    vital: true,
    async check(run) {
      const { probe, username, password } = run;
      run.teacher = (await probe.ask(verifyReplySchema, VERIFY, { username, password })).teacher;
      expect(run.teacher, 'The teacher is null. Are the username and password right?');
    },
  },
  {
    name: 'A wrong password or an unknown username gives null',
    async check({ probe, username }) {
      for (const name of [username, `nobody-${randomUUID()}`]) {
        const { teacher } = await probe.ask(verifyReplySchema, VERIFY, {
          username: name,
          password: randomUUID(),
        });
        expect(teacher === null, 'A random password was accepted.');
      }
    },
  },
  {
    name: 'Each call refuses a wrong key',
    async check(run) {
      const { probe, username, password } = run;
      const calls = [
        [VERIFY, { username, password }],
        [referencePath(run)],
        ['/changes', { cursors: { [run.classId]: null } }],
        ['/records', { writes: [] }],
      ];
      const headers = { authorization: `Bearer ${randomUUID()}` };
      const replies = await Promise.all(calls.map(([path, body]) => probe.send(path, body, headers)));
      const open = replies.filter(({ status }) => status !== 401 && status !== 403);
      expect(
        open.length === 0,
        open.map(({ call, status }) => `${call} answered ${status}, not 401.`).join('\n'),
      );
    },
  },
  {
    name: 'The reference document is whole, and holds the test class',
    vital: true,
    async check(run) {
      const reference = await run.probe.ask(referenceSchema, referencePath(run));
      run.classroom = classroomsOf(reference).find(({ id }) => id === run.classId);
      expect(run.classroom, `Class ${run.classId} is not among this teacher's classes.`);
    },
  },
  {
    name: 'The reference document answers 304 only to its own ETag',
    async check(run) {
      const headers = { 'if-none-match': `"${randomUUID()}"`, 'cache-control': 'max-age=0' };
      const { call, status } = await run.probe.send(referencePath(run), undefined, headers);
      expect(status === 200, `${call} answered ${status} to an ETag that it never gave.`);
    },
  },
  {
    name: 'The changes of a class can be read to their end',
    vital: true,
    async check(run) {
      run.before = await run.probe.pull(null);
    },
  },
];
