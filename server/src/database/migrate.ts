import {join} from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrate(pool: Pool): Promise<string[]> {
  const dbClient = await pool.connect();
  try {
    const applied = await runner({
      dbClient,
      dir: join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: {...console, debug() {}, info() {}},
    });
    return applied.map(migration => migration.name);
  } finally {
    dbClient.release();
  }
}
