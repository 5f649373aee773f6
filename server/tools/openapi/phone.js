// The contract between the phone and the server, as OpenAPI.
import {
  changeSchema,
  errorSchema,
  LIMITS,
  loginReplySchema,
  loginRequestSchema,
  syncReplySchema,
  syncRequestSchema,
} from '@caderneta/core';
import { body, IF_NONE_MATCH, openApi, ref, REFERENCE_REPLIES, reply } from './parts.js';

const failure = (description) => reply(description, 'Error');

const BAD_BODY = {
  400: failure('The body is malformed.'),
  413: failure(`The body is over ${LIMITS.bodyBytes} bytes once unzipped.`),
};

const SIGNED_IN = {
  401: failure('The token is missing, expired or revoked.'),
  429: failure('Too many requests. Retry-After says how long to wait.'),
  503: failure('The database is unreachable, or the school system is and the server has no copy.'),
};

const paths = {
  '/health': {
    get: {
      operationId: 'health',
      summary: 'Whether the server can reach PostgreSQL',
      security: [],
      responses: { 200: reply('It can.'), 503: failure('It cannot.') },
    },
  },
  '/auth/login': {
    post: {
      operationId: 'login',
      summary: "Sign in with the network's username and password",
      security: [],
      requestBody: body('LoginRequest'),
      responses: {
        200: reply('Signed in.', 'LoginReply'),
        ...BAD_BODY,
        401: failure('Wrong username or password.'),
        429: failure('Too many tries for this username from this address.'),
        503: failure('The school system is unreachable.'),
      },
    },
  },
  '/auth/logout': {
    post: {
      operationId: 'logout',
      summary: 'Revoke this token',
      responses: { 204: reply('Revoked.'), ...SIGNED_IN },
    },
  },
  '/sync/reference': {
    get: {
      operationId: 'getReference',
      summary: "The teacher's reference document",
      parameters: [IF_NONE_MATCH],
      responses: { ...REFERENCE_REPLIES, ...SIGNED_IN },
    },
  },
  '/sync/records': {
    post: {
      operationId: 'syncRecords',
      summary: 'Push changes, and pull what is new in every assigned class',
      requestBody: body('SyncRequest'),
      responses: {
        200: reply('An answer to each change, and the pull.', 'SyncReply'),
        ...BAD_BODY,
        ...SIGNED_IN,
      },
    },
  },
};

export function phoneContract() {
  const document = openApi({
    title: 'Caderneta: phone and server',
    description: 'Bodies may be gzipped in both directions. Unknown fields of a record are kept.',
    bearer: 'The token from /auth/login.',
    paths,
    schemas: {
      LoginRequest: loginRequestSchema,
      LoginReply: loginReplySchema,
      SyncRequest: syncRequestSchema,
      Change: changeSchema,
      SyncReply: syncReplySchema,
      Error: errorSchema,
    },
  });
  // The request's own schema leaves these open, so that the server can reject a bad item alone.
  const { changes, cursors } = document.components.schemas.SyncRequest.properties;
  changes.anyOf[0].items = ref('Change');
  cursors.anyOf[0].additionalProperties = { type: ['string', 'null'] };
  return document;
}
