// The small schemas that the others are built from.
import { z } from 'zod';
import { isObject } from '../checks/payload.js';
import { LIMITS } from '../limits.js';
import { KINDS } from '../records.js';
import { cleanText, isCleanText } from '../text.js';

export const storable = z.string().refine(isCleanText, 'Contains NUL or half an emoji');

/** Text to show. One odd character in a name must not keep a teacher from all her classes. */
export const prose = z.string().overwrite(cleanText);

// Ids become object keys, where "__proto__" or "constructor" would find what nobody put there.
export const id = storable
  .min(1)
  .max(LIMITS.idLength)
  .refine((text) => !(text in Object.prototype), 'Reserved word');

export const date = z.iso.date();

export const kind = z.enum(KINDS);

export const key = storable
  .min(1)
  .max(2 * LIMITS.idLength + 1)
  .describe('date/slot, an assessment id, assessmentId/studentId or periodId/studentId, by kind.');

/** Passed on as it came, neither walked nor copied: a year's pull has thousands. */
export const data = z
  .unknown()
  .refine((value) => value === null || isObject(value), 'Expected an object or null')
  .meta({ type: ['object', 'null'], description: "The record's fields, by kind. Null is a deletion." });

export const teacher = z.object({ id, networkId: prose, name: prose });

/** Left out or null, it becomes `fallback`. */
export const optional = (schema, fallback = null) =>
  fallback === null
    ? schema.nullable().default(null)
    : schema
        .nullable()
        .default(fallback)
        .overwrite((value) => value ?? fallback);
