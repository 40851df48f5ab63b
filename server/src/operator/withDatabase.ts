import {createDatabase, type Database} from '../database/database';
import {openPool} from '../database/pool';
import {readDatabaseUrl} from '../settings';

export async function withDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const pool = await openPool(readDatabaseUrl());
  try {
    return await work(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
