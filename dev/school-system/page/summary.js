// Puts an applied write into words for the page.
import { countMarks, displayName, resultValue } from '@caderneta/core';

const dayFirst = (date) => date.split('-').reverse().join('/');

export function summarise({ world, ledger }, write) {
  const { classId, kind, key, data } = write;
  const row = world.classes.find(({ id }) => id === classId);
  const rule = world.rules.find(({ id }) => id === row.assessmentRuleId);
  const students = world.students.filter((student) => student.classId === classId);
  const [head, tail] = key.split('/');
  const student = students.find(({ id }) => id === tail);
  const who = student ? displayName(student) : tail;

  const named = (label, mark) => {
    const names = students.filter(({ id }) => data.marks[id] === mark).map(displayName);
    return names.length > 0 && `${label}: ${names.join(', ')}`;
  };
  const assessment = () =>
    ledger.find({ classId, kind: 'assessment', key: head })?.data?.title ?? '(deleted)';
  const period = () =>
    world.periods.find((each) => each.classId === classId && each.id === head)?.name ?? head;

  const [title, details] = {
    lesson: () => [
      `Lesson ${tail} of ${dayFirst(head)}`,
      data && [
        `${countMarks(students, data).present} present`,
        named('Absent', 'absent'),
        named('Justified', 'justified'),
        data.content && `“${data.content}”`,
      ],
    ],
    assessment: () => [
      `Assessment: ${data?.title ?? assessment()}`,
      data && [data.instrument, dayFirst(data.date)],
    ],
    result: () => [
      `Result in ${assessment()}`,
      data && [`${who}: ${data.exempt ? 'exempt' : (resultValue(rule, data) ?? 'blank')}`],
    ],
    periodResult: () => [
      `Result of ${period()}`,
      data && [
        `${who}: ${data.state}`,
        ...['computed', 'recovery', 'override'].map(
          (field) => data[field] != null && `${field}: ${data[field]}`,
        ),
      ],
    ],
  }[kind]();

  return {
    time: new Date(write.at).toLocaleString('pt-BR'),
    author: world.teachers.find(({ id }) => id === write.teacherId)?.name ?? 'The office',
    className: row.name,
    version: write.version,
    title,
    details: details?.filter(Boolean) ?? ['Deleted'],
  };
}
