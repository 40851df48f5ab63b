import type {ErrorCode} from '@waybill/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {DatabaseError} from 'pg';
import {ZodError} from 'zod';
import {DatabaseUnavailable} from '../database/database';
import {Refusal} from './refusal';

/** The guards in the migrations that a driver's request can run into. */
const CODE_BY_GUARD: Record<string, ErrorCode> = {
  driver_deleted: 'unauthorized',
  not_approved: 'not_approved',
  suspended: 'suspended',
  has_active_jobs: 'has_active_jobs',
  licence_required: 'licence_required',
  not_eligible: 'offer_ended',
  illegal_move: 'step_missing',
  reason_required: 'step_refused',
};

const MAX_FAULTS_NAMED = 5;

function invalid(faults: {field: string; message?: string}[]): Refusal {
  const named = faults
    .slice(0, MAX_FAULTS_NAMED)
    .map(({field, message}) => `${field || 'body'}: ${message}`);
  return new Refusal('bad_request', named.join('; '));
}

function toRefusal(error: Error): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(
      'unavailable',
      'The service is busy. Try again shortly.',
    );
  }
  const guardCode =
    error instanceof DatabaseError && CODE_BY_GUARD[error.constraint ?? ''];
  if (guardCode) {
    return new Refusal(guardCode, error.message);
  }
  if (error instanceof ZodError) {
    return invalid(
      error.issues.map(({path, message}) => ({field: path.join('.'), message})),
    );
  }

  const {validation, statusCode = 500} = error as FastifyError;
  if (validation) {
    return invalid(
      validation.map(({instancePath, message}) => ({
        field: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    );
  }
  if (statusCode < 500) {
    const code = statusCode === 413 ? 'too_large' : 'bad_request';
    return new Refusal(code, error.message);
  }
  return new Refusal('internal', 'Something went wrong on our side.');
}

export function answerErrors(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message} = toRefusal(error);
  if (statusCode >= 500) {
    request.log.error({err: error}, 'Request failed');
  }
  reply.code(statusCode).send({code, message});
}
