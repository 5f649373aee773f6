// The two sync routes.
import { finished } from 'node:stream';
import { LIMITS, syncRequestSchema } from '@caderneta/core';
import { Router } from 'express';
import { startDeadline } from '../deadline.js';
import { TooLargeError } from '../errors.js';
import { checkBody, jsonBody } from '../http/body.js';
import { openReference } from './reference.js';
import { syncRecords } from './syncRecords.js';

// Not request.fresh: fetch sends "no-cache" with If-None-Match, and Express then ignores the tag.
const holdsTag = (request, tag) => request.get('If-None-Match')?.includes(tag);

export function syncRoutes(parts, guards) {
  const { clock, timing } = parts;

  function noteArrival(request, _response, next) {
    request.sinceArrival = startDeadline(clock, timing.deadlineMs);
    next();
  }

  // The wait behind other requests counts. Half is always left, or a slow upload would only ever be `queued`.
  function callOf({ session, log, sinceArrival, res }) {
    const deadline = startDeadline(clock, Math.max(sinceArrival.leftMs(), timing.deadlineMs / 2));
    return { session, log, deadline, onReplied: (listener) => finished(res, listener) };
  }

  return Router()
    .use(noteArrival)
    .post('/sync/records', guards.signedIn, jsonBody(LIMITS.bodyBytes), async (request, response) => {
      const { body } = request;
      if (body?.changes?.length > LIMITS.changesPerRequest) {
        throw new TooLargeError(`A request may carry ${LIMITS.changesPerRequest} changes at most.`);
      }
      const reply = await syncRecords(parts, callOf(request), checkBody(syncRequestSchema, body));
      response.locals.logged = { changes: reply.answers.length };
      response.json(reply);
    })
    .get('/sync/reference', guards.signedIn, async (request, response) => {
      const reference = await openReference(parts, callOf(request), { refresh: true });
      const unchanged = holdsTag(request, reference.copy.tag);
      const { tag, document } = unchanged ? reference.copy : await reference.read();
      response
        .status(unchanged ? 304 : 200)
        .set('ETag', tag)
        .type('json')
        .send(document);
    });
}
