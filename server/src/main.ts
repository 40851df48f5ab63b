import {buildServer} from './buildServer';
import {openPool} from './database/pool';
import {runCommand, stopSignal} from './lib/runCommand';
import {createSmtpMailer} from './mail/mailer';
import {createRouter} from './routing/router';
import {readSettings, settingsSchema} from './settings';

runCommand(async () => {
  const settings = readSettings(settingsSchema);
  const pool = await openPool(settings.DATABASE_URL);
  const server = await buildServer({
    settings,
    pool,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    router: createRouter(settings.ROUTING_URL),
  });
  const stopped = stopSignal();
  await server.listen({host: settings.HOST, port: settings.PORT});

  await stopped;
  await server.close();
  await pool.end();
});
