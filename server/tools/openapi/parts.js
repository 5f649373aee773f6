// The pieces of an OpenAPI 3.1 document, and the schemas that both contracts share.
import {
  assessmentDataSchema,
  lessonDataSchema,
  periodResultDataSchema,
  referenceSchema,
  resultDataSchema,
} from '@caderneta/core';
import { z } from 'zod';

const DATA = {
  LessonData: lessonDataSchema,
  AssessmentData: assessmentDataSchema,
  ResultData: resultDataSchema,
  PeriodResultData: periodResultDataSchema,
};

export const ref = (name) => ({ $ref: `#/components/schemas/${name}` });

const content = (name) => ({ 'application/json': { schema: ref(name) } });

export const body = (name) => ({ required: true, content: content(name) });

export const reply = (description, name) => ({ description, ...(name && { content: content(name) }) });

export const IF_NONE_MATCH = { name: 'If-None-Match', in: 'header', schema: { type: 'string' } };

export const REFERENCE_REPLIES = {
  200: {
    ...reply("The teacher's classes, with all that the school sets for them.", 'Reference'),
    headers: { ETag: { schema: { type: 'string' } } },
  },
  304: reply('Unchanged since the ETag in If-None-Match.'),
};

/** The code passes `data` on unread and checks it later by kind; a reader wants the four shapes in place. */
function spellOutData({ jsonSchema, path }) {
  if (path.at(-1) !== 'data') return;
  jsonSchema.anyOf = [...Object.keys(DATA).map(ref), { type: 'null' }];
}

function jsonSchemaOf(schema) {
  const { $schema, ...converted } = z.toJSONSchema(schema, { io: 'input', override: spellOutData });
  return converted;
}

export function openApi({ title, description, bearer, paths, schemas }) {
  const all = Object.entries({ ...schemas, Reference: referenceSchema, ...DATA });
  return {
    openapi: '3.1.0',
    info: { title, version: '1.0.0', description },
    security: [{ bearer: [] }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', description: bearer } },
      schemas: Object.fromEntries(all.map(([name, schema]) => [name, jsonSchemaOf(schema)])),
    },
  };
}
