import { rm } from 'node:fs/promises';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { Dependencies, PublicContext } from '../context.js';
import { authenticateRequest, limitUnauthenticatedRequest } from './authentication.js';
import type { Route } from './defineRoute.js';
import { NotFoundError } from './errors.js';
import { fileResponseSchema, sendFileResponse } from './fileResponse.js';
import { readMultipartBody, readTextBody } from './requestBody.js';
import { parseInput } from './validation.js';

async function readInput(
  route: Route,
  request: Request,
  response: Response,
): Promise<Record<'params' | 'query' | 'body', unknown>> {
  const parsedParams = route.params?.safeParse(request.params);
  if (parsedParams?.error) {
    throw new NotFoundError('item');
  }
  const params = parsedParams?.data;
  const query = route.query && parseInput(route.query, request.query);
  if (!route.body) {
    return { params, query, body: undefined };
  }
  const rawBody = route.upload
    ? await readMultipartBody(request, response, route.upload)
    : await readTextBody(request, response, route.isFormBody);
  return { params, query, body: parseInput(route.body, rawBody) };
}

/** Authenticates before it reads the body, so a signed-out client cannot upload a file. */
async function runRoute(
  context: PublicContext,
  route: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (route.isPublic) {
    if (!route.isRateLimitExempt) {
      await limitUnauthenticatedRequest(context);
    }
    return route.handle({ context, ...(await readInput(route, request, response)) });
  }
  const identity = await authenticateRequest(context, request.headers.authorization);
  try {
    const input = await readInput(route, request, response);
    return await route.handle({ context: { ...context, ...identity }, ...input });
  } finally {
    if (request.file) {
      await rm(request.file.path, { force: true });
    }
  }
}

/** A compiled schema gives the same results, and parses long arrays several times faster. */
function compileSchemas(route: Route): Route {
  return {
    ...route,
    body: route.body && z.compile(route.body),
    response: z.compile(route.response),
  };
}

export function createRouteHandler(dependencies: Dependencies, definition: Route): RequestHandler {
  const route = compileSchemas(definition);
  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const context = { ...dependencies, ipAddress: request.ip ?? '' };
    const result = await runRoute(context, route, request, response);

    // The app corrects its clock with this header, and tells the API from a captive portal by it.
    response.setHeader('Invigil-Time', dependencies.clock.now().toISOString());
    if (route.responseContentType) {
      await sendFileResponse(
        response,
        route.responseContentType,
        fileResponseSchema.parse(result),
        dependencies.logger,
      );
    } else {
      response.status(route.status ?? 200).json(route.response.parse(result));
    }
  };
}
