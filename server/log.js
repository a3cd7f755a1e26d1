import pino from 'pino';

const LONGEST_MESSAGE = 500;

/** What other programs put in their error messages, and a log must not keep. */
const SENSITIVE_PATTERNS = /** @type {const} */ ([
  [/\/\/[^\s/]*@/g, '//[credentials]@'],
  [/[^\s<>"'(),;:/]+@[^\s<>"'(),;:]+/g, '[e-mail]'],
  [/\b[A-Z]{2}\d\d( ?[A-Z\d]{4}){2,7}( ?[A-Z\d]{1,3})?\b/g, '[IBAN]'],
  [/\?[^\s=]+=\S*/g, '?[query]'],
  [/(?<![\w-])[+0]\d([ .-]?\d){8,13}\b/g, '[number]'],
  [/(?<![\w-])(?![\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b)(?=[\w-]*\d)[\w-]{24,}/gi, '[token]'],
  // PostgreSQL quotes the value that it could not read.
  [/: ".*"/g, ': [value]'],
]);

/** @param {string} text */
const scrub = (text) =>
  SENSITIVE_PATTERNS.reduce((clean, [pattern, label]) => clean.replace(pattern, label), text.slice(0, LONGEST_MESSAGE));

/**
 * Keeps an error's kind, place and cause. Its other fields are dropped: they hold rows, headers and whole replies.
 * @param {unknown} error
 * @returns {{ type: string, message: string, code?: string, stack?: string, cause?: object }}
 */
export function describeError(error, depth = 0) {
  const { name = 'Error', message = error, code, stack = '', cause } = Object(error);
  const frames = String(stack).match(/^ {4}at .*/gm);
  return {
    type: name,
    message: scrub(String(message)),
    code: code === undefined ? undefined : String(code),
    stack: frames?.join('\n'),
    cause: cause && depth < 3 ? describeError(cause, depth + 1) : undefined,
  };
}

/**
 * One JSON object a line.
 * @param {{ logLevel: string }} settings
 * @param {pino.DestinationStream} [destination] standard output by default
 * @returns {pino.Logger}
 */
export function createLog({ logLevel }, destination) {
  return pino(
    {
      level: logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: {
        err: describeError,
        error: describeError,
        // An address can hold a sign-in code, an invitation or a searched name.
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        res: (reply) => ({ statusCode: reply.statusCode }),
        msg: (message) => scrub(String(message)),
      },
    },
    destination,
  );
}
