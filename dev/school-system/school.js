// What a school system knows and decides, with no HTTP: the meaning of the four calls.
import { createHash, randomUUID } from 'node:crypto';
import { matchesRecord, referenceOf } from '../sample/world.js';
import { createLedger } from './ledger.js';

export function createSchool(seed, journal) {
  const ledger = createLedger();
  const documents = new Map();
  const school = { ledger, world: null, applied: [], refusals: new Set(), pageSize: 500 };
  let teachers, closedPeriods;

  function apply({ id, world, records = [], write }) {
    school.id ??= id;
    if (world) {
      school.world = world;
      teachers = new Map(world.teachers.map((teacher) => [teacher.id, teacher]));
      closedPeriods = new Map(world.classes.map(({ id }) => [id, []]));
      for (const period of world.periods) if (period.closed) closedPeriods.get(period.classId)?.push(period);
      documents.clear();
    }
    for (const record of records) ledger.put(record);
    if (write) school.applied.push({ ...write, version: ledger.put(write).version });
  }

  function commit(event) {
    journal.append(event);
    apply(event);
  }

  function inClosedPeriod({ classId, kind, key, data }) {
    const [head] = key.split('/');
    const assessment = ledger.find({ classId, kind: 'assessment', key: head })?.data;
    return closedPeriods.get(classId).some(({ id, startDate, endDate }) => {
      if (kind === 'lesson') return startDate <= head && head <= endDate;
      if (kind === 'periodResult') return id === head;
      return id === assessment?.periodId || (kind === 'assessment' && id === data?.periodId);
    });
  }

  function reasonToRefuse(write) {
    const { teacherId, classId } = write;
    const assigned = closedPeriods.has(classId) && teachers.get(teacherId)?.classIds.includes(classId);
    if (!assigned) return 'teacher not assigned to this class';
    if (inClosedPeriod(write)) return 'period closed';
    return [...school.refusals].find(({ match }) => matchesRecord(match, write))?.reason;
  }

  /** Stores a record with no questions asked. A write with no `teacherId` is the office's. */
  school.store = ({ teacherId = null, classId, kind, key, data }) => {
    commit({ write: { at: new Date().toISOString(), teacherId, classId, kind, key, data } });
    return ledger.find({ classId, kind, key });
  };

  school.write = (write) => {
    const held = ledger.find(write) ?? { version: 0, data: null, remoteId: null };
    // The version comes first: a write repeated after a lost reply must not be refused by a later rule.
    if (held.version !== write.expectedVersion) {
      return { status: 'stale', version: held.version, data: held.data, remoteId: held.remoteId };
    }
    const reason = reasonToRefuse(write);
    if (reason) return { status: 'refused', reason };
    const { version, remoteId } = school.store(write);
    return { status: 'ok', version, remoteId };
  };

  /** A teacher's reference document, ready to send, or null if there is no such teacher. */
  school.document = (teacherId) => {
    if (!teachers.has(teacherId)) return null;
    if (!documents.has(teacherId)) {
      const body = Buffer.from(JSON.stringify(referenceOf(school.world, teacherId)));
      documents.set(teacherId, { body, etag: `"${createHash('sha1').update(body).digest('base64url')}"` });
    }
    return documents.get(teacherId);
  };

  school.changeReference = (change) => {
    change(school.world);
    commit({ world: school.world });
  };

  journal.events.forEach(apply);
  if (!school.world) {
    // A copy, so that two tests can start from one world.
    const { records, ...world } = JSON.parse(JSON.stringify(seed));
    commit({ id: randomUUID(), world, records });
  }
  return school;
}
