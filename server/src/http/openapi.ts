import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { Feature } from '../feature.js';
import { SERVER_VERSION } from '../version.js';
import { errorStatuses } from './errors.js';
import { FORM_CONTENT_TYPE } from './request-body.js';
import type { RouteDescription } from './route.js';

const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(errorStatuses).sort()).meta({ id: 'ErrorCode' }),
      message: z.string(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody(route: RouteDescription): ZodOpenApiOperationObject['requestBody'] {
  if (route.isFileUpload) {
    return {
      required: true,
      content: { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } },
    };
  }
  if (!route.body) return undefined;
  const formContent = route.mapForm && { [FORM_CONTENT_TYPE]: { schema: z.record(z.string(), z.string()) } };
  return {
    required: !route.body.safeParse({}).success,
    content: { 'application/json': { schema: route.body }, ...formContent },
  };
}

function describeSuccess(route: RouteDescription): ZodOpenApiResponsesObject {
  const description = 'Success';
  if (route.fileContentType) {
    return { 200: { description, content: { [route.fileContentType]: { schema: binarySchema } } } };
  }
  if (!route.response) return { 204: { description } };
  return {
    [route.status ?? 200]: { description, content: { 'application/json': { schema: route.response } } },
  };
}

function describeOperation(route: RouteDescription): ZodOpenApiOperationObject {
  const securityScheme = route.access.name === 'bot' ? 'botSecret' : 'userToken';
  return {
    operationId: route.operationId,
    summary: route.summary,
    'x-access': route.access.name,
    security: route.access.name === 'public' ? [] : [{ [securityScheme]: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

export function createOpenApiDocument(features: Feature[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of features.flatMap((feature) => feature.routes ?? [])) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  const socketEvents = features.flatMap((feature) => feature.socketEvents ?? []);
  const payloadSchemas = Object.fromEntries(socketEvents.map((event) => [event.name, event.payloadSchema]));

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Shiftwire', version: SERVER_VERSION },
    paths,
    components: {
      schemas: { SocketEvents: z.object(payloadSchemas).describe('Socket.IO payloads by event name') },
      securitySchemes: {
        userToken: { type: 'http', scheme: 'bearer' },
        botSecret: { type: 'http', scheme: 'bearer' },
      },
    },
  });
}
