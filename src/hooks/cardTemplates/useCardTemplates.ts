import { useMutation, useQuery } from '@tanstack/react-query';

import {
  attachCardTemplate,
  getCardTemplatesQuery,
  deleteCardTemplate,
  detachCardTemplate,
  type CardTemplate,
} from '../../api/cardTemplates';
import { updateCachedData } from '../../sync/cacheUpdates';
import { upsertByRevision } from '../../sync/revisions';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

export function cacheCardTemplate(template: CardTemplate): void {
  updateCachedData(getCardTemplatesQuery(template.ecosystemId).queryKey, (templates) =>
    upsertByRevision(templates, template).sort((first, second) => first.name.localeCompare(second.name)),
  );
}

export function useCardTemplates() {
  return useQuery(getCardTemplatesQuery(useCurrentEcosystem().id));
}

export function useAttachTemplate(templateId: string) {
  return useMutation({
    mutationFn: (botId: string) => attachCardTemplate(templateId, botId),
    onSuccess: cacheCardTemplate,
  });
}

export function useDetachTemplate(templateId: string) {
  return useMutation({
    mutationFn: (cardId: string) => detachCardTemplate(templateId, cardId),
    onSuccess: cacheCardTemplate,
  });
}

export function useDeleteTemplate({ id: templateId, ecosystemId }: CardTemplate, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => deleteCardTemplate(templateId),
    onSuccess: () => {
      onDeleted();
      updateCachedData(getCardTemplatesQuery(ecosystemId).queryKey, (templates) =>
        templates.filter(({ id }) => id !== templateId),
      );
    },
  });
}
