// The contract between the server and the school system.
import { z } from 'zod';
import { data, id, key, kind, optional, prose, storable, teacher } from './fields.js';

const version = z.int().min(0).describe('Counts the writes to one record; 0 before the first.');
const remoteId = optional(storable).describe("The school system's own id for the record.");
const cursor = z.union([storable, z.number()]).describe('Opaque to the server, which sends it back.');

export const verifyRequestSchema = z.object({ username: z.string(), password: z.string() });

export const verifyReplySchema = z.object({
  teacher: teacher.nullable().describe('Null for a wrong username or password.'),
});

export const changesRequestSchema = z.object({
  cursors: z.record(z.string(), cursor.nullable()).describe('By class id. Null asks for everything.'),
});

export const changesReplySchema = z.object({
  classes: z.array(
    z.object({
      classId: id,
      records: z.array(z.object({ kind, key, version, data, remoteId })),
      cursor: cursor.nullable(),
      more: optional(z.boolean(), false).describe('Another page follows this cursor.'),
    }),
  ),
});

export const writesRequestSchema = z.object({
  writes: z
    .array(z.object({ teacherId: id, classId: id, kind, key, expectedVersion: version, data }))
    .describe('Applied in order. The version is compared before any other rule.'),
});

export const writesReplySchema = z.object({
  outcomes: z
    .array(
      z.discriminatedUnion('status', [
        z.object({ status: z.literal('ok'), version, remoteId }),
        z.object({ status: z.literal('refused'), reason: prose.describe('Shown to the teacher.') }),
        z.object({ status: z.literal('stale'), version, data, remoteId }),
      ]),
    )
    .describe('One for each write, in the same order.'),
});
