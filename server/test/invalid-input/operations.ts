import { readFile } from 'node:fs/promises';

const document = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Follows references and flattens unions. */
function listAlternatives(schema) {
  if (!schema) return [];
  if (schema.$ref) return listAlternatives(document.components.schemas[schema.$ref.split('/').at(-1)]);
  return (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.flatMap(listAlternatives) ?? [schema];
}

export interface Target {
  path: (string | number)[];
  /** The alternatives of the value's JSON schema. */
  schemas: {
    type?: string | string[];
    maxLength?: number;
    minimum?: number;
    maximum?: number;
    enum?: unknown[];
  }[];
}

/** Lists `value`, everything in it, and each property that its schema allows but it omits. */
export function listTargets(schema, value, path: Target['path']): Target[] {
  const schemas = listAlternatives(schema);
  if (typeof value !== 'object' || value === null) return [{ path, schemas }];

  const properties = Object.assign({}, ...schemas.map((alternative) => alternative.properties));
  const entrySchema = schemas.map((item) => item.items ?? item.additionalProperties).find(Boolean);
  const children = Object.keys({ ...properties, ...value }).flatMap((key) =>
    listTargets(properties[key] ?? entrySchema, value[key], [...path, key]),
  );
  return [{ path, schemas }, ...children];
}

function createParameterSchema(operation, location: 'path' | 'query') {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location);
  return { properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])) };
}

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => {
    const content = operation.requestBody?.content ?? {};
    return {
      id: operation.operationId as string,
      method: method.toUpperCase(),
      path,
      isBotRoute: operation['x-access'] === 'bot',
      acceptsForm: 'application/x-www-form-urlencoded' in content,
      isUpload: 'multipart/form-data' in content,
      paramsSchema: createParameterSchema(operation, 'path'),
      querySchema: createParameterSchema(operation, 'query'),
      bodySchema: content['application/json']?.schema,
    };
  }),
);

export type Operation = (typeof operations)[number];
