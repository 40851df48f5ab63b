import {DatabaseError, type Pool, type PoolClient} from 'pg';

/** Runs one statement. `text` is always a constant: values go in `values`. */
export type Query = <Row = unknown>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

export interface Database {
  query: Query;
  transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result>;
}

/** The database is down, restarting or overloaded: the same call may work later. */
export class DatabaseUnavailable extends Error {}

// Connection, rollback, resources, not ready, and operator intervention.
const PASSING_FAULT_CLASSES = /^(08|40|53|55|57)/;

function rethrow(error: unknown): never {
  if (
    error instanceof DatabaseError &&
    !PASSING_FAULT_CLASSES.test(error.code ?? '')
  ) {
    throw error;
  }
  throw new DatabaseUnavailable('The database did not answer', {cause: error});
}

// A named statement is parsed and planned once a connection.
const statementNames = new Map<string, string>();

function queryOn(connection: Pool | PoolClient): Query {
  return async (text, values) => {
    const name = statementNames.get(text) ?? `waybill_${statementNames.size}`;
    statementNames.set(text, name);
    const result = await connection.query({name, text, values}).catch(rethrow);
    return result.rows;
  };
}

export function createDatabase(pool: Pool): Database {
  return {
    query: queryOn(pool),

    async transaction(work) {
      const client = await pool.connect().catch(rethrow);
      const query = queryOn(client);
      try {
        await query('BEGIN');
        const result = await work(query);
        await query('COMMIT');
        return result;
      } catch (error) {
        await query('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    },
  };
}

/** For a statement that always returns a row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('The statement returned no row');
  }
  return row;
}
