/** Fails if a Hermes bundle in the export directory (first argument) holds a development or test module. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e|server)\//;
const APP_MODULE_PATTERN = /^\/?src\/App\.tsx$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundledModules(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.hbc.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMapText) => sourceMapSchema.parse(JSON.parse(sourceMapText)).sources);
}

const exportDirectory = process.argv[2] ?? 'dist';

for (const platform of ['android', 'ios']) {
  const modulePaths = listBundledModules(path.join(exportDirectory, '_expo/static/js', platform));
  assert(
    modulePaths.some((modulePath) => APP_MODULE_PATTERN.test(modulePath)),
    `The ${platform} source map does not list src/App.tsx; export with --source-maps`,
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    [],
    `The ${platform} bundle holds development modules`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none for development or tests`);
}
