import Fastify, {LogController} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import type {Pool} from 'pg';
import {requireSession} from './auth/requireSession';
import {signInRoutes, signOutRoute} from './auth/routes';
import {createSessionFinder} from './auth/sessions';
import type {Context, Server} from './context';
import {createDatabase} from './database/database';
import {createListener} from './database/listener';
import {driverRoutes} from './drivers/routes';
import {vehicleRoute} from './drivers/vehicleRoute';
import {answerErrors} from './http/answerErrors';
import {addCommonHeaders} from './http/commonHeaders';
import {healthRoute} from './http/healthRoute';
import {logRequests, loggerOptions, type LogTarget} from './http/logging';
import {serveOpenApi} from './http/openApi';
import {replySerializer} from './http/replySerializer';
import {jobRoutes} from './jobs/routes';
import {stepRoutes} from './jobs/stepRoutes';
import {createBackground} from './lib/background';
import {pingRoute} from './location/routes';
import {sendQueuedMail} from './mail/outbox';
import {runOfferRounds} from './offers/rounds';
import {offerRoutes} from './offers/routes';
import {purgeOldData} from './purge';
import {pushRoute} from './push/routes';
import {ticketRoute} from './support/routes';
import {trackingRoutes} from './tracking/routes';

const MAX_BODY_BYTES = 300 * 1024;
const SHUTDOWN_GRACE_MS = 3000;

export interface ServerParts extends Pick<
  Context,
  'settings' | 'mailer' | 'router'
> {
  pool: Pool;
  log?: LogTarget;
}

/** The whole server, not yet listening. The caller owns the pool. */
export async function buildServer({
  pool,
  log,
  ...parts
}: ServerParts): Promise<Server> {
  const server: Server = Fastify({
    logger: loggerOptions(log),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: parts.settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: answerErrors,
  });
  const db = createDatabase(pool);
  const listener = createListener(pool);
  const background = createBackground(server.log);
  const context: Context = {
    ...parts,
    db,
    background,
    changes: listener.changes,
    findSession: createSessionFinder(db.query),
  };

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(replySerializer);
  server.setErrorHandler(answerErrors);
  server.setNotFoundHandler((_request, reply) =>
    reply
      .code(404)
      .send({code: 'not_found', message: 'There is no such call.'}),
  );
  addCommonHeaders(server);
  logRequests(server);
  await serveOpenApi(server, context);

  server.register(healthRoute, context);
  server.register(signInRoutes, context);
  server.register(pushRoute, context);
  server.register(trackingRoutes, context);
  server.register(async signedIn => {
    requireSession(signedIn, context);
    signedIn.register(signOutRoute, context);
    signedIn.register(driverRoutes, context);
    signedIn.register(vehicleRoute, context);
    signedIn.register(offerRoutes, context);
    signedIn.register(jobRoutes, context);
    signedIn.register(stepRoutes, context);
    signedIn.register(pingRoute, context);
    signedIn.register(ticketRoute, context);
  });

  server.addHook('onReady', async () => {
    await listener.keepListening();
    background.every(1000, 'Listening', listener.keepListening);
    background.every(1000, 'Sending mail', () => sendQueuedMail(context));
    background.every(60_000, 'Purging', () => purgeOldData(context));
    runOfferRounds(context);
  });
  server.addHook('preClose', async () => {
    // Closing would wait for ever on a connection that never sends a request, such as a browser's spare one.
    setTimeout(
      () => server.server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    ).unref();
  });
  server.addHook('onClose', async () => {
    await background.stop();
    await listener.close();
  });

  return server;
}
