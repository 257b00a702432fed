import { readFileSync } from 'node:fs';

export interface FieldSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  anyOf?: FieldSchema[];
  oneOf?: FieldSchema[];
  items?: FieldSchema;
  properties?: Record<string, FieldSchema>;
  required?: string[];
}

export interface Field {
  location: 'path' | 'query' | 'body';
  name: string;
  isRequired: boolean;
  schema: FieldSchema;
}

export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  contentType: string | undefined;
  fields: Field[];
}

interface OperationObject {
  parameters?: {
    in: Field['location'];
    name: string;
    required: boolean;
    schema: FieldSchema;
  }[];
  requestBody?: { content: Record<string, { schema: FieldSchema }> };
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, FieldSchema> };
} = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

/** Follows references, and takes the first member of a union. */
export function resolveSchema(schema: FieldSchema): FieldSchema {
  const target = schema.$ref
    ? document.components.schemas[schema.$ref.split('/').at(-1)!]
    : (schema.anyOf ?? schema.oneOf)?.[0];
  return target ? resolveSchema(target) : schema;
}

function describeOperation(
  method: string,
  path: string,
  { parameters = [], requestBody }: OperationObject,
): Operation {
  const [contentType, content] =
    Object.entries(requestBody?.content ?? {})[0] ?? [];
  const body = resolveSchema(content?.schema ?? {});
  const fields: Field[] = [
    ...parameters.map(({ name, required, schema, in: location }) => ({
      location,
      name,
      isRequired: required,
      schema: resolveSchema(schema),
    })),
    ...Object.entries(body.properties ?? {}).map(([name, schema]) => ({
      location: 'body' as const,
      name,
      isRequired: body.required?.includes(name) ?? false,
      schema: resolveSchema(schema),
    })),
  ];
  return { method: method as Operation['method'], path, contentType, fields };
}

/** Every operation in openapi.json that takes input. */
export function listOperations(): Operation[] {
  return Object.entries(document.paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) =>
        describeOperation(method, path, operation),
      ),
    )
    .filter(operation => operation.fields.length > 0);
}
