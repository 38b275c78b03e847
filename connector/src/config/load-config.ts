import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { type Document, isNode, LineCounter, parseDocument } from 'yaml';
import { z } from 'zod';
import { getErrorMessage } from '../utils/errors.js';
import { ConfigError } from './config-error.js';
import { type Config, configSchema } from './config-schema.js';
import { type ConfigIssue, findConflicts } from './find-conflicts.js';

/** Text copied from a web page has no-break spaces, which YAML reads as part of a key or value. */
const STRUCTURAL_NO_BREAK_SPACE_PATTERN = /^[ -]*(\w+: *)?\u00a0/m;

export async function loadConfig(filePath: string): Promise<Config> {
  const bytes = await readFile(filePath).catch((error: unknown) => {
    throw new ConfigError(`Cannot read ${filePath}: ${getErrorMessage(error)}`, { cause: error });
  });
  return parseConfig(decodeUtf8(bytes, filePath), filePath);
}

/** Validates `text`, and resolves its relative paths against the directory of `filePath`. */
export function parseConfig(text: string, filePath: string): Config {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const createError = (problems: { offset: number; message: string }[]) =>
    new ConfigError(
      problems
        .map(({ offset, message }) => `${filePath}:${lineCounter.linePos(offset).line}: ${message}`)
        .join('\n'),
    );
  const noBreakSpaceOffset = text.search(STRUCTURAL_NO_BREAK_SPACE_PATTERN);
  if (noBreakSpaceOffset >= 0) {
    throw createError([
      { offset: noBreakSpaceOffset, message: 'expected a space, not a no-break space (U+00A0)' },
    ]);
  }
  if (document.errors.length > 0) {
    throw createError(document.errors.map(({ pos, message }) => ({ offset: pos[0], message })));
  }

  const result = configSchema.safeParse(convertDocument(document, filePath));
  const issues = result.success ? findConflicts(result.data) : result.error.issues.flatMap(expandIssue);
  if (result.success && issues.length === 0) return resolvePaths(result.data, filePath);
  throw createError(
    issues.map((issue) => ({
      offset: findOffset(document, issue.path),
      message: `${z.core.toDotPath(issue.path) || 'top level'}: ${issue.message}`,
    })),
  );
}

function decodeUtf8(bytes: Buffer, filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ConfigError(`${filePath}: expected a file saved as UTF-8`, { cause: error });
  }
}

/** The parser accepts an alias without an anchor, such as the unquoted text `*Oil*`; only `toJS` rejects it. */
function convertDocument(document: Document, filePath: string): unknown {
  try {
    return document.toJS();
  } catch (error) {
    const message = `${filePath}: ${getErrorMessage(error)}; quote a value that starts with *`;
    throw new ConfigError(message, { cause: error });
  }
}

function expandIssue(issue: z.core.$ZodIssue): ConfigIssue[] {
  if (issue.code !== 'unrecognized_keys') return [issue];
  return issue.keys.map((key) => ({ path: [...issue.path, key], message: 'unknown setting' }));
}

/** A missing setting has no position, so that of its nearest existing parent is used. */
function findOffset(document: Document, issuePath: PropertyKey[]): number {
  const node = document.getIn(issuePath, true);
  if (isNode(node) && node.range) return node.range[0];
  return issuePath.length > 0 ? findOffset(document, issuePath.slice(0, -1)) : 0;
}

function resolvePaths(config: Config, filePath: string): Config {
  const { dir: baseDirectory, name: fileName } = path.parse(filePath);
  const dataDirectory = path.resolve(baseDirectory, config.dataDirectory || `${fileName}-data`);
  if (config.source !== 'csv') return { ...config, dataDirectory };
  const connection = { ...config.connection, path: path.resolve(baseDirectory, config.connection.path) };
  return { ...config, dataDirectory, connection };
}
