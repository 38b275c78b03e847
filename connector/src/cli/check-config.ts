import Table from 'cli-table3';
import type { Config } from '../config/config-schema.js';
import type { Tag } from '../config/tag-schema.js';
import { createTagState, type TagState } from '../readings/tag-state.js';
import type { Sample, Source } from '../sources/source.js';
import { getErrorMessage } from '../utils/errors.js';

interface TagCheck {
  tag: Tag;
  /** Null if nothing arrived. */
  state: TagState | null;
}

/** Reads each tag once. It neither writes to the machine nor contacts the server. */
async function readTagsOnce(tags: Tag[], source: Source, timeoutMs: number): Promise<TagCheck[]> {
  const states = new Map<string, TagState>();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);

  function recordSample(sample: Sample): void {
    const tag = tags.find((candidate) => candidate.key === sample.tagKey);
    if (tag) states.set(tag.key, createTagState(tag, sample, performance.now()));
    if (states.size === tags.length) controller.abort();
  }

  try {
    await source.run(recordSample, controller.signal);
  } finally {
    clearTimeout(timer);
  }
  return tags.map((tag) => ({ tag, state: states.get(tag.key) ?? null }));
}

/** Returns a table of the tags' values followed by each problem, and whether every tag has a value. */
export async function checkConfig(config: Config, source: Source, timeoutMs: number) {
  let checks: TagCheck[];
  try {
    checks = await readTagsOnce(config.tags, source, timeoutMs);
  } catch (error) {
    return { isOk: false, report: `Cannot read from the ${config.source} source: ${getErrorMessage(error)}` };
  }

  const table = new Table({
    head: ['Tag', 'Label', 'Value', 'Unit'],
    style: { head: [], border: [], compact: true },
  });
  table.push(
    ...checks.map(({ tag, state }) => [tag.key, tag.label, String(state?.value ?? '–'), tag.unit ?? '']),
  );
  const problems = checks.flatMap(({ tag, state }) => {
    const problem = describeProblem(state, source.silenceTimeoutMs, timeoutMs);
    return problem ? `${tag.key}: ${problem}` : [];
  });
  return { isOk: problems.length === 0, report: [table.toString(), ...problems].join('\n') };
}

function describeProblem(state: TagState | null, silenceTimeoutMs: number, timeoutMs: number): string | null {
  if (!state)
    return `no value arrived within ${timeoutMs / 1000} s; check that the source has a value for it, or raise --timeout`;
  if (state.value === null) return state.failureReason;
  const ageMs = performance.now() - state.observedAtMs;
  if (ageMs <= silenceTimeoutMs) return null;
  return `the value is ${Math.round(ageMs / 1000)} s old, more than connection.silenceTimeoutSeconds, so it would be sent as unknown`;
}
