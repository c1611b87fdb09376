import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUSES, type ErrorBody } from '@diwan/contract';

import { AppError, INTERNAL_ERROR_BODY } from '../core/AppError';

function convertToErrorBody(error: FastifyError): ErrorBody {
  if (error instanceof AppError) return error.toBody();
  if (error.statusCode === 413) return { code: 'PAYLOAD_TOO_LARGE', message: error.message };
  if (error.statusCode && error.statusCode < 500)
    return { code: 'INVALID_INPUT', message: error.message };
  return INTERNAL_ERROR_BODY;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = convertToErrorBody(error);
  if (body === INTERNAL_ERROR_BODY)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (body.retryAfterMs !== undefined)
    reply.header('retry-after', Math.ceil(body.retryAfterMs / 1000));
  void reply.code(ERROR_STATUSES[body.code]).send(body);
}
