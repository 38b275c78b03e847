import cors from 'cors';
import express from 'express';
import { z } from 'zod';
import { migrateDatabase } from '../src/database/migrate.js';
import { createServerAdmin } from '../src/features/accounts/invites.js';
import { displayNameSchema, newUserIdSchema } from '../src/features/accounts/schemas.js';
import { SERVER_TIME_HEADER } from '../src/http/app.js';
import { parseInput } from '../src/http/validation.js';
import { createLogger } from '../src/logger.js';
import { type RunningServer, startServer } from '../src/server.js';
import { parseSettings } from '../src/settings.js';
import { createPushRecorder } from './push-recorder.js';

const serverAdminSchema = z.object({ userId: newUserIdSchema, displayName: displayNameSchema });

/** Migrates the database and starts the server with what the browser preview and the e2e tests need. */
export async function startDevServer(): Promise<RunningServer> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // The browser preview runs on another port of this host. The phone app needs no CORS.
  const allowPreviewOrigin = cors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After', 'Content-Disposition'],
    maxAge: 3600,
  });
  const { pushSenders, router: devRoutes } = createPushRecorder(logger);

  await migrateDatabase(settings.DATABASE_URL, logger);
  const server = await startServer({
    settings,
    logger,
    pushSenders,
    middleware: [allowPreviewOrigin, devRoutes],
  });

  // Does what the create-admin command does, without the cost of a process for each e2e test.
  devRoutes.post('/dev/server-admins', express.json(), async (request, response) => {
    const admin = parseInput(serverAdminSchema, request.body, 'body');
    response.json({ inviteCode: await createServerAdmin(server.context, admin) });
  });

  return server;
}
