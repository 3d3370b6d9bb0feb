import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern, never the URL or headers: they hold tokens, codes and search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'Request completed',
      );
    });
    next();
  };
}
