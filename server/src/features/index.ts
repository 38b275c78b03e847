import type { Feature } from '../feature.js';
import { accountFeature } from './accounts/feature.js';
import { alarmFeature } from './alarms/feature.js';
import { auditFeature } from './audit/feature.js';
import { botFeature } from './bots/feature.js';
import { cardTemplateFeature } from './card-templates/feature.js';
import { cardFeature } from './cards/feature.js';
import { commandFeature } from './commands/feature.js';
import { conversationFeature } from './conversations/feature.js';
import { ecosystemFeature } from './ecosystems/feature.js';
import { healthFeature } from './health/feature.js';
import { mediaFeature } from './media/feature.js';
import { messageFeature } from './messages/feature.js';
import { pushFeature } from './push/feature.js';
import { searchFeature } from './search/feature.js';
import { workflowFeature } from './workflows/feature.js';

/** Express matches routes in order, so the busiest features come first. */
export const features: Feature[] = [
  messageFeature,
  cardFeature,
  alarmFeature,
  commandFeature,
  botFeature,
  accountFeature,
  ecosystemFeature,
  auditFeature,
  conversationFeature,
  searchFeature,
  cardTemplateFeature,
  mediaFeature,
  pushFeature,
  workflowFeature,
  healthFeature,
];
