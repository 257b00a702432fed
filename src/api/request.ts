import type { AxiosRequestConfig } from 'axios';
import { apiClient } from './client';
import type { paths } from './schema.generated';
import type { Method, ResponseBody } from './types';

/** The paths that have an operation for `Verb`. */
type PathWith<Verb extends Method> = {
  [Path in keyof paths]: paths[Path][Verb] extends undefined ? never : Path;
}[keyof paths];

/** `path` and `query`, each required if the operation requires it. */
type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOptions<Operation> = Operation extends {
  requestBody: { content: infer Content };
}
  ? {
      body: Content extends { 'application/json': infer Body }
        ? Body
        : FormData;
    }
  : { body?: never };

type TransportOptions = Pick<
  AxiosRequestConfig,
  'headers' | 'onUploadProgress' | 'signal' | 'timeout'
>;

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOptions<Operation> &
  TransportOptions;

/** The options argument may be omitted only if it has no required field. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** A parameter can come from a deep link, so it may hold any text. */
function buildUrl(template: string, parameters: Record<string, string>) {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

function createRequestFunction<Verb extends Method>(method: Verb) {
  return async <Path extends PathWith<Verb>>(
    template: Path,
    ...[options]: OptionsArgument<RequestOptions<paths[Path][Verb]>>
  ): Promise<ResponseBody<Path, Verb>> => {
    const {
      path = {},
      query,
      body,
      headers,
      ...transport
    } = (options ?? {}) as UntypedOptions;
    const response = await apiClient.request<ResponseBody<Path, Verb>>({
      ...transport,
      method,
      url: buildUrl(template, path),
      params: query,
      data: body,
      headers:
        body instanceof FormData
          ? { ...headers, 'Content-Type': 'multipart/form-data' }
          : headers,
    });
    return response.data;
  };
}

/**
 * Calls an operation of the OpenAPI file and resolves with its response body. The compiler
 * checks the path, parameters and body: `api.get('/meals/{id}', { path: { id } })`.
 */
export const api = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  patch: createRequestFunction('patch'),
  delete: createRequestFunction('delete'),
};
