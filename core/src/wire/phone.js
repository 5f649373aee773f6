// The contract between the phone and the server.
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { data, id, key, kind, optional, storable, teacher } from './fields.js';

const instant = z.iso.datetime({ offset: true });

export const errorSchema = z.object({ error: z.looseObject({ code: z.string(), message: z.string() }) });

export const loginRequestSchema = z.object({
  username: storable.trim().min(1).max(LIMITS.idLength).describe('The network username.'),
  password: z.string().min(1).max(1024),
});

export const loginReplySchema = z.object({
  token: z.string().min(1).describe('Sent as a bearer token on every later call.'),
  teacher,
  sessionExpiresAt: instant,
});

export const changeSchema = z.object({
  changeId: z.guid().describe("Fresh for each save. It becomes the record's rev."),
  classId: id,
  kind,
  key,
  basedOn: z.array(id).describe('The revs that the teacher saw; empty for a new record.'),
  data,
});

// Items and cursors are judged one by one later, so that a bad one cannot fail the whole request.
export const syncRequestSchema = z.object({
  changes: optional(z.array(z.unknown()).max(LIMITS.changesPerRequest), []).describe(
    'Changes, in the order to apply them. A malformed one is rejected alone.',
  ),
  cursors: optional(z.record(z.string(), z.unknown()), {}).describe(
    'The last cursor received, by class id. A class with none starts from nothing.',
  ),
  refresh: optional(z.boolean(), false).describe('Ask the school system before answering.'),
});

const recordSchema = z.object({
  kind,
  key,
  rev: z.string().min(1).describe('The change that wrote it, or a fresh id for an office edit.'),
  data,
  remoteId: optional(z.string()).describe("The school system's id for it."),
  updatedAt: instant,
});

const answerSchema = z.object({
  changeId: z.string().nullable().describe('Null when the item had no readable id.'),
  status: z
    .enum(['ok', 'rejected', 'conflict', 'queued'])
    .describe('queued: stored on the server, and not yet decided by the school system.'),
  reason: z.string().nullish().describe('Why it was rejected, as readable text.'),
  code: z.string().nullish().describe('The reason as a code, for translation.'),
  params: z.record(z.string(), z.unknown()).nullish().describe("Values for the code's message."),
  record: recordSchema
    .partial({ data: true })
    .nullish()
    .describe('The current record. Its data may be left out when its rev is this change.'),
});

export const syncReplySchema = z.object({
  answers: z.array(answerSchema),
  classes: z.array(
    z.object({
      classId: id,
      reset: optional(z.boolean(), false).describe("Replace this class's records, and keep its edits."),
      records: z.array(recordSchema),
      cursor: z.string().describe('Opaque. Store it together with these records.'),
      more: optional(z.boolean(), false).describe('Another page follows this cursor.'),
    }),
  ),
  referenceTag: z.string().describe('The ETag of the reference document.'),
});
