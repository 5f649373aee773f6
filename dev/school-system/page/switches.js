// What each form on the page does. Each gives the sentence that the page then shows.
import { isEnrolledOn } from '@caderneta/core';
import { lessonRecord } from '../../sample/records.js';

export const pageSwitches = ({ school, faults, office }) => ({
  connection({ state }) {
    faults.end();
    if (state === 'hang') faults.controls.hang();
    if (state === 'down') faults.controls.down();
    return { hang: 'Calls now get no answer.', down: 'Calls now get 503.' }[state] ?? 'Calls are answered.';
  },

  refuse({ classId, reason, stop }) {
    school.refusals.clear();
    if (stop) return 'Records are accepted again.';
    office.refuse({ classId: classId || undefined }, reason?.trim() || undefined);
    return 'Records will be refused until you accept them again.';
  },

  period({ classId, periodId, close }) {
    office[close ? 'closePeriod' : 'reopenPeriod'](classId, periodId);
    return `The period is ${close ? 'closed' : 'open'}. Sync in the app to see it.`;
  },

  assignment({ teacherId, classId, take }) {
    office[take ? 'unassign' : 'assign'](teacherId, classId);
    return `The class was ${take ? 'taken away' : 'given'}. Sync in the app to see it.`;
  },

  lesson({ classId, date, slot, content = '' }) {
    const { calendarDays, students } = school.world;
    const day = calendarDays.find((each) => each.classId === classId && each.date === date);
    if (!/^[1-9]$/.test(slot) || !(slot <= day?.slots)) return 'That class has no such lesson on that date.';
    const enrolled = students.filter((student) => student.classId === classId && isEnrolledOn(student, date));
    const marks = Object.fromEntries(enrolled.map(({ id }) => [id, 'present']));
    const blank = lessonRecord({ classId, date, slot: Number(slot), marks });
    office.officeEdit({ ...blank, data: (held) => ({ ...(held ?? blank.data), content }) });
    return 'The lesson was saved. An unsent edit of it in the app will now conflict.';
  },
});
