import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorSchema } from './api-error.js';
import type { RouteDescription } from './route.js';

function describeRequestBody({ body, hasPhoto }: RouteDescription) {
  if (hasPhoto) {
    const fields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.object({
      ...fields,
      photo: z.string().meta({ format: 'binary' }),
    });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return (
    body && {
      required: true,
      content: { 'application/json': { schema: body } },
    }
  );
}

function describeRoute(route: RouteDescription): RouteConfig {
  const success: RouteConfig['responses'] = route.response
    ? {
        [route.status ?? 200]: {
          description: 'Success',
          content: { 'application/json': { schema: route.response } },
        },
      }
    : { 204: { description: 'Success' } };
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security:
      route.access === 'user' ? [{ bearerAuth: [] }] : [{}, { bearerAuth: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: describeRequestBody(route),
    },
    responses: {
      ...success,
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorSchema } },
      },
    },
  };
}

/** `extraSchemas` are published as components although no route refers to them. */
export function createOpenApiDocument(
  routes: RouteDescription[],
  extraSchemas: z.ZodType[],
): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31([
    ...registry.definitions,
    ...extraSchemas,
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Fairplate API', version: '1.0.0' },
  });
}
