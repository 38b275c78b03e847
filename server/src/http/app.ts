import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../context.js';
import type { Feature } from '../feature.js';
import { createErrorHandler } from './error-handler.js';
import { ApiError } from './errors.js';
import { createOpenApiDocument } from './openapi.js';

/** Lets clients compute ages and deadlines in server time, whatever their own clock says. */
export const SERVER_TIME_HEADER = 'X-Server-Time';

export function createApp(
  context: ServerContext,
  features: Feature[],
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.disable('etag');
  app.set('trust proxy', context.settings.TRUST_PROXY ?? false);
  app.use(helmet(), ...middleware, (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, Date.now());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  for (const route of features.flatMap((feature) => feature.routes ?? [])) {
    app[route.method](route.path, (request, response) => route.respond(context, request, response));
  }

  let openApiDocument: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((openApiDocument ??= createOpenApiDocument(features)));
  });

  app.use(async (request) => {
    const error = new ApiError('not_found', `There is no route ${request.method} ${request.path}`);
    for (const feature of features) await feature.onUnknownRoute?.(context, request, error);
    throw error;
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
