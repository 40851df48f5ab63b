import {randomUUID} from 'node:crypto';
import {createDatabaseIfMissing, dropDatabase} from '../../dev/database';
import {startServerProcess} from '../../dev/serverProcess';
import {startSmtpInbox} from '../../dev/smtpInbox';
import {openPool} from '../../server/src/database/pool';

/** This test file's database, mail server and server process, once `setUpBackend` has run. */
export const backend = {
  url: '',
  settings: {DATABASE_URL: '', SMTP_URL: ''},
  inbox: undefined,
  pool: undefined,
};

/** Plain SQL, as the operator runs it. */
export async function sql(text, values = []) {
  return (await backend.pool.query(text, values)).rows;
}

/** Runs the production server, as its own process, on a database of its own. */
export function setUpBackend() {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  const name = `${template}_${randomUUID().slice(0, 8)}`;
  let server;

  beforeAll(async () => {
    backend.inbox = await startSmtpInbox();
    backend.settings = {
      DATABASE_URL: await createDatabaseIfMissing(name, template),
      SMTP_URL: backend.inbox.url,
    };
    backend.pool = await openPool(backend.settings.DATABASE_URL);
    server = await startServerProcess(backend.settings);
    backend.url = server.url;
  });

  // Each test starts with no driver online and no order waiting.
  beforeEach(async () => {
    backend.inbox.down = false;
    await sql('UPDATE drivers SET online = false WHERE online');
    await sql(
      `UPDATE orders SET status = 'cancelled' WHERE status IN ('open', 'offered')`,
    );
  });

  afterAll(async () => {
    await server?.stop();
    await backend.pool?.end();
    await backend.inbox?.close();
    await dropDatabase(name);
  });
}
