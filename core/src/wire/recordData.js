// The shape of each kind's data. Unknown fields pass, and a field that may be null may be left out.
import { z } from 'zod';
import { MARKS } from '../attendance.js';
import { LIMITS } from '../limits.js';
import { PERIOD_STATES } from '../periodResults.js';
import { date, id } from './fields.js';

const text = z.string().nullish().describe(`At most ${LIMITS.textLength} characters.`);
const grade = z.union([z.number(), z.string()]).nullish();
const skills = z.array(id).max(LIMITS.skills).nullish().describe('Codes of curriculum skills.');
const basis = z.string().nullish().describe("The app's fingerprint of the grades. Others may leave it out.");

export const lessonDataSchema = z.looseObject({
  date,
  slot: z.int().describe("The lesson's number in the class's day, from 1."),
  content: text,
  marks: z.record(z.string(), z.enum(MARKS)).describe('By student id. One left out is not marked.'),
  notes: z.record(z.string(), z.string()).nullish().describe('Short notes, by student id.'),
  skills,
});

export const assessmentDataSchema = z.looseObject({
  id: id.regex(/^[^/]+$/),
  periodId: id,
  title: z.string().describe(`1 to ${LIMITS.titleLength} characters.`),
  date,
  instrument: z.string().nullish().describe("One of the rule's instruments."),
  weight: z.number().nullish().describe('Above zero. Required when the rule is weighted.'),
  description: text,
  skills,
});

export const resultDataSchema = z.looseObject({
  assessmentId: id,
  studentId: id,
  numeric: z.number().nullish(),
  concept: z.string().nullish(),
  text,
  exempt: z.boolean().nullish().describe('Neither blank nor zero. It goes with no grade.'),
});

export const periodResultDataSchema = z.looseObject({
  periodId: id,
  studentId: id,
  computed: grade.describe("What the rule's formula gives."),
  override: grade.describe("The teacher's own value. It beats computed and recovery."),
  overrideNote: text,
  state: z.enum(PERIOD_STATES),
  recovery: z.number().nullish().describe('Counts when it is higher than computed.'),
  reopened: z.boolean().nullish().describe('On a draft: it had been complete or submitted.'),
  stateBasis: basis,
  overrideBasis: basis,
});
