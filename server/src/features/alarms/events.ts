import { defineEvent } from '../../realtime/event.js';
import { alarmSchema, alarmUpdateSchema } from './schemas.js';

export const alarmNewEvent = defineEvent('alarm:new', alarmSchema);
export const alarmUpdateEvent = defineEvent('alarm:update', alarmUpdateSchema);
