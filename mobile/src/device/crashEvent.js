// What a crash report may say: where in the code, and on what model of phone. The event is rebuilt from
// the fields named here, so that one which Sentry adds later cannot carry a student's data.

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source?.[name]]));

const EVENT = ['event_id', 'timestamp', 'platform', 'level', 'release', 'dist', 'environment', 'sdk'];
const FRAME = ['filename', 'function', 'module', 'lineno', 'colno', 'in_app', 'platform'];

// Sentry takes the `name` of whatever was given as a cause for its type, even a student's.
const ERROR_TYPE = /^[\w.$]*(Error|Exception)$/;

// Sentry reads a line of a long message, such as "Alice faltou em 10/04", as a frame. A real one has a column.
const isRealFrame = (frame) => Number.isInteger(frame.lineno) && Number.isInteger(frame.colno);

/** An error's message may quote a name, a grade or a token, so only its code stands in for it. */
const codeOf = (error) => (/^[A-Za-z_]{1,60}$/.test(error?.code ?? '') ? error.code : '(message withheld)');

export function withoutPersonalData(event, hint) {
  const values = (event.exception?.values ?? []).map(({ type, mechanism, stacktrace }) => ({
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: codeOf(hint.originalException),
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: stacktrace?.frames?.filter(isRealFrame).map((frame) => pick(frame, FRAME)) },
  }));
  return {
    ...pick(event, [...EVENT, 'debug_meta']),
    exception: { values },
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['manufacturer', 'model', 'memory_size', 'free_storage']),
    },
  };
}
