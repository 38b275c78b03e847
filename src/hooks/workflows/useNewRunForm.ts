import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Alarm } from '../../api/alarms';
import { hasErrorCode } from '../../api/apiError';
import type { Message } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { createRun, type Run } from '../../api/runs';
import { getWorkflowTemplatesKey, type WorkflowTemplate } from '../../api/workflowTemplates';
import { cacheRun } from '../../sync/workflows/runCache';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

export interface NewRunSource {
  /** The templates that the run may use. */
  templates: WorkflowTemplate[];
  assigneeId: string;
  alarm?: Alarm;
  message?: Message;
}

export function useNewRunForm(
  { templates, assigneeId, alarm, message }: NewRunSource,
  onCreated: (run: Run) => void,
) {
  const { t } = useTranslation('workflows');
  const ecosystemId = useCurrentEcosystem().id;
  const lastAttemptRef = useRef<{ content: string; clientId: string } | null>(null);
  const quickTaskId = templates.find(({ isQuickTask }) => isQuickTask)?.id;
  const linkedTemplateId = templates.find(({ id }) => id === alarm?.workflowTemplateId)?.id;
  const onlyTemplateId = templates.length === 1 ? templates[0]?.id : undefined;

  const schema = z
    .object({
      templateId: z
        .string()
        .refine((id) => templates.some((template) => template.id === id), t('newRun.templateRequired')),
      note: z.string().trim(),
      asset: z.string().trim(),
      conversationId: z.string().nullable(),
    })
    .refine(({ templateId, note }) => templateId !== quickTaskId || note !== '' || Boolean(message?.body), {
      path: ['note'],
      error: t('newRun.taskRequired'),
    });

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      templateId: (message ? quickTaskId : linkedTemplateId) ?? onlyTemplateId ?? '',
      note: '',
      asset: alarm?.asset ?? '',
      conversationId: message?.conversationId ?? null,
    },
  });

  /** A repeat of the same request keeps its ID, so that a lost response does not create a second run. */
  function getClientId(request: object): string {
    const content = JSON.stringify(request);
    if (lastAttemptRef.current?.content !== content)
      lastAttemptRef.current = { content, clientId: randomUUID() };
    return lastAttemptRef.current.clientId;
  }

  const creation = useMutation({
    mutationFn(values: z.output<typeof schema>) {
      const request = { ...values, assigneeId, alarmId: alarm?.id, sourceMessageId: message?.id };
      return createRun(ecosystemId, { ...request, clientId: getClientId(request) });
    },
    onSuccess: cacheRun,
    onError(error) {
      if (!hasErrorCode(error, 'workflow_template_unpublished')) return;
      void queryClient.invalidateQueries({ queryKey: getWorkflowTemplatesKey(ecosystemId) });
    },
  });

  return {
    form,
    creation,
    quickTaskId,
    linkedTemplateId,
    submitForm: form.handleSubmit((values) => creation.mutate(values, { onSuccess: onCreated })),
  };
}

export type NewRunFormState = ReturnType<typeof useNewRunForm>;
