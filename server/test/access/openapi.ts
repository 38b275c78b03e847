import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const socketEventNames = Object.keys(document.components.schemas.SocketEvents.properties);

/** `route` is a method and a path, such as "GET /alarms/{id}". */
export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    route: `${method.toUpperCase()} ${path}`,
    operation,
  })),
);

/** Returns the names of the properties at any depth of a JSON schema. */
export function listPropertyNames(schema): string[] {
  if (typeof schema !== 'object' || schema === null) return [];
  if (schema.$ref) return listPropertyNames(document.components.schemas[schema.$ref.split('/').at(-1)]);
  return [...Object.keys(schema.properties ?? {}), ...Object.values(schema).flatMap(listPropertyNames)];
}
