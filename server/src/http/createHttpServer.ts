import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import createFastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { MAX_JSON_BODY_BYTES } from '@diwan/contract';

import { AppError } from '../core/AppError';
import type { ServerContext } from '../core/context';
import { guardRequest } from './guardRequest';
import { sendError } from './sendError';

const REQUEST_TIMEOUT_MS = 180_000;

export async function createHttpServer(context: ServerContext): Promise<FastifyInstance> {
  const fastify = createFastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    // The default request log holds the IP address and the full URL.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.config.TRUSTED_PROXIES,
    frameworkErrors: sendError,
  });
  fastify.setValidatorCompiler(validatorCompiler);
  fastify.setSerializerCompiler(serializerCompiler);
  fastify.setErrorHandler(sendError);
  fastify.setNotFoundHandler(() => {
    throw new AppError('NOT_FOUND', 'No such route');
  });
  fastify.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  fastify.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    await guardRequest(context, request);
  });
  fastify.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request',
    );
  });

  await fastify.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await fastify.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Dîwan API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  return fastify;
}
