import type { components, paths } from './schema.generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : never;

/** A named schema of the OpenAPI file: `Schema<'City'>`. */
export type Schema<Name extends keyof components['schemas']> =
  components['schemas'][Name];

/** The JSON body of an operation's success response, or void for 204: `ResponseBody<'/me', 'get'>`. */
export type ResponseBody<
  Path extends keyof paths,
  Verb extends Method = 'get',
> = paths[Path][Verb] extends { responses: infer Responses }
  ? 204 extends keyof Responses
    ? void
    : JsonContent<Responses[keyof Responses & (200 | 201)]>
  : never;

/** The JSON body of an operation's request: `RequestBody<'/price-reports', 'post'>`. */
export type RequestBody<
  Path extends keyof paths,
  Verb extends Method = 'post',
> = paths[Path][Verb] extends { requestBody?: infer Request }
  ? JsonContent<Request>
  : never;

/** The query parameters of a GET operation: `QueryParams<'/nearby'>`. */
export type QueryParams<Path extends keyof paths> = paths[Path]['get'] extends {
  parameters: { query?: infer Query };
}
  ? NonNullable<Query>
  : never;

export type City = Schema<'City'>;
export type Meal = Schema<'Meal'>;
export type CurrentUser = ResponseBody<'/me'>;
