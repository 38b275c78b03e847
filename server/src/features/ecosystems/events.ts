import { defineEvent } from '../../realtime/event.js';
import { membershipUpdateSchema } from './schemas.js';

export const membershipUpdateEvent = defineEvent('membership:update', membershipUpdateSchema);
