import { readFileSync } from 'node:fs';
import { z } from 'zod';

const packageText = readFileSync(new URL('../package.json', import.meta.url), 'utf8');

export const SERVER_VERSION = z.object({ version: z.string() }).parse(JSON.parse(packageText)).version;
