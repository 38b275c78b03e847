import type { z } from 'zod';
import type { ServerContext } from '../context.js';
import type { Queryable } from '../database/database.js';

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/** Handlers must be idempotent: a job runs again after an error or after its process was killed. */
export interface JobHandler {
  name: string;
  /** A crontab time expression in UTC. */
  schedule?: string;
  /** Gives these jobs their own workers, so that they cannot delay other jobs by being slow. */
  workerPool?: string;
  run(context: ServerContext, payload: unknown): Promise<void>;
}

export interface EnqueueOptions {
  /** Default: now. */
  runAt?: Date;
  /** Replaces the waiting job with the same key. */
  key?: string;
  /** A replaced job keeps its time, which turns `key` from a debounce into a throttle. */
  preservesRunAt?: boolean;
  /** Lower numbers run first. Default: 0. */
  priority?: number;
  maxAttempts?: number;
}

export function defineJob<Payload>(name: string, payloadSchema: z.ZodType<Payload>): JobDefinition<Payload> {
  return { name, payloadSchema };
}

export function defineJobHandler<Payload>(
  job: JobDefinition<Payload>,
  handle: (context: ServerContext, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: job.name,
    run: (context, payload) => handle(context, job.payloadSchema.parse(payload)),
  };
}

/** Runs `handle` in one of the server processes at each time that the crontab `schedule` matches. */
export function defineScheduledJob(
  name: string,
  schedule: string,
  handle: (context: ServerContext) => Promise<void>,
): JobHandler {
  return { name, schedule, run: (context) => handle(context) };
}

/** Sends a NOTIFY inside the transaction, so keep it off the path of readings and ordinary messages. */
export async function enqueueJob<Payload>(
  transaction: Queryable,
  job: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
  { runAt = new Date(), key, preservesRunAt, priority, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await transaction.execute(
    `select from graphile_worker.add_job(
       $1, $2::json, run_at => $3::timestamptz, job_key => $4::text, priority => $5::integer,
       max_attempts => $6::integer, job_key_mode => $7::text)`,
    [
      job.name,
      JSON.stringify(payload),
      runAt,
      key,
      priority,
      maxAttempts,
      preservesRunAt ? 'preserve_run_at' : 'replace',
    ],
  );
}
