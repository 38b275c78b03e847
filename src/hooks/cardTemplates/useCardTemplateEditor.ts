import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '../../api/apiError';
import type { CardActionDefinition, CardFieldDefinition } from '../../api/cards';
import {
  createCardTemplate,
  updateCardTemplate,
  type CardTemplate,
  type CardTemplateContent,
} from '../../api/cardTemplates';
import { cacheCardTemplate } from '../../sync/cardTemplateCache';
import { createKey } from '../../utils/cardTemplates/createKey';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { useDiscardGuard } from '../useDiscardGuard';
import { useInputSchemas } from '../useInputSchemas';
import { useCardTemplates } from './useCardTemplates';

const EMPTY_CONTENT: CardTemplateContent = { name: '', fields: [], actions: [], staleAfterSeconds: 120 };
/** With these codes the cached templates are outdated. */
const CONFLICT_CODES = ['card_template_changed', 'card_template_key_taken', 'not_found'] as const;

export type CardTemplateEditorState = ReturnType<typeof useCardTemplateEditor>;

/** The draft of a new or existing template. No request is sent before `save`. */
export function useCardTemplateEditor(
  template: CardTemplate | undefined,
  onSaved: (saved: CardTemplate) => void,
) {
  const { t } = useTranslation('cardTemplates');
  const ecosystem = useCurrentEcosystem();
  const templatesQuery = useCardTemplates();
  const { requiredText } = useInputSchemas();
  const [baseRevision, setBaseRevision] = useState(template?.revision ?? 0);
  const { name, fields, actions, staleAfterSeconds } = template ?? EMPTY_CONTENT;

  const form = useForm<CardTemplateContent>({
    defaultValues: { name, fields, actions, staleAfterSeconds },
    resolver: zodResolver(
      z.object({
        name: requiredText,
        fields: z.array(z.custom<CardFieldDefinition>()).min(1, t('validation.fieldRequired')),
        actions: z.array(z.custom<CardActionDefinition>()),
        staleAfterSeconds: z.number(),
      }),
    ),
  });
  const draft = useWatch({ control: form.control, compute: (values: CardTemplateContent) => values });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const mutation = useMutation({
    mutationFn: (content: CardTemplateContent) => {
      const isStored = templatesQuery.data?.some(({ id }) => id === template?.id);
      if (template && isStored) return updateCardTemplate(template.id, baseRevision, content);
      const usedKeys = templatesQuery.data?.map(({ key }) => key) ?? [];
      return createCardTemplate(ecosystem.id, createKey(content.name, usedKeys, 'card'), content);
    },
    onSuccess: (saved) => {
      cacheCardTemplate(saved);
      discardGuard.allowLeaving();
      onSaved(saved);
    },
    // The error has reported the other admin's change or deletion, so the next save overwrites the
    // template or creates a new one.
    onError: async (error) => {
      if (!CONFLICT_CODES.some((code) => hasErrorCode(error, code))) return;
      const { data: templates } = await templatesQuery.refetch();
      setBaseRevision(templates?.find(({ id }) => id === template?.id)?.revision ?? baseRevision);
    },
  });

  const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  return {
    control: form.control,
    errors: form.formState.errors,
    draft,
    setFields: (value: CardFieldDefinition[]) => form.setValue('fields', value, setOptions),
    setActions: (value: CardActionDefinition[]) => form.setValue('actions', value, setOptions),
    setStaleAfterSeconds: (value: number) => form.setValue('staleAfterSeconds', value, setOptions),
    save: form.handleSubmit((content) => mutation.mutate(content)),
    isSaving: mutation.isPending,
    saveError: mutation.error,
    discardSheetProps: discardGuard.sheetProps,
  };
}
