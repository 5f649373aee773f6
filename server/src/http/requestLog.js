// One log line per request, under an id that the caller also gets.
import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';

/** The matched route stands for the URL, and headers are left out: a caller may put anything in either. */
const describe = (request, response, { responseTime }) => ({
  method: request.method,
  route: request.route?.path,
  status: response.statusCode,
  teacherId: request.session?.teacherId,
  ms: responseTime,
  ...response.locals.logged,
});

export const logRequests = (logger) =>
  pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId(_request, response) {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    customLogLevel(request, { statusCode }) {
      if (statusCode >= 500) return statusCode === 503 ? 'warn' : 'error';
      return request.route?.path === '/health' ? 'debug' : 'info';
    },
    customSuccessObject: describe,
    customErrorObject: (request, response, _error, timing) => describe(request, response, timing),
  });
