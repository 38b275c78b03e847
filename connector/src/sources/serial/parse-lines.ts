import { type NumberFormat, parseTextSample } from '../parse-text-sample.js';
import type { Sample } from '../source.js';
import type { SerialTag } from './schema.js';

type Range = [start: number, end: number];

const MAX_LINE_LENGTH = 4096;
/** Text that arrives this soon after opening may be the end of a line: "3.5" of "23.5". */
const LINE_START_SILENCE_MS = 500;

/**
 * Returns a function that takes text as it arrives and returns the lines that it completes. Create it when
 * the port opens.
 */
export function createLineSplitter(): (text: string) => string[] {
  const openedAtMs = performance.now();
  let isLineTruncated: boolean | undefined;
  let pendingText = '';
  return (text) => {
    isLineTruncated ??= performance.now() - openedAtMs < LINE_START_SILENCE_MS;
    const lines = (pendingText + text).split(/[\r\n]/);
    pendingText = lines.pop() ?? '';
    if (pendingText.length > MAX_LINE_LENGTH) {
      throw new Error(`No line break in ${MAX_LINE_LENGTH} characters; check connection.baudRate and parity`);
    }
    if (!isLineTruncated || lines.length === 0) return lines;
    isLineTruncated = false;
    return lines.slice(1);
  };
}

export function parseLine(rawLine: string, tags: SerialTag[], format: NumberFormat): Sample[] {
  // Devices frame lines with control characters such as STX and ETX.
  const line = rawLine.replace(/(?!\t)\p{Cc}/gu, '');
  if (line.trim() === '') return [];
  return tags.flatMap((tag) => {
    const [matchRange, captureRange] = tag.pattern.exec(line)?.indices ?? [];
    if (!matchRange || !captureRange) return [];
    const text = line.slice(...captureRange);
    if (tag.valueType === 'number' && isPartOfNumber(line, matchRange, captureRange)) {
      const failureReason = `pattern captures only "${text}" of a longer number; check pattern and decimalMark`;
      return { tagKey: tag.key, failureReason };
    }
    return parseTextSample(tag, text, format);
  });
}

/** Detects a pattern such as `(\d+)` that takes 81 from "81,5" or 5 from "-5" without matching the rest. */
function isPartOfNumber(line: string, [matchStart, matchEnd]: Range, [start, end]: Range): boolean {
  const continuesLeft = start === matchStart && /(\d[.,]|-)$/.test(line.slice(0, start));
  const continuesRight = end === matchEnd && /^[.,]\d/.test(line.slice(end));
  return continuesLeft || continuesRight;
}
