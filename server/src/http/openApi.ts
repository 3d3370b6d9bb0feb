import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import type { Route } from './defineRoute.js';
import { errorSchema } from './schemas.js';

function getBodyContentType(route: Route): string {
  if (route.upload) {
    return 'multipart/form-data';
  }
  return route.isFormBody ? 'application/x-www-form-urlencoded' : 'application/json';
}

function describeSuccessResponse(route: Route): ZodOpenApiResponseObject {
  if (route.status === 204) {
    return { description: 'No content' };
  }
  if (route.responseContentType) {
    return {
      description: 'Success',
      content: { [route.responseContentType]: { schema: { type: 'string' } } },
    };
  }
  return { description: 'Success', content: { 'application/json': { schema: route.response } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : undefined,
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: route.body && {
      required: true,
      content: { [getBodyContentType(route)]: { schema: route.body } },
    },
    responses: {
      [route.status ?? 200]: describeSuccessResponse(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Invigil API', version: '1.0.0' },
    security: [{ bearerToken: [] }],
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
