import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { parseConfig } from '../../src/config/load-config.js';
import { tagSchema } from '../../src/config/tag-schema.js';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'shiftwire-connector-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the YAML of a valid Modbus configuration with `overrides` applied. A tag's label defaults to its key. */
export function createConfigText({ tags = [{ key: 'oil', register: 40001 }], ...overrides } = {}) {
  return stringify({
    server: { url: 'https://shiftwire.invalid' },
    card: { key: 'press', title: 'Press' },
    source: 'modbus-tcp',
    connection: { host: '127.0.0.1' },
    tags: tags.map((tag) => ({ label: tag.key, ...tag })),
    ...overrides,
  });
}

export function createConfig(overrides) {
  return parseConfig(createConfigText(overrides), path.join(createTemporaryDirectory(), 'machine.yaml'));
}

export function createTag(settings = {}) {
  return tagSchema.parse({ key: 'oil', label: 'Oil temperature', ...settings });
}
