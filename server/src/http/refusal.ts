import type {ErrorCode} from '@waybill/contract';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  bad_request: 400,
  code_invalid: 400,
  unauthorized: 401,
  not_approved: 403,
  suspended: 403,
  not_found: 404,
  no_driver: 404,
  has_active_jobs: 409,
  order_taken: 409,
  job_limit_reached: 409,
  offer_ended: 409,
  step_missing: 409,
  job_ended: 410,
  too_large: 413,
  not_an_image: 422,
  licence_required: 422,
  step_refused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
};

/** Thrown to answer a request with `{code, message}`. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}
