// Structured logs that hold ids and counts, never a name, a grade, lesson content, a password or a token.
import pino from 'pino';
import { NamedError } from './errors.js';

const STACK_FRAME = /^ {4}at .*:\d+:\d+\)?$/;

/** Only our own messages are kept: PostgreSQL and JSON.parse quote the data that they choke on. */
function describeError(error) {
  if (!(error instanceof Error)) return undefined;
  const named = error instanceof NamedError;
  const isFrame = (line) => STACK_FRAME.test(line) && !error.message.includes(line);
  return {
    type: error.name,
    code: error.code,
    message: named ? error.message : undefined,
    stack: named ? undefined : error.stack?.split('\n').filter(isFrame).join('\n'),
    cause: describeError(error.cause),
  };
}

export const createLogger = (options) => pino({ timestamp: pino.stdTimeFunctions.isoTime, ...options });

/** Errors go under `error`, with a message of the caller's: under `err`, pino would copy theirs. */
export const withoutPersonalData = (logger) => logger.child({}, { serializers: { error: describeError } });

/** A named failure, such as an outage, is expected and mends itself. Any other is a fault of ours. */
export const logFailure = (log, error) =>
  log[error instanceof NamedError ? 'warn' : 'error']({ error }, 'step failed');
