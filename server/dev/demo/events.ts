import { mock } from 'node:test';

export interface DemoEvent {
  time: number;
  run: () => Promise<unknown>;
}

/** The server takes every timestamp from `Date`, so with a mock clock its real API writes the past. */
export function startMockClock(time: number): void {
  mock.timers.enable({ apis: ['Date'], now: time });
}

/** Runs `events` in the order of their times, each with the mock clock at its time. */
export async function replayEvents(events: DemoEvent[]): Promise<void> {
  for (const { time, run } of [...events].sort((first, second) => first.time - second.time)) {
    mock.timers.setTime(time);
    await run();
  }
  mock.timers.reset();
}
