import { getBotsQuery, type Bot } from '../api/bots';
import type { AreaSync } from './areaSync';
import { updateCachedData } from './cacheUpdates';
import { upsertByRevision } from './revisions';

export function cacheBot(bot: Bot): void {
  updateCachedData(getBotsQuery(bot.ecosystemId).queryKey, (bots) => upsertByRevision(bots, bot));
}

export const botsSync: AreaSync = { events: { 'bot:status': cacheBot } };
