import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from './api-error.js';
import {
  authenticateRequest,
  type FindViewer,
  type Viewer,
} from './authentication.js';
import { isDatabaseUnavailable } from './error-handler.js';
import { getNetworkKey, type RateLimit } from './rate-limit.js';
import { sendJsonText } from './send-json.js';
import { readUploadedPhoto } from './upload.js';
import { parseInput } from './validation.js';

type Access = 'public' | 'user';
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteDescription {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path, such as `/restaurants/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the body multipart, with a file named `photo` beside the fields of `body`. */
  hasPhoto?: boolean;
  /** Counted per user, or per IP address for a guest. */
  rateLimit?: RateLimit;
  /** Without it, the route responds with 204. */
  response?: z.ZodType;
  status?: number;
}

export interface Route extends RouteDescription {
  handleRequest(
    request: Request,
    response: Response,
    dependencies: Dependencies,
    findViewer: FindViewer,
  ): Promise<void>;
}

interface RouteContext<RouteAccess, Params, Query, Body, HasPhoto> {
  viewer: RouteAccess extends 'user' ? Viewer : Viewer | null;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  photo: HasPhoto extends true ? Buffer : undefined;
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

/** One definition gives a route its validation, its handler's types and its OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
  HasPhoto extends boolean = false,
>(
  definition: Pick<
    RouteDescription,
    'method' | 'path' | 'operationId' | 'summary' | 'rateLimit' | 'status'
  > & {
    access: RouteAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    hasPhoto?: HasPhoto;
    response?: Result;
    handle: (
      context: RouteContext<RouteAccess, Params, Query, Body, HasPhoto>,
    ) =>
      | Promise<Result extends z.ZodType ? z.output<Result> : void>
      | Parsed<Result>;
  },
): Route {
  return {
    ...definition,
    async handleRequest(request, response, dependencies, findViewer) {
      // Without it, iOS writes responses to its disk cache, with their tokens and the position in their URL.
      response.set('Cache-Control', 'no-store');
      const viewer = await authenticateRequest(request, findViewer);
      if (!viewer && definition.access === 'user') {
        throw new ApiError(
          401,
          'unauthorized',
          'This route needs a bearer token in the Authorization header',
        );
      }
      await definition.rateLimit?.consume(
        viewer?.id ?? getNetworkKey(request.ip),
      );
      const photo = definition.hasPhoto
        ? await readUploadedPhoto(request, response)
        : undefined;
      const context = {
        viewer,
        params:
          definition.params && parseInput(definition.params, request.params),
        query: definition.query && parseInput(definition.query, request.query),
        body: definition.body && parseInput(definition.body, request.body),
        photo,
        dependencies,
        request,
        response,
        // The checks above establish the conditional types, which TypeScript cannot follow.
      } as RouteContext<RouteAccess, Params, Query, Body, HasPhoto>;
      let result;
      try {
        result = await definition.handle(context);
      } catch (error) {
        // An account that is deleted during the request makes it fail in many ways, all of which mean 401.
        if (!isDatabaseUnavailable(error)) {
          await authenticateRequest(request, findViewer);
        }
        throw error;
      }
      if (definition.response) {
        response.status(definition.status ?? 200);
        sendJsonText(response, JSON.stringify(result));
      } else {
        response.status(204).end();
      }
    },
  };
}
