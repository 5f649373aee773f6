// The four calls of the school system's contract, over HTTP.
import express from 'express';
import { verifyTeacher } from '../sample/world.js';

const json = (value, status = 200) => ({ status, body: JSON.stringify(value) });
const failure = (status, code, message) => json({ error: { code, message } }, status);

export function contractRouter({ school, faults, key, calls }) {
  const serve = (call, answer) => [
    express.json({ limit: '64mb' }),
    async (request, response) => {
      const { password, ...body } = { ...request.params, ...request.body };
      const entry = { call, body, status: null };
      calls.push(entry);
      const reply =
        request.get('authorization') === `Bearer ${key}`
          ? await faults.meet(call, response, () => answer(request))
          : failure(401, 'wrongKey', 'The key is missing or wrong.');
      if (reply)
        response
          .status(reply.status)
          .set(reply.headers ?? {})
          .type('json')
          .end(reply.body);
      if (response.headersSent) entry.status = response.statusCode;
    },
  ];

  const verify = ({ body = {} }) => json({ teacher: verifyTeacher(school.world, body) });

  function reference(request) {
    const document = school.document(request.params.teacherId);
    if (!document) return failure(404, 'unknownTeacher', 'There is no such teacher.');
    const headers = { etag: document.etag };
    if (request.get('if-none-match') === document.etag) return { status: 304, headers };
    return { status: 200, headers, body: document.body };
  }

  function changes({ body }) {
    if (!body?.cursors) return failure(400, 'malformed', 'The body needs "cursors".');
    const page = ([classId, cursor]) => school.ledger.page(classId, cursor, school.pageSize);
    return json({ classes: Object.entries(body.cursors).map(page) });
  }

  function records({ body }) {
    if (!Array.isArray(body?.writes)) return failure(400, 'malformed', 'The body needs "writes".');
    return json({ outcomes: body.writes.map(school.write) });
  }

  return express
    .Router()
    .post('/credentials/verify', serve('verify', verify))
    .get('/teachers/:teacherId/reference', serve('reference', reference))
    .post('/changes', serve('changes', changes))
    .post('/records', serve('records', records));
}
