import type {FastifyLoggerOptions} from 'fastify';
import type {Server} from '../context';

export type LogTarget = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

// PostgreSQL and mail servers quote values and addresses in their messages, so
// an error that has a code is logged by that code alone.
function describeError(error: NodeJS.ErrnoException): LoggedError {
  return {
    type: error.constructor.name,
    message: error.code ?? error.message,
    stack: (error.stack ?? '').replace(error.message, ''),
    cause: error.cause ? describeError(error.cause as Error) : undefined,
  };
}

export function loggerOptions(target?: LogTarget): FastifyLoggerOptions {
  return {
    level: 'info',
    ...target,
    serializers: {
      err: describeError,
      // A URL can hold a tracking token, and an address is personal data.
      req: ({method}) => ({method}),
    },
  };
}

const TOO_FREQUENT_TO_LOG = new Set(['/pings', '/health']);

export function logRequests(server: Server): void {
  server.addHook('onResponse', (request, reply, done) => {
    const {method} = request;
    const route = request.routeOptions.url ?? 'unknown';
    const status = reply.statusCode;
    if (status >= 400 || !TOO_FREQUENT_TO_LOG.has(route)) {
      const ms = Math.round(reply.elapsedTime);
      request.log.info({method, route, status, ms}, 'Request');
    }
    done();
  });
}
