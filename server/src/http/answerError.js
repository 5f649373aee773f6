// Turns any failure into `{ error: { code, message } }`.
import { HttpError } from '../errors.js';

const UNEXPECTED = { status: 500, code: 'internal', message: 'The server failed. Try again later.' };

export function answerError(error, _request, response, _next) {
  const { status, code, message, retryAfterSeconds } = error instanceof HttpError ? error : UNEXPECTED;
  response.locals.logged = status >= 500 ? { error } : { code };
  if (retryAfterSeconds) response.set('Retry-After', retryAfterSeconds);
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).json({ error: { code, message } });
}
