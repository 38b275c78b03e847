import { useMutation, useQuery } from '@tanstack/react-query';

import { attachCardTemplate, getCardTemplatesQuery } from '../../api/cardTemplates';
import { cacheCardTemplate } from '../../sync/cardTemplateCache';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

export function useCardTemplates() {
  return useQuery(getCardTemplatesQuery(useCurrentEcosystem().id));
}

export function useAttachTemplate(templateId: string) {
  return useMutation({
    mutationFn: (botId: string) => attachCardTemplate(templateId, botId),
    onSuccess: cacheCardTemplate,
  });
}
