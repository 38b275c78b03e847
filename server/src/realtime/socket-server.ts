import type { Server as HttpServer } from 'node:http';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';
import type { ServerContext } from '../context.js';
import { authenticateSession } from '../features/accounts/authentication.js';
import { toApiError } from '../http/error-handler.js';
import { ApiError } from '../http/errors.js';
import { accessChangeEvent } from './access-change.js';
import type { OutboxConsumer } from './outbox-reader.js';
import { findSessionRooms } from './room-queries.js';
import { getUserRoom } from './rooms.js';
import { batchSocketWrites } from './write-batching.js';

/** Clients send only the handshake and `ping`. */
const MAX_CLIENT_PACKET_BYTES = 4_096;

interface SocketData {
  sessionId: string;
  /** Serializes room updates, so that an older query result never overwrites a newer one. */
  roomUpdate: Promise<void>;
}

type UserSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export interface SocketServer extends OutboxConsumer {
  getConnectionCount(): number;
}

async function authenticateSocket(context: ServerContext, socket: UserSocket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const { sessionId } = await authenticateSession(context, typeof token === 'string' ? token : null);
  const rooms = await findSessionRooms(context.database, sessionId);
  if (!rooms) throw new ApiError('unauthorized', 'The session has ended');
  socket.data = { sessionId, roomUpdate: Promise.resolve() };
  await socket.join(rooms);
}

async function applySessionRooms(context: ServerContext, socket: UserSocket): Promise<void> {
  const rooms = await findSessionRooms(context.database, socket.data.sessionId);
  if (!rooms) socket.disconnect(true);
  if (!rooms || socket.disconnected) return;

  const expectedRooms = new Set([socket.id, ...rooms]);
  for (const room of socket.rooms) {
    if (!expectedRooms.has(room)) await socket.leave(room);
  }
  await socket.join(rooms);
}

function updateRooms(context: ServerContext, socket: UserSocket): Promise<void> {
  socket.data.roomUpdate = socket.data.roomUpdate
    .then(() => applySessionRooms(context, socket))
    .catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Closing a socket whose access could not be checked');
      socket.conn.close();
    });
  return socket.data.roomUpdate;
}

export function attachSocketServer(context: ServerContext, httpServer: HttpServer): SocketServer {
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
  });
  batchSocketWrites(io.engine);

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const { code, message } = toApiError(error);
        next(Object.assign(new Error(message), { data: { code } }));
      },
    );
  });

  io.on('connection', (socket) => {
    // An access change between the handshake's query and this point found no socket to update.
    void updateRooms(context, socket);
    socket.on('ping', (acknowledge?: () => void) => typeof acknowledge === 'function' && acknowledge());
  });

  context.eventBus.subscribe(accessChangeEvent, async ({ userIds }) => {
    const { adapter, sockets } = io.sockets;
    const socketIds = userIds.flatMap((userId) => [...(adapter.rooms.get(getUserRoom(userId)) ?? [])]);
    const userSockets = socketIds.flatMap((socketId) => sockets.get(socketId) ?? []);
    await Promise.all(userSockets.map((socket) => updateRooms(context, socket)));
  });

  return {
    emitEvent: ({ name, rooms, payload }) => io.to(rooms).emit(name, payload),
    closeConnections: () => io.engine.close(),
    getConnectionCount: () => io.engine.clientsCount,
  };
}
