import {hash, randomBytes} from 'node:crypto';
import DataLoader from 'dataloader';
import {onlyRow, type Query} from '../database/database';

const SESSION_IDLE_DAYS = 90;

export interface Session {
  accountId: string;
  /** Null until onboarding has begun. */
  driverId: string | null;
}

export type FindSession = (token: string) => Promise<Session | undefined>;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Creates the account on its first sign-in, and revokes any earlier token. */
export async function startSession(
  query: Query,
  email: string,
): Promise<{token: string; accountId: string}> {
  const token = randomBytes(32).toString('base64url');
  const rows = await query<{accountId: string}>(
    `WITH account AS (
       INSERT INTO accounts (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id
     )
     INSERT INTO sessions (account_id, token_hash) SELECT id, $2 FROM account
     ON CONFLICT (account_id) DO UPDATE SET token_hash = excluded.token_hash, last_used_at = now()
     RETURNING account_id AS "accountId"`,
    [email, hashToken(token)],
  );
  return {token, ...onlyRow(rows)};
}

export async function endSession(
  query: Query,
  accountId: string,
): Promise<void> {
  await query(
    `WITH ended AS (DELETE FROM sessions WHERE account_id = $1)
     UPDATE drivers SET online = false WHERE auth_user_id = $1`,
    [accountId],
  );
}

/** Notes the use once an hour at most, so that nearly every look-up is a pure read. */
async function findSessions(
  query: Query,
  tokenHashes: readonly string[],
): Promise<(Session | undefined)[]> {
  const rows = await query<Session & {tokenHash: string}>(
    `WITH found AS (
       SELECT * FROM sessions
       WHERE token_hash = ANY($1) AND last_used_at > now() - make_interval(days => $2)
     ), noted AS (
       UPDATE sessions SET last_used_at = now() WHERE account_id IN (
         SELECT account_id FROM sessions JOIN found USING (account_id)
         WHERE found.last_used_at < now() - interval '1 hour'
         FOR UPDATE OF sessions SKIP LOCKED
       )
     )
     SELECT token_hash AS "tokenHash", account_id AS "accountId",
       (SELECT id FROM drivers WHERE auth_user_id = account_id) AS "driverId"
     FROM found`,
    [tokenHashes, SESSION_IDLE_DAYS],
  );
  const byHash = new Map(rows.map(row => [row.tokenHash, row]));
  return tokenHashes.map(tokenHash => byHash.get(tokenHash));
}

/** Requests that arrive together share one look-up. */
export function createSessionFinder(query: Query): FindSession {
  const loader = new DataLoader(
    (tokenHashes: readonly string[]) => findSessions(query, tokenHashes),
    // A cache would keep revoked tokens working.
    {cache: false, batchScheduleFn: setImmediate},
  );
  return token => loader.load(hashToken(token));
}

/** An account that never began onboarding has no screen to delete itself from, so it goes with its session. */
export async function purgeExpiredSessions(query: Query): Promise<void> {
  await query(
    'DELETE FROM sessions WHERE last_used_at < now() - make_interval(days => $1)',
    [SESSION_IDLE_DAYS],
  );
  await query(
    `DELETE FROM accounts
     WHERE created_at < now() - make_interval(days => $1)
       AND NOT EXISTS (SELECT FROM sessions WHERE account_id = accounts.id)
       AND NOT EXISTS (SELECT FROM drivers WHERE auth_user_id = accounts.id)`,
    [SESSION_IDLE_DAYS],
  );
}
