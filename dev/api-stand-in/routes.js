// The app's routes as plain functions, from a request's token and body to `{ status, json, headers }`.
import { classroomsOf, loginRequestSchema, referenceSchema, syncRequestSchema } from '@caderneta/core';
import { createRandom } from '../sample/random.js';
import { referenceOf, verifyTeacher } from '../sample/world.js';

const SESSION_MS = 30 * 24 * 3_600_000;

export const failure = (status, code, message) => ({ status, json: { error: { code, message } } });

const taking = (schema, route) => (request) => {
  const { data, error } = schema.safeParse(request.body);
  return error ? failure(400, 'badRequest', 'The body is malformed.') : route({ ...request, body: data });
};

export function createRoutes({ world, sessions, sync, now }) {
  const random = createRandom('tokens');

  const signedIn = (route) => (request) => {
    if (!sessions.has(request.token)) return failure(401, 'unauthorized', 'Sign in again.');
    const reference = referenceSchema.parse(referenceOf(world, sessions.get(request.token)));
    return route({ ...request, reference, tag: `"${createRandom(JSON.stringify(reference)).uuid()}"` });
  };

  return {
    'GET /health': () => ({ json: { status: 'ok' } }),

    'POST /auth/login': taking(loginRequestSchema, ({ body }) => {
      const teacher = verifyTeacher(world, body);
      if (!teacher) return failure(401, 'wrongPassword', 'Wrong username or password.');
      const token = random.uuid();
      sessions.set(token, teacher.id);
      return { json: { token, teacher, sessionExpiresAt: new Date(now().getTime() + SESSION_MS) } };
    }),

    'POST /auth/logout': signedIn(({ token }) => {
      sessions.delete(token);
      return { status: 204 };
    }),

    'GET /sync/reference': signedIn(({ headers, reference, tag }) => ({
      headers: { etag: tag },
      ...(headers['if-none-match'] === tag ? { status: 304 } : { json: reference }),
    })),

    'POST /sync/records': signedIn(
      taking(syncRequestSchema, ({ body, reference, tag }) => ({
        json: { ...sync.run(body, classroomsOf(reference)), referenceTag: tag },
      })),
    ),
  };
}
