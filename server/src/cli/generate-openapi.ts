import { writeFile } from 'node:fs/promises';
import { features } from '../features/index.js';
import { createOpenApiDocument } from '../http/openapi.js';

const documentText = JSON.stringify(createOpenApiDocument(features), null, 2);
await writeFile(new URL('../../openapi.json', import.meta.url), `${documentText}\n`);
