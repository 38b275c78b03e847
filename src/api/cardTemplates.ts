import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';

export type CardTemplate = Schemas['CardTemplate'];
export type TemplateCard = CardTemplate['cards'][number];
export type CardTemplateContent = Pick<CardTemplate, 'name' | 'fields' | 'actions' | 'staleAfterSeconds'>;

/** The server's limits. */
export const cardLimits = {
  fieldCount: 30,
  actionCount: 6,
  choiceCount: 12,
  nameLength: 80,
  unitLength: 20,
  ruleTitleLength: 120,
  textLength: 200,
  decimalPlaces: 6,
  delaySeconds: 24 * 60 * 60,
} as const;

export function getCardTemplatesQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: ['cardTemplates', ecosystemId],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/card-templates', { path: { id: ecosystemId }, signal })).items,
    // No event reports another admin's changes.
    staleTime: 0,
  });
}

export function createCardTemplate(ecosystemId: string, key: string, content: CardTemplateContent) {
  return api.post('/ecosystems/{id}/card-templates', {
    path: { id: ecosystemId },
    body: { ...content, key },
  });
}

export function updateCardTemplate(templateId: string, revision: number, content: CardTemplateContent) {
  return api.put('/card-templates/{id}', { path: { id: templateId }, body: { ...content, revision } });
}

export function deleteCardTemplate(templateId: string) {
  return api.delete('/card-templates/{id}', { path: { id: templateId } });
}

export function attachCardTemplate(templateId: string, botId: string) {
  return api.post('/card-templates/{id}/cards', { path: { id: templateId }, body: { botId } });
}

export function detachCardTemplate(templateId: string, cardId: string) {
  return api.delete('/card-templates/{id}/cards/{cardId}', { path: { id: templateId, cardId } });
}
