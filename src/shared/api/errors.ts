import type {ErrorCode} from '@waybill/contract';

/** Our server answered, and said no. */
export class Refused extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(`The server answered ${status} ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** No answer came from our server. It may or may not have acted on the request. */
export class Unreachable extends Error {}

export function isRefusedWith(error: unknown, code: ErrorCode): boolean {
  return error instanceof Refused && error.code === code;
}
