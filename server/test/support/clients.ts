import { io } from 'socket.io-client';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';

/** Connects a socket that records its events and closes when the test ends. */
export async function connectSocket(serverUrl: string, token: string, options = {}) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    ...options,
  });
  const events: { name: string; payload }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const getPayloads = (name: string) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  return {
    socket,
    events,
    getPayloads,
    /** Resolves with the first payload of event `name`, past or future, that satisfies `predicate`. */
    async waitForEvent(name: string, predicate = (_payload) => true) {
      await expect.poll(() => getPayloads(name).some(predicate), { message: `event ${name}` }).toBe(true);
      return getPayloads(name).find(predicate);
    },
  };
}

/** An HTTP client for a user's token or a bot's secret. Each method returns a supertest request. */
export function createClient(serverUrl: string, token?: string) {
  const createMethod =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: object) => {
      const request = supertest(serverUrl)[method](path);
      if (token) request.set('Authorization', `Bearer ${token}`);
      return body ? request.send(body) : request;
    };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

/** Returns the body of a successful response and throws for any other. */
export async function getBody(request: PromiseLike<supertest.Response>) {
  const response = await request;
  if (!response.ok) throw new Error(`Expected success, received ${response.status}: ${response.text}`);
  return response.body;
}
