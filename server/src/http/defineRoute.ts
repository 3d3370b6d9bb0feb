import type { z } from 'zod';
import type { PublicContext, RequestContext } from '../context.js';
import type { UploadLimit } from './requestBody.js';

interface RouteInput<Context, Params, Query, Body> {
  context: Context;
  params: Params;
  query: Query;
  body: Body;
}

interface RouteDefinition<
  Context,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Reads the body as an HTML form instead of JSON. */
  isFormBody?: boolean;
  /** Reads the body as multipart data. Declare its `file` field with `uploadedFileSchema`. */
  upload?: UploadLimit;
  /** The status of a successful response. Defaults to 200. */
  status?: 200 | 201 | 202 | 204;
  /** Fields that this schema does not declare are removed from the response. */
  response: ResponseSchema;
  /** Set together with `response: fileResponseSchema`. */
  responseContentType?: string;
  handle(input: RouteInput<Context, Params, Query, Body>): Promise<z.input<ResponseSchema>>;
}

interface PublicRouteOptions {
  /** Exempts the route from the limit on unauthenticated requests. */
  isRateLimitExempt?: boolean;
}

export type Route =
  | (RouteDefinition<RequestContext> & { isPublic: false })
  | (RouteDefinition<PublicContext> & PublicRouteOptions & { isPublic: true });

/** Declares a route that requires a bearer token. The declaration also generates OpenAPI. */
export function defineRoute<Params, Query, Body, ResponseSchema extends z.ZodType>(
  definition: RouteDefinition<RequestContext, Params, Query, Body, ResponseSchema>,
): Route {
  return { ...definition, isPublic: false };
}

export function definePublicRoute<Params, Query, Body, ResponseSchema extends z.ZodType>(
  definition: RouteDefinition<PublicContext, Params, Query, Body, ResponseSchema> &
    PublicRouteOptions,
): Route {
  return { ...definition, isPublic: true };
}
