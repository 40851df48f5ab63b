import {createHmac, randomInt} from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_MAX_ATTEMPTS,
} from '@waybill/contract';
import type {Query} from '../database/database';

const MAX_CODES_AN_HOUR = 5;

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Keyed, because a plain hash of six digits is undone by trying them all. */
export function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest();
}

/** False when this email has had its codes for the hour. */
export async function countCodeRequest(
  query: Query,
  email: string,
): Promise<boolean> {
  const counted = await query(
    `INSERT INTO sign_in_codes AS codes (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET
       requests = CASE WHEN codes.requests_reset_at > now() THEN codes.requests + 1 ELSE 1 END,
       requests_reset_at = CASE WHEN codes.requests_reset_at > now()
         THEN codes.requests_reset_at ELSE excluded.requests_reset_at END
     WHERE codes.requests < $2 OR codes.requests_reset_at <= now()
     RETURNING email`,
    [email, MAX_CODES_AN_HOUR],
  );
  return counted.length > 0;
}

export async function uncountCodeRequest(
  query: Query,
  email: string,
): Promise<void> {
  await query(
    'UPDATE sign_in_codes SET requests = requests - 1 WHERE email = $1',
    [email],
  );
}

export async function replaceCode(
  query: Query,
  email: string,
  codeHash: Buffer,
): Promise<void> {
  await query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempts = 0`,
    [email, codeHash, CODE_LIFETIME_MINUTES],
  );
}

/**
 * Counts the guess and spends a right code in one statement, so that
 * simultaneous guesses queue on the row and none gets past the limit.
 */
export async function tryCode(
  query: Query,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const [guess] = await query<{wasRight: boolean}>(
    `UPDATE sign_in_codes SET attempts = attempts + 1, code_hash = nullif(code_hash, $2)
     WHERE email = $1 AND code_hash IS NOT NULL AND expires_at > now() AND attempts < $3
     RETURNING code_hash IS NULL AS "wasRight"`,
    [email, codeHash, CODE_MAX_ATTEMPTS],
  );
  return guess?.wasRight ?? false;
}

export async function purgeSpentCodes(query: Query): Promise<void> {
  await query(
    'DELETE FROM sign_in_codes WHERE greatest(expires_at, requests_reset_at) < now()',
  );
}
