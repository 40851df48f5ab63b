import {migrate} from './database/migrate';
import {openPool} from './database/pool';
import {runCommand} from './lib/runCommand';
import {readDatabaseUrl} from './settings';

runCommand(async () => {
  const pool = await openPool(readDatabaseUrl());
  const applied = await migrate(pool);
  await pool.end();
  applied.forEach(name => console.log(`Applied ${name}`));
  console.log('The database is up to date.');
});
