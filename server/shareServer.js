import { createHmac, randomBytes } from 'node:crypto';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { MAX_COUPON_FILE_BYTES } from '../src/common/coupon-file/couponFile.js';
import { registerAppLinkRoutes } from './appLinkRoutes.js';
import { registerCouponRoutes } from './couponRoutes.js';
import { createCouponStore } from './couponStore.js';
import { HttpError } from './httpError.js';
import { registerPageRoutes } from './link-page/pageRoutes.js';

const REQUEST_TIMEOUT_MS = 30_000;

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) {
    return new HttpError(413, 'too_large', `A coupon file is at most ${MAX_COUPON_FILE_BYTES} bytes.`);
  }
  if (error.statusCode === 415) {
    return new HttpError(415, 'unsupported_media_type', 'Send the file as application/octet-stream.');
  }
  if (error.statusCode < 500) return new HttpError(error.statusCode, 'bad_request', error.message);
  return new HttpError(500, 'internal_error', 'Internal server error.');
}

function handleError(error, request, reply) {
  const { statusCode, kind, message } = convertToHttpError(error);
  if (statusCode === 500) request.log.error(error);
  return reply.code(statusCode).send({ error: kind, message });
}

/** Counts requests in memory, under a keyed hash of the address whose key is lost when the process ends. */
function createRateLimitOptions(config) {
  const hashKey = randomBytes(32);
  return {
    max: config.READS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => createHmac('sha256', hashKey).update(String(request.ip)).digest('base64'),
    errorResponseBuilder: (request, { after }) =>
      new HttpError(429, 'rate_limited', `Too many requests. Retry in ${after}.`),
  };
}

/** @param config The result of `parseConfig`. */
export async function createShareServer(config, logStream = process.stdout) {
  const server = Fastify({
    logger: { stream: logStream },
    // Request logs would record client addresses and coupon ids.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
  });
  const store = createCouponStore(config.DATABASE_URL, server.log);
  server.addHook('onClose', () => store.close());
  server.addHook('onSend', async (request, reply) => {
    reply.header('X-Content-Type-Options', 'nosniff');
  });
  server.setErrorHandler(handleError);

  // The API has no cookies or accounts, so any origin may call it.
  await server.register(cors, { methods: ['GET', 'PUT'] });
  await server.register(rateLimit, createRateLimitOptions(config));
  await server.register(registerCouponRoutes, { config, store });
  await server.register(registerPageRoutes, { config, store });
  await server.register(registerAppLinkRoutes, { config });
  server.get('/health', { config: { rateLimit: false } }, async () => {
    await store.checkConnection();
    return { status: 'ok' };
  });

  await store.checkConnection().catch(() => server.log.warn('Answering 503 until the database is reachable'));
  return server;
}
