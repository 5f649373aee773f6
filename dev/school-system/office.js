// What the school office can do behind the teacher's back.
import { matches } from '../sample/world.js';

export function officeControls(school) {
  const { changeReference } = school;

  function rowsOf(table, match) {
    const rows = school.world[table].filter((row) => matches(match, row));
    // A mistyped id would otherwise let a test pass with nothing changed.
    if (rows.length === 0) throw new Error(`No row of ${table} matches ${JSON.stringify(match)}.`);
    return rows;
  }

  const updateRows = (table, match, fields) =>
    changeReference(() => rowsOf(table, match).forEach((row) => Object.assign(row, fields)));

  function setAssigned(teacherId, classId, assigned) {
    const others = rowsOf('teachers', { id: teacherId })[0].classIds.filter((id) => id !== classId);
    updateRows('teachers', { id: teacherId }, { classIds: assigned ? [...others, classId] : others });
  }

  return {
    changeReference,
    updateRows,
    closePeriod: (classId, id) => updateRows('periods', { classId, id }, { closed: true }),
    reopenPeriod: (classId, id) => updateRows('periods', { classId, id }, { closed: false }),
    unassign: (teacherId, classId) => setAssigned(teacherId, classId, false),
    assign: (teacherId, classId) => setAssigned(teacherId, classId, true),
    makeHoliday: (classId, date, label = 'Feriado') =>
      updateRows('calendarDays', { classId, date }, { isSchoolDay: false, slots: 0, startTimes: [], label }),

    removeRows(table, match) {
      const before = school.world[table];
      const gone = rowsOf(table, match);
      changeReference((world) => (world[table] = before.filter((row) => !gone.includes(row))));
      return () => changeReference((world) => world[table].push(...gone));
    },

    officeEdit({ classId, kind, key, data }) {
      const held = school.ledger.find({ classId, kind, key })?.data ?? null;
      const next = typeof data === 'function' ? data(structuredClone(held)) : structuredClone(data);
      return school.store({ classId, kind, key, data: next });
    },

    refuse(match, reason = 'period closed') {
      const refusal = { match, reason };
      school.refusals.add(refusal);
      return () => void school.refusals.delete(refusal);
    },
  };
}
