import { useTranslation } from 'react-i18next';

import type { CardActionDefinition, CardFieldDefinition } from '../../api/cards';
import type { CardTemplateEditorState } from './useCardTemplateEditor';

export type EditorSection = 'fields' | 'actions';

/** The field or action in the editor's sheet; without one, a new one is being added. */
export type EditorTarget =
  { section: 'fields'; field?: CardFieldDefinition } | { section: 'actions'; action?: CardActionDefinition };

export interface EditorRow {
  key: string;
  title: string;
  subtitle: string;
  target: EditorTarget;
}

/** The fields or actions of a draft as rows of one list, and the function that stores their new order. */
export function useEditorRows(
  { draft, setFields, setActions }: CardTemplateEditorState,
  section: EditorSection,
) {
  const { t } = useTranslation(['cardTemplates', 'common']);

  function toFieldRow(field: CardFieldDefinition): EditorRow {
    const ruleCount = field.alarmRules.length;
    const parts = [
      t(`field.displayTypes.${field.displayType}`),
      field.unit,
      ruleCount > 0 && t('counts.limits', { count: ruleCount }),
    ];
    const subtitle = parts.filter(Boolean).join(' · ');
    return { key: `field-${field.key}`, title: field.label, subtitle, target: { section: 'fields', field } };
  }

  function toActionRow(action: CardActionDefinition): EditorRow {
    const parts = [
      t(`common:roles.${action.minRole}`),
      action.input
        ? t(`action.inputTypes.${action.input.type}`)
        : action.requiresConfirmation && t('action.asksFirst'),
    ];
    const subtitle = parts.filter(Boolean).join(' · ');
    return {
      key: `action-${action.id}`,
      title: action.label,
      subtitle,
      target: { section: 'actions', action },
    };
  }

  function setRows(rows: EditorRow[]) {
    const targets = rows.map(({ target }) => target);
    if (section === 'fields')
      setFields(targets.flatMap((target) => ('field' in target && target.field) || []));
    else setActions(targets.flatMap((target) => ('action' in target && target.action) || []));
  }

  return {
    rows: section === 'fields' ? draft.fields.map(toFieldRow) : draft.actions.map(toActionRow),
    setRows,
  };
}
