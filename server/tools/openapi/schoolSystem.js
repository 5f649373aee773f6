// The four calls that the network's school system provides, as OpenAPI.
import {
  changesReplySchema,
  changesRequestSchema,
  verifyReplySchema,
  verifyRequestSchema,
  writesReplySchema,
  writesRequestSchema,
} from '@caderneta/core';
import { body, IF_NONE_MATCH, openApi, REFERENCE_REPLIES, reply } from './parts.js';

const OTHERWISE = {
  401: reply('The key is missing or wrong.'),
  default: reply('An outage. The server tries again later.'),
};

const post = (operationId, summary, name, answer) => ({
  post: {
    operationId,
    summary,
    requestBody: body(`${name}Request`),
    responses: { 200: reply(answer, `${name}Reply`), ...OTHERWISE },
  },
});

const paths = {
  '/credentials/verify': post(
    'verifyCredentials',
    "Check a teacher's password",
    'Verify',
    'The teacher, or null.',
  ),
  '/teachers/{id}/reference': {
    get: {
      operationId: 'getReference',
      summary: "A teacher's reference document",
      parameters: [{ name: 'id', in: 'path', required: true, schema: { type: 'string' } }, IF_NONE_MATCH],
      responses: { ...REFERENCE_REPLIES, ...OTHERWISE },
    },
  },
  '/changes': post(
    'getChanges',
    'The records written since each cursor',
    'Changes',
    'A page for each class.',
  ),
  '/records': post('writeRecords', 'Write records, in order', 'Writes', 'An outcome for each write.'),
};

export const schoolSystemContract = () =>
  openApi({
    title: 'Caderneta: server and school system',
    description: 'Any other status, a time-out or a malformed reply is an outage, never a verdict.',
    bearer: "The server's SCHOOL_SYSTEM_KEY.",
    paths,
    schemas: {
      VerifyRequest: verifyRequestSchema,
      VerifyReply: verifyReplySchema,
      ChangesRequest: changesRequestSchema,
      ChangesReply: changesReplySchema,
      WritesRequest: writesRequestSchema,
      WritesReply: writesReplySchema,
    },
  });
