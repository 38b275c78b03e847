import { onTestFinished } from 'vitest';
import { createSource } from '../../src/sources/create-source.js';
import { superviseSource } from '../../src/sources/supervise-source.js';

/** Runs the source of `config` until the test ends, and records what it reports. */
export async function runSource(config, environment = {}) {
  const source = await createSource(config, environment);
  const samples = [];
  const disconnectReasons = [];
  const controller = new AbortController();
  const completion = superviseSource(
    source,
    { onSample: (sample) => samples.push(sample), onDisconnect: (reason) => disconnectReasons.push(reason) },
    controller.signal,
  );
  onTestFinished(() => {
    controller.abort();
    return completion;
  });

  return {
    samples,
    disconnectReasons,
    listValues: (tagKey) =>
      samples.filter((sample) => sample.tagKey === tagKey && 'value' in sample).map((sample) => sample.value),
    /** Maps each tag to its latest value or failure reason. */
    getLatestValues: () =>
      Object.fromEntries(samples.map((sample) => [sample.tagKey, sample.failureReason ?? sample.value])),
    write: (actionId, value, deadlineMs = Infinity) => source.write({ actionId, value, deadlineMs }),
  };
}
