import {Pool, TypeOverrides, types} from 'pg';
import {UsageError} from '../lib/runCommand';

const isoTimes = new TypeOverrides();
const parseTime = types.getTypeParser(types.builtins.TIMESTAMPTZ);
isoTimes.setTypeParser(types.builtins.TIMESTAMPTZ, value =>
  parseTime(value).toISOString(),
);

/** A pool that has answered once. Times come out of it as ISO strings, as the contract has them. */
export async function openPool(databaseUrl: string): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    // Also how long a request waits for a free connection before it is shed with 503.
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Compiling the geographic joins takes PostgreSQL longer than running them.
    options: '-c jit=off',
    types: isoTimes,
  });
  // A broken connection fails its own query and leaves the pool. With nobody
  // listening, the same error would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const {message, code} = error as NodeJS.ErrnoException;
    throw new UsageError(
      `Cannot reach PostgreSQL (${message || code}): start it, or set DATABASE_URL to its address.`,
    );
  }
  return pool;
}
