// The Express app: the routes that a phone calls.
import { constants as zlib } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { authRoutes } from './auth/routes.js';
import { requireSession } from './auth/sessions.js';
import { query } from './database.js';
import { NotFoundError } from './errors.js';
import { answerError } from './http/answerError.js';
import { createRateLimits } from './http/rateLimits.js';
import { logRequests } from './http/requestLog.js';
import { syncRoutes } from './sync/routes.js';

// Against the defaults, a teacher's year is a tenth smaller, and its encoder keeps a window an eighth the size.
const brotli = { params: { [zlib.BROTLI_PARAM_QUALITY]: 5, [zlib.BROTLI_PARAM_LGWIN]: 19 } };

export function createApp(parts, { trustedProxies = [], requestsPerWindow } = {}) {
  const rateLimits = createRateLimits(requestsPerWindow);
  const guards = { signedIn: [requireSession(parts), rateLimits.perSession], open: rateLimits.perAddress };

  const app = express().disable('etag').set('trust proxy', trustedProxies);
  app.use(logRequests(parts.logger), helmet(), compression({ brotli }), (_request, response, next) => {
    // A phone's HTTP cache would keep students' names after she signs out.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', async (_request, response) => {
    await query(parts.db, 'select 1');
    response.json({ status: 'ok' });
  });
  app.use(syncRoutes(parts, guards), authRoutes(parts, guards));
  app.use((_request, _response, next) => next(new NotFoundError()));
  app.use(answerError);
  return app;
}
