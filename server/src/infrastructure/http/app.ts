import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { errorStatus, Refusal } from '@meokjul/domain/errors';
import { MINUTE } from '@meokjul/domain/seoul';
import Fastify, { type FastifyReply } from 'fastify';
import helmet from 'helmet';
import type { Context } from '../context';
import { toRefusal } from './refusals';

/** Fastify with what every route shares: headers, limits, the request log and the error shape. */
export async function createApp({ settings, log }: Context) {
  function refuse(error: unknown, _: unknown, response: FastifyReply) {
    const refusal = toRefusal(error, log);
    response
      .code(errorStatus[refusal.code])
      .header('cache-control', 'no-store')
      .type('application/json')
      .send(refusal.body);
  }

  const app = Fastify({
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: 15 * MINUTE,
    frameworkErrors: refuse,
    return503OnClosing: false,
  });
  app.decorateRequest('actor', null);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, response) =>
    refuse(new Refusal('not_found'), request, response),
  );
  // Fastify's own plugin for it builds this anew for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, response, next) => {
    response.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, response.raw, () => next());
  });
  // The route's pattern is logged and the address is not: a query can hold a customer's name.
  app.addHook('onResponse', (request, response, next) => {
    log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: response.statusCode,
      ms: Math.round(response.elapsedTime),
      userId: request.actor?.id,
    });
    next();
  });

  // Closing ends only the connections that are idle by then. The others would be kept alive for over a minute.
  app.addHook('preClose', next => {
    const reaper = setInterval(() => app.server.closeIdleConnections(), 100);
    app.server.once('close', () => clearInterval(reaper));
    next();
  });

  // Many clients declare JSON on every request, also on one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );

  await app.register(multipart);
  await app.register(rateLimit, {
    hook: 'preParsing',
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: request => request.actor?.id ?? request.ip,
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  return app;
}
