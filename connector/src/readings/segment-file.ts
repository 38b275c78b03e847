import { appendFile, readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Reading } from './reading.js';

const lineSchema = z.object({
  key: z.string(),
  value: z.union([z.number(), z.string(), z.boolean(), z.null()]),
  /** Unix time in milliseconds, the only clock that survives a reboot. */
  observedAt: z.number(),
});

/** Unix time minus `performance.now()`. It changes when the computer's time is set. */
export function getClockOffsetMs(): number {
  return Date.now() - performance.now();
}

/** Appends one JSON line per reading and flushes the file to disk. */
export async function appendReadings(
  filePath: string,
  readings: Reading[],
  clockOffsetMs: number,
): Promise<void> {
  // The leading line break isolates a line that a failed write left incomplete.
  const lines = readings.map(
    ({ key, value, observedAtMs }) =>
      `\n${JSON.stringify({ key, value, observedAt: Math.round(observedAtMs + clockOffsetMs) })}`,
  );
  await appendFile(filePath, lines.join(''), { flush: true });
}

/** Skips a line that a power failure left incomplete. */
export async function readReadings(filePath: string, clockOffsetMs: number): Promise<Reading[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  return lines.flatMap((line) => {
    const { data } = lineSchema.safeParse(parseJson(line));
    return data ? { key: data.key, value: data.value, observedAtMs: data.observedAt - clockOffsetMs } : [];
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
