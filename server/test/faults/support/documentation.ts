import { readFile } from 'node:fs/promises';

const page = await readFile(new URL('../../../../docs/deployment.md', import.meta.url), 'utf8');

/** Returns the first code block under this heading of docs/deployment.md. */
export function getExample(heading: string): string {
  const example = new RegExp(`^#+ ${heading}\n.*?\`\`\`\\w+\n(.*?)\`\`\``, 'ms').exec(page)?.[1];
  if (!example) throw new Error(`docs/deployment.md has no code block under the heading "${heading}"`);
  return example;
}
