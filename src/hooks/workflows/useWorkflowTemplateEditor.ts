import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { queryClient } from '../../api/queryClient';
import {
  createWorkflowTemplate,
  deleteWorkflowTemplate,
  getWorkflowTemplatesKey,
  publishWorkflowTemplate,
  getWorkflowTemplatesQuery,
  updateWorkflowTemplate,
  type Step,
  type WorkflowTemplateContent,
  type WorkflowTemplate,
} from '../../api/workflowTemplates';
import { showToast } from '../../components/ui';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { updateCachedData } from '../../sync/cacheUpdates';
import { removeByRevision, upsertByRevision } from '../../sync/revisions';
import { findMissingProperty } from '../../utils/workflows/steps';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

type SaveKind = 'draft' | 'publication';

interface Edit extends WorkflowTemplateContent {
  /** The revision on which the edit is based. */
  revision: number | undefined;
}

/** `template` is the stored one, and undefined until a new template is first saved. */
export function useWorkflowTemplateEditor(
  template: WorkflowTemplate | undefined,
  onCreated: (templateId: string) => void,
) {
  const { t } = useTranslation('workflows');
  const ecosystemId = useCurrentEcosystem().id;
  const [edit, setEdit] = useState<Edit | null>(null);
  const [attemptedKind, setAttemptedKind] = useState<SaveKind | null>(null);
  const stored: Edit = {
    name: template?.name ?? '',
    steps: template?.steps ?? [],
    revision: template?.revision,
  };
  const { name, steps, revision } = edit ?? stored;

  function updateLists(update: (templates: WorkflowTemplate[]) => WorkflowTemplate[]) {
    updateCachedData(getWorkflowTemplatesQuery(ecosystemId, 'latest').queryKey, update);
    void queryClient.invalidateQueries({ queryKey: getWorkflowTemplatesKey(ecosystemId) });
  }

  async function saveContent(kind: SaveKind): Promise<WorkflowTemplate> {
    const content = { name, steps };
    if (template) {
      const base = { ...template, revision: revision ?? template.revision };
      return kind === 'draft'
        ? updateWorkflowTemplate(base, content)
        : publishWorkflowTemplate(base, content);
    }
    const created = await createWorkflowTemplate(ecosystemId, content);
    updateLists((templates) => upsertByRevision(templates, created));
    onCreated(created.id);
    return kind === 'draft' ? created : publishWorkflowTemplate(created, content);
  }

  const saveMutation = useMutation({
    mutationFn: async (kind: SaveKind) => ({ saved: await saveContent(kind), sentEdit: edit }),
    onSuccess({ saved, sentEdit }, kind) {
      updateLists((templates) => upsertByRevision(templates, saved));
      // What was typed during the request stays unsaved.
      setEdit((current) =>
        !current || current === sentEdit ? null : { ...current, revision: saved.revision },
      );
      setAttemptedKind(null);
      showToast(kind === 'draft' ? t('editor.saved') : t('editor.published', { version: saved.version }), {
        tone: 'ok',
      });
    },
    async onError(error) {
      if (!hasErrorCode(error, 'workflow_template_changed') && !hasErrorCode(error, 'not_found')) return;
      // The error has reported the other admin's change or deletion, so the next save overwrites the
      // template or creates a new one.
      await queryClient.invalidateQueries({ queryKey: getWorkflowTemplatesKey(ecosystemId) });
      setEdit((current) => current && { ...current, revision: undefined });
    },
  });

  async function deleteTemplate(deleted: WorkflowTemplate): Promise<void> {
    await deleteWorkflowTemplate(deleted);
    // Keeps the content rendered during the screen's exit transition.
    setEdit(edit ?? stored);
    updateLists((templates) => removeByRevision(templates, deleted));
  }

  function findPublicationError(): string | undefined {
    if (steps.length === 0) return t('editor.stepsRequired');
    return steps.flatMap((step, index) => {
      const property = findMissingProperty(step);
      return property
        ? t('editor.incomplete', { number: index + 1, problem: t(`editor.missing.${property}`) })
        : [];
    })[0];
  }

  function getSaveErrorMessage(error: Error | null): string | undefined {
    if (!error) return undefined;
    return hasErrorCode(error, 'not_found') ? t('editor.deletedWhileEditing') : getErrorMessage(error);
  }

  function saveTemplate(kind: SaveKind) {
    setAttemptedKind(kind);
    if (name.trim() !== '' && (kind === 'draft' || !findPublicationError())) saveMutation.mutate(kind);
  }

  const publicationError = attemptedKind === 'publication' ? findPublicationError() : undefined;
  return {
    name,
    steps,
    isDirty:
      edit !== null && (name !== stored.name || JSON.stringify(steps) !== JSON.stringify(stored.steps)),
    nameError: attemptedKind && name.trim() === '' ? t('editor.nameRequired') : undefined,
    saveError: publicationError ?? getSaveErrorMessage(saveMutation.error),
    pendingKind: saveMutation.isPending ? saveMutation.variables : null,
    setName: (text: string) => setEdit((current) => ({ ...(current ?? stored), name: text })),
    updateSteps: (update: (current: Step[]) => Step[]) =>
      setEdit((current) => ({ ...(current ?? stored), steps: update((current ?? stored).steps) })),
    saveTemplate,
    deleteTemplate,
  };
}

export type WorkflowTemplateEditorState = ReturnType<typeof useWorkflowTemplateEditor>;
