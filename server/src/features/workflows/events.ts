import { defineEvent } from '../../realtime/event.js';
import { runSchema } from './run-schemas.js';

export const runUpdateEvent = defineEvent('run:update', runSchema);
