import {errorSchema, SERVER_TIME_HEADER} from '@waybill/contract';
import axios, {type AxiosRequestConfig} from 'axios';
import type {z} from 'zod';
import type {Services} from '@/shared/services';
import {Refused, Unreachable} from './errors';
import type {ServerClock} from './serverClock';

const TIMEOUT_MS = 15_000;
/** Long enough for a signature or a photo on a weak signal. */
export const UPLOAD_TIMEOUT_MS = 90_000;

/** Resolves with a reply of that shape, or rejects with `Refused` or `Unreachable`. */
export type Api = <Reply>(
  replySchema: z.ZodType<Reply>,
  request: AxiosRequestConfig,
) => Promise<Reply>;

interface ApiOptions {
  services: Pick<Services, 'apiUrl' | 'phoneTime'>;
  clock: ServerClock;
  token?: string;
  onUnauthorized?(): void;
}

export function createApi({
  services,
  clock,
  token,
  onUnauthorized,
}: ApiOptions): Api {
  const http = axios.create({
    baseURL: services.apiUrl,
    timeout: TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    validateStatus: null,
  });

  return async (replySchema, request) => {
    const sentAt = services.phoneTime();
    const {status, headers, data} = await http
      .request(request)
      .catch((error: Error) => {
        throw new Unreachable(error.message);
      });

    // A captive portal or a proxy can answer with any status, but not with our header.
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    if (!serverTime) {
      throw new Unreachable(
        `Something other than our server answered ${status}`,
      );
    }
    clock.observe(serverTime, sentAt);

    if (status === 401) {
      onUnauthorized?.();
    }
    if (status >= 400) {
      throw new Refused(status, errorSchema.safeParse(data).data?.code ?? '');
    }
    const reply = replySchema.safeParse(data);
    if (!reply.success) {
      throw new Unreachable('The reply was cut short or garbled');
    }
    return reply.data;
  };
}
