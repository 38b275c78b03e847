import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { Server as SocketServer } from 'socket.io';

import type { SocketEvents } from '../../src/api/socket';

export interface FakeRequest {
  /** The pattern that the request matched, such as "POST /alarms/:id/ack". */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: any;
}

/** Return it from a handler, or register it as the response, to fail the request. */
export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details?: Record<string, unknown>,
  ) {}
}

/** Return it from a handler to close the connection after the request has been handled. */
export const DROP_RESPONSE = Symbol('DROP_RESPONSE');

type Responder = ((request: FakeRequest) => unknown) | object | symbol | undefined;

function matchRoute(route: string, methodAndPath: string) {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(methodAndPath);
  return (
    match &&
    Object.fromEntries(
      Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
    )
  );
}

/** A real HTTP and Socket.IO server on loopback whose responses each test registers. */
export async function startFakeServer() {
  const handlers: { route: string; responder: Responder }[] = [];
  const requests: FakeRequest[] = [];
  const state = {
    isOffline: false,
    /** Added to the clock that the `X-Server-Time` header reports. */
    clockOffsetMs: 0,
    /** When set, socket handshakes are rejected with this code. */
    handshakeErrorCode: null as string | null,
    /** When false, open sockets stop answering pings, as a connection that died silently does. */
    answersPings: true,
    /** The sub-path that the server is published under, as by a reverse proxy. */
    basePath: '',
  };

  async function computeResult(incoming: IncomingMessage) {
    const url = new URL(incoming.url ?? '/', 'http://fake');
    const methodAndPath = `${incoming.method} ${url.pathname}`;
    const bodyText = await text(incoming);
    const handler = handlers.find(({ route }) => matchRoute(route, methodAndPath));
    if (!handler) return new ErrorResponse(404, 'not_found');

    const request = {
      route: handler.route,
      params: matchRoute(handler.route, methodAndPath) ?? {},
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: bodyText && incoming.headers['content-type']?.includes('json') ? JSON.parse(bodyText) : undefined,
    };
    requests.push(request);
    return typeof handler.responder === 'function' ? handler.responder(request) : handler.responder;
  }

  async function handleRequest(incoming: IncomingMessage, response: ServerResponse) {
    const result = await computeResult(incoming);
    if (result === DROP_RESPONSE) return void response.destroy();

    const isError = result instanceof ErrorResponse;
    response.writeHead(isError ? result.status : result === undefined ? 204 : 200, {
      Connection: 'close',
      'Content-Type': 'application/json',
      'X-Server-Time': Date.now() + state.clockOffsetMs,
      ...(isError && result.details?.retryAfterSeconds
        ? { 'Retry-After': String(result.details.retryAfterSeconds) }
        : {}),
    });
    response.end(
      JSON.stringify(
        isError ? { error: { code: result.code, message: result.code, details: result.details } } : result,
      ),
    );
  }

  const httpServer = createServer(handleRequest);
  httpServer.on('connection', (connection) => state.isOffline && connection.destroy());

  const socketServer = new SocketServer(httpServer, { serveClient: false });
  socketServer.use((_socket, next) => {
    const code = state.handshakeErrorCode;
    next(code ? Object.assign(new Error(code), { data: { code } }) : undefined);
  });
  socketServer.on('connection', (socket) =>
    socket.on('ping', (acknowledge) => state.answersPings && acknowledge()),
  );

  function removeBasePath(incoming: IncomingMessage) {
    incoming.url = incoming.url?.startsWith(state.basePath)
      ? incoming.url.slice(state.basePath.length)
      : '/outside-base-path';
  }
  httpServer.prependListener('request', removeBasePath).prependListener('upgrade', removeBasePath);

  await new Promise<void>((resolve) => httpServer.listen(0, '127.0.0.1', resolve));

  return {
    origin: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    socketServer,

    /** Answers `route` with a JSON value or a handler's result. A later registration wins. */
    handle(route: string, responder?: Responder) {
      handlers.unshift({ route, responder });
    },

    /** Like `handle`, but yields to every other registration. */
    handleByDefault(route: string, responder?: Responder) {
      handlers.push({ route, responder });
    },

    getRequests: (route: string) => requests.filter((request) => request.route === route),

    emit<Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]) {
      socketServer.emit(name as string, payload);
    },

    goOffline() {
      state.isOffline = true;
      socketServer.sockets.sockets.forEach((socket) => socket.conn.close(true));
      httpServer.closeAllConnections();
    },

    goOnline() {
      state.isOffline = false;
    },

    async stop() {
      state.isOffline = true;
      httpServer.closeAllConnections();
      await socketServer.close();
    },
  };
}

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;
