import type {ErrorCode} from '@waybill/contract';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import {DatabaseError} from 'pg';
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

function nameFault({
  instancePath,
  message,
}: FastifySchemaValidationError): string {
  return `${instancePath.slice(1).replaceAll('/', '.') || 'body'}: ${message}`;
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

  const {validation, statusCode = 500} = error as FastifyError;
  if (validation) {
    const faults = validation.slice(0, MAX_FAULTS_NAMED).map(nameFault);
    return new Refusal('bad_request', faults.join('; '));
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
