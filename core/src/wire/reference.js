// The reference document: what the school system sets for a teacher. It is taken whole or not at all.
import { z } from 'zod';
import { COMPUTED_FORMULAS } from '../formulas.js';
import { date, id, optional, prose } from './fields.js';

const school = z.object({ id, name: prose });

const component = z.object({
  id,
  name: prose,
  curriculumBase: optional(prose, ''),
  skills: optional(z.array(z.object({ code: id, text: optional(prose, '') })), []),
});

const hasScale = ({ min, max, step }) => min !== null && max !== null && min < max && step > 0;

const rule = z
  .object({
    id,
    form: z.enum(['numeric', 'concept', 'descriptive']),
    min: optional(z.number()),
    max: optional(z.number()),
    step: optional(z.number()).describe('Counted from min. A numeric rule needs min, max and step.'),
    passMark: optional(z.number()),
    concepts: optional(z.array(prose), []),
    instruments: optional(z.array(prose), []),
    weighted: optional(z.boolean(), false),
    formula: optional(z.enum([...COMPUTED_FORMULAS, 'manual']), 'manual'),
    justifiedCountsAsPresent: optional(z.boolean(), true),
    recovery: optional(z.boolean(), false).describe('Allows a recovery grade in each period.'),
  })
  .refine((row) => row.form !== 'numeric' || hasScale(row), 'A numeric rule needs min < max and step > 0');

const schoolClass = z.object({
  id,
  schoolId: id,
  teacherId: optional(id),
  name: prose,
  grade: optional(prose, ''),
  shift: z.enum(['morning', 'afternoon', 'evening']),
  componentId: id,
  schoolYear: z.int(),
  assessmentRuleId: id,
});

const student = z.object({
  id: id.describe('Unique within its class.'),
  classId: id,
  rollNumber: z.int(),
  name: prose,
  socialName: optional(prose).describe('Nome social: the name shown everywhere in the app.'),
  status: z.enum(['active', 'transferred', 'inactive']),
  activeFrom: date,
  activeTo: optional(date).describe('The last day in the class.'),
});

const period = z
  .object({
    id: id.describe('Unique within its class.'),
    classId: id,
    name: prose,
    startDate: date,
    endDate: date,
    order: z.int(),
    closed: z.boolean(),
    weight: optional(z.number().min(0), 1).describe("Its weight in the year's average."),
  })
  .refine((row) => row.startDate <= row.endDate, 'A period cannot end before it starts');

const time = z.iso.time().overwrite((text) => text.slice(0, 'HH:MM'.length));

const calendarDay = z.object({
  classId: z.string(),
  date,
  isSchoolDay: z.boolean(),
  slots: optional(z.int().min(0).max(99), 0).describe('How many lessons the class has on this day.'),
  label: optional(prose).describe("The holiday's or event's name."),
  startTimes: optional(z.array(time), []).describe('HH:MM for each slot.'),
});

// For each list: the fields that name a row, and the lists that its other fields point into.
const LINKS = {
  schools: [['id'], {}],
  components: [['id'], {}],
  rules: [['id'], {}],
  classes: [['id'], { schoolId: 'schools', componentId: 'components', assessmentRuleId: 'rules' }],
  students: [['classId', 'id'], { classId: 'classes' }],
  periods: [['classId', 'id'], { classId: 'classes' }],
  calendarDays: [['classId', 'date'], { classId: 'classes' }],
};

function checkLinks(reference, context) {
  const names = {};
  const report = (message, ...path) => context.addIssue({ code: 'custom', message, path });
  for (const [list, [naming, pointing]] of Object.entries(LINKS)) {
    const pointers = Object.entries(pointing);
    names[list] = new Set();
    reference[list].forEach((row, index) => {
      const name = naming.map((field) => row[field]).join('\0');
      if (names[list].has(name)) report('Duplicate row', list, index);
      names[list].add(name);
      for (const [field, target] of pointers) {
        if (!names[target].has(row[field])) report(`Not among the ${target}`, list, index, field);
      }
    });
  }
}

// Every list is required, so that a garbled reply is never read as "no classes assigned".
export const referenceSchema = z
  .object({
    schools: z.array(school),
    components: z.array(component),
    rules: z.array(rule),
    classes: z.array(schoolClass),
    students: z.array(student),
    periods: z.array(period),
    calendarDays: z.array(calendarDay),
  })
  .superRefine(checkLinks);
