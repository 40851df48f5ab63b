import {escapeIdentifier, type Pool} from 'pg';
import {openPool} from '../server/src/database/pool';

/** Development uses this database. Tests and benchmarks make their own beside it. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/waybill_dev';

export function databaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function administer(
  work: (pool: Pool) => Promise<unknown>,
): Promise<void> {
  const pool = await openPool(databaseUrl('postgres'));
  try {
    await work(pool);
  } finally {
    await pool.end();
  }
}

/** Returns its address. */
export async function createDatabaseIfMissing(
  name: string,
  template = 'template0',
): Promise<string> {
  await administer(async pool => {
    const found = await pool.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (found.rowCount === 0) {
      await pool.query(
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
      );
    }
  });
  return databaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer(pool =>
    pool.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
    ),
  );
}
