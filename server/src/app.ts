import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './context.js';
import { createErrorHandler } from './http/errorHandler.js';
import { NotFoundError } from './http/errors.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouteHandler } from './http/routeHandler.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  // Every response is `no-store`, so an ETag would never be used.
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  // Upgrading requests would break the registration form when PUBLIC_URL is plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  for (const route of routes) {
    app[route.method](route.path, createRouteHandler(dependencies, route));
  }
  app.use(() => {
    throw new NotFoundError('page');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
