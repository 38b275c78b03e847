import type { components, paths } from './generated/schema';
import { sendRequest, sendRequestTo, type RequestTarget } from './http';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Json } } ? Json : undefined;

type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : Operation extends { requestBody?: infer Body }
    ? { body?: JsonContent<Body> }
    : never;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

interface TransportOptions {
  signal?: AbortSignal;
  /** Replaces the current session as the destination and identity of the request. */
  target?: RequestTarget;
}

type Options<Operation> = ParameterOptions<Operation> & BodyOption<Operation> & TransportOptions;

type OptionsArgument<Operation> =
  object extends Options<Operation> ? [options?: Options<Operation>] : [options: Options<Operation>];

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function fillPathTemplate(template: string, values: UntypedOptions['path']): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(values?.[name] ?? ''));
}

function createMethod<M extends Method>(method: M) {
  function callEndpoint<P extends PathWith<M>>(
    template: P,
    ...options: OptionsArgument<paths[P][M]>
  ): Promise<ResponseOf<paths[P][M]>>;
  function callEndpoint(template: string, ...options: (object | undefined)[]): Promise<unknown> {
    const { path, query, body, signal, target }: UntypedOptions = options[0] ?? {};
    const config = {
      method,
      url: fillPathTemplate(template, path),
      params: query,
      data: body,
      signal,
    };
    return target ? sendRequestTo(target, config) : sendRequest(config);
  }
  return callEndpoint;
}

/** The server's JSON routes, typed from its OpenAPI file. Failures reject with an `ApiError`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
