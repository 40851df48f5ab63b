import {z} from 'zod';
import {idSchema} from './text';

/** Every reply carries the server's clock here, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'waybill-time';

export type ErrorCode =
  | 'bad_request'
  | 'too_large'
  | 'not_an_image'
  | 'unauthorized'
  | 'code_invalid'
  | 'rate_limited'
  | 'mail_unavailable'
  | 'not_found'
  | 'no_driver'
  | 'not_approved'
  | 'suspended'
  | 'has_active_jobs'
  | 'licence_required'
  | 'order_taken'
  | 'job_limit_reached'
  | 'offer_ended'
  | 'step_missing'
  | 'step_refused'
  | 'job_ended'
  | 'unavailable'
  | 'internal';

/** `code` is open-ended so that an installed app can read a later server's errors. */
export const errorSchema = z.object({code: z.string(), message: z.string()});

/** A success always has a body, or a captive portal's empty 200 would pass for one. */
export const okSchema = z.object({ok: z.literal(true)});
export const OK: z.infer<typeof okSchema> = {ok: true};

export const idParamsSchema = z.object({id: idSchema});
