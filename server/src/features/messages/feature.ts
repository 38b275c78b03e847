import type { Feature } from '../../feature.js';
import { messageNewEvent, messageUpdateEvent } from './events.js';

export const messageFeature: Feature = { socketEvents: [messageNewEvent, messageUpdateEvent] };
