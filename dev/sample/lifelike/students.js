// A class's students. Most are unremarkable; a few have a story that shows one of the app's features.
import { addDays } from '@caderneta/core';
import { studentNames } from '../names.js';

const FIELDS = {
  transferred: (_, today) => ({ status: 'transferred', activeTo: addDays(today, -26) }),
  inactive: (_, today) => ({ status: 'inactive', activeTo: addDays(today, -100) }),
  late: (_, today) => ({ activeFrom: addDays(today, -33) }),
  longName: (name) => ({ name: `${name.split(' ')[0]} de Albuquerque Wojciechowski dos Santos Dall'Agnol` }),
  socialName: (name) => ({ socialName: `Ariel ${name.split(' ').at(-1)}` }),
};

/** Each student's row, with their story and how well they tend to do, from 0 to 1. */
export function buildPupils(classId, { size, stories = {} }, { firstDay, today, random }) {
  const names = studentNames(classId, size);
  // Whoever enrols late goes to the end of the roll, out of alphabetical order.
  if (stories.last) names.push(...names.splice(Math.floor(size / 3), 1));

  return names.map((name, index) => {
    const rollNumber = index + 1;
    const story = stories[rollNumber === size ? 'last' : rollNumber];
    const student = {
      id: `s${rollNumber}`,
      classId,
      rollNumber,
      name,
      status: 'active',
      activeFrom: firstDay,
      activeTo: null,
      ...FIELDS[story]?.(name, today),
    };
    return { student, story, level: story === 'struggling' ? 0.44 : 0.69 + random.next() * 0.26 };
  });
}
