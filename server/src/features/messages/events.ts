import { defineEvent } from '../../realtime/event.js';
import { messageSchema } from './schemas.js';

export const messageNewEvent = defineEvent('message:new', messageSchema);
export const messageUpdateEvent = defineEvent('message:update', messageSchema);
