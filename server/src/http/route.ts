import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import type { AccessRule } from './access.js';
import { ApiError } from './errors.js';
import { type FormMapper, readRequestBody } from './request-body.js';
import { parseInput } from './validation.js';

/** The part of a route declaration that `openapi.json` is generated from. */
export interface RouteDescription {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/alarms/:id/ack`. */
  path: string;
  operationId: string;
  summary: string;
  access: Pick<AccessRule<unknown>, 'name'>;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Also accepts a flat form body, which this function maps to the input of `body`. */
  mapForm?: FormMapper;
  /** The request is multipart with one part named `file`, which the handler reads. */
  isFileUpload?: boolean;
  /** Without a response schema the status is 204. Properties outside the schema are never sent. */
  response?: z.ZodType;
  /** The handler writes a response of this type itself. */
  fileContentType?: string;
  status?: 200 | 201;
}

interface RouteInput<Caller, Params, Query, Body> {
  context: ServerContext;
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDeclaration<Caller, Params, Query, Body, Result> extends RouteDescription {
  access: AccessRule<Caller>;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response?: z.ZodType<Result>;
  /** Sent instead of the access rule's 404: lists and searches in a foreign ecosystem are empty. */
  notFoundResponse?: NoInfer<Result>;
  handle(input: RouteInput<Caller, Params, Query, Body>): Promise<NoInfer<Result>>;
}

export interface Route extends RouteDescription {
  respond(context: ServerContext, request: Request, response: Response): Promise<void>;
}

/** Without a schema the type parameter keeps its default, `undefined`. */
function parseDeclaredInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown, name: string) {
  return (schema && parseInput(schema, input, name)) as Output;
}

/** Declares a route once, for access control, validation, the handler's types and `openapi.json`. */
export function defineRoute<Caller, Params = undefined, Query = undefined, Body = undefined, Result = void>(
  route: RouteDeclaration<Caller, Params, Query, Body, Result>,
): Route {
  let bodySchema: typeof route.body;
  let responseSchema: typeof route.response;

  async function handleRequest(context: ServerContext, caller: Caller, request: Request, response: Response) {
    // Compiled schemas parse long lists much faster. Compiling on first use keeps the server's start quick.
    bodySchema ??= route.body && z.compile(route.body);
    responseSchema ??= route.response && z.compile(route.response);

    const params = parseDeclaredInput<Params>(route.params, request.params, 'path');
    const query = parseDeclaredInput<Query>(route.query, route.query && request.query, 'query');
    const rawBody = route.body && (await readRequestBody(request, response, route.mapForm));
    const body = parseDeclaredInput<Body>(bodySchema, rawBody, 'body');
    const result = await route.handle({ context, caller, params, query, body, request, response });

    if (responseSchema) response.status(route.status ?? 200).json(responseSchema.parse(result));
    else if (!route.fileContentType) response.status(204).end();
  }

  async function respond(context: ServerContext, request: Request, response: Response) {
    let caller: Caller;
    try {
      caller = await route.access.resolveCaller(context, request);
    } catch (error) {
      if (!(route.notFoundResponse && error instanceof ApiError && error.code === 'not_found')) throw error;
      response.json(route.notFoundResponse);
      return;
    }

    try {
      await handleRequest(context, caller, request, response);
    } catch (error) {
      if (error instanceof ApiError) route.access.onRefusal?.(context, caller, error, request);
      throw error;
    }
  }

  return { ...route, respond };
}
