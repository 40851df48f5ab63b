import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Session} from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
  }
}

/** Every route in this scope needs a token, checked before the body is read. */
export function requireSession(
  scope: FastifyInstance,
  {findSession}: Context,
): void {
  scope.decorateRequest('session');
  scope.addHook('onRoute', route => {
    route.schema = {...route.schema, security: [{token: []}]};
  });
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await findSession(token));
    if (!session) {
      throw new Refusal('unauthorized', 'Sign in to continue.');
    }
    request.session = session;
  });
}

export function driverIdOf({session}: FastifyRequest): string {
  if (session.driverId === null) {
    throw new Refusal('no_driver', 'Create a driver profile first.');
  }
  return session.driverId;
}
