import {z} from 'zod';
import {UsageError} from './lib/runCommand';

const webAddress = z
  .url({protocol: /^https?$/, error: 'must be an http:// or https:// address'})
  .overwrite(url => url.replace(/\/+$/, ''));

export const settingsSchema = z.object({
  DATABASE_URL: z.string(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// address',
  }),
  MAIL_FROM: z.string(),
  AUTH_SECRET: z.string().min(16, 'must be at least 16 characters long'),
  PUBLIC_URL: webAddress,
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  ROUTING_URL: webAddress.optional(),
  TRUSTED_PROXIES: z.string().default('loopback'),
  PING_RETENTION_DAYS: z.coerce.number().int().min(1).default(30),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reads the settings that a command needs, and names every one that is missing or wrong. */
export function readSettings<Needed>(
  schema: z.ZodType<Needed>,
  environment: NodeJS.ProcessEnv = process.env,
): Needed {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new UsageError(`${faults.join('; ')}.`);
}

export function readDatabaseUrl(): string {
  return readSettings(settingsSchema.pick({DATABASE_URL: true})).DATABASE_URL;
}
