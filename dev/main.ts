import cors from '@fastify/cors';
import {randomBytes} from 'node:crypto';
import {SERVER_TIME_HEADER} from '@waybill/contract';
import {buildServer} from '../server/src/buildServer';
import {createDatabase} from '../server/src/database/database';
import {migrate} from '../server/src/database/migrate';
import {openPool} from '../server/src/database/pool';
import {runCommand, stopSignal, UsageError} from '../server/src/lib/runCommand';
import type {Mail} from '../server/src/mail/mailer';
import {createRouter} from '../server/src/routing/router';
import {createDatabaseIfMissing, DEV_DATABASE_URL} from './database';
import {panelRoutes} from './panelRoutes';
import {startPreviewServer} from './previewServer';
import {keepOrdersComing} from './sample/orders';
import {SAMPLE_DRIVER_EMAIL, seedOnce} from './sample/seed';

const {
  HOST = '127.0.0.1',
  PORT = '3000',
  PREVIEW_PORT = '8080',
  ROUTING_URL,
} = process.env;

function explainTakenPort(
  setting: string,
): (error: NodeJS.ErrnoException) => never {
  return error => {
    throw error.code === 'EADDRINUSE'
      ? new UsageError(
          `${error.message}. Stop what is using it, or set ${setting}.`,
        )
      : error;
  };
}

runCommand(async () => {
  const pool = await openPool(
    await createDatabaseIfMissing(new URL(DEV_DATABASE_URL).pathname.slice(1)),
  );
  const db = createDatabase(pool);
  await migrate(pool);
  await seedOnce(db);

  // Only the delivery of mail is stood in for, so codes keep their expiry and limits.
  const mails: Mail[] = [];
  const server = await buildServer({
    pool,
    router: createRouter(ROUTING_URL),
    log: {level: 'warn'},
    mailer: {
      async send(mail) {
        mails.unshift(mail);
        console.log(`Mail to ${mail.to}: ${mail.text.split('\n')[0]}`);
      },
    },
    settings: {
      AUTH_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: `http://127.0.0.1:${PORT}`,
      TRUSTED_PROXIES: 'loopback',
      PING_RETENTION_DAYS: 30,
    },
  });
  // A browser needs this, and a phone does not.
  server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 3600,
  });
  const apiUrl = await server
    .listen({host: HOST, port: Number(PORT)})
    .catch(explainTakenPort('PORT'));

  const sampleOrders = keepOrdersComing(db.query);
  const panel = panelRoutes({query: db.query, apiUrl, mails, sampleOrders});
  const previewUrl = await startPreviewServer(
    Number(PREVIEW_PORT),
    panel,
  ).catch(explainTakenPort('PREVIEW_PORT'));

  console.log(`
Waybill is running. Ctrl-C stops it.

  Preview  ${previewUrl}
  Server   ${apiUrl}

Sign in as ${SAMPLE_DRIVER_EMAIL} (approved, with some history), or with any other
email to sign up. The code appears here and in the preview's panel.
`);

  await stopSignal();
  await server.close();
  await pool.end();
  process.exit(0);
});
