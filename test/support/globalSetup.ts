import {execFileSync} from 'node:child_process';
import {createDatabaseIfMissing} from '../../dev/database';

/** Migrates one database, which each test file then copies. */
export default async function globalSetup() {
  const template = `waybill_test_${process.pid}`;
  const url = await createDatabaseIfMissing(template).catch(error => {
    // Jest would bury the one line that matters under a stack trace.
    console.error(error.message);
    process.exit(1);
  });
  execFileSync(process.execPath, ['--import', 'tsx', 'server/src/migrate.ts'], {
    env: {...process.env, DATABASE_URL: url},
  });
  process.env.TEST_TEMPLATE_DATABASE = template;
}
