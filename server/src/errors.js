// The failures that have a name. Their messages never hold anyone's data, so they may be sent and logged.

export class NamedError extends Error {
  name = this.constructor.name;
}

export class SettingsError extends NamedError {}

/** Another instance has taken over a class, so this one must write nothing more to it. */
export class LeaseLostError extends NamedError {
  message = 'The lease on a class has passed to another holder.';
}

/** An error that answers the request with its `status` and `code`. */
export class HttpError extends NamedError {}

export class BadRequestError extends HttpError {
  status = 400;
  code = 'badRequest';
}

export class WrongPasswordError extends HttpError {
  status = 401;
  code = 'wrongPassword';
  message = 'Wrong username or password.';
}

export class NotSignedInError extends HttpError {
  status = 401;
  code = 'unauthorized';
  message = 'Sign in again.';
}

export class NotFoundError extends HttpError {
  status = 404;
  code = 'notFound';
  message = 'There is no such route.';
}

export class TooLargeError extends HttpError {
  status = 413;
  code = 'tooLarge';
}

export class ThrottledError extends HttpError {
  status = 429;
  code = 'throttled';

  constructor(waitMs) {
    super('Too many tries. Wait, then try again.');
    this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  }
}

/** Anything from the school system but a well-formed reply. Never a verdict or a wrong password. */
export class SchoolOutageError extends HttpError {
  status = 503;
  code = 'schoolUnreachable';

  constructor(detail, options) {
    super(`The school system cannot be reached (${detail}).`, options);
  }
}

export class DatabaseOutageError extends HttpError {
  status = 503;
  code = 'unavailable';

  constructor(cause) {
    super('The server cannot reach its database.', { cause });
  }
}
