import { getCardTemplatesQuery, type CardTemplate } from '../api/cardTemplates';
import { updateCachedData } from './cacheUpdates';
import { upsertByRevision } from './revisions';

export function cacheCardTemplate(template: CardTemplate): void {
  updateCachedData(getCardTemplatesQuery(template.ecosystemId).queryKey, (templates) =>
    upsertByRevision(templates, template).sort((first, second) => first.name.localeCompare(second.name)),
  );
}

export function removeCachedCardTemplate({ id, ecosystemId }: CardTemplate): void {
  updateCachedData(getCardTemplatesQuery(ecosystemId).queryKey, (templates) =>
    templates.filter((template) => template.id !== id),
  );
}
