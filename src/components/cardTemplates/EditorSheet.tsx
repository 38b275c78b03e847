import type { EditorTarget } from '../../hooks/cardTemplates/useEditorRows';
import type { CardTemplateEditorState } from '../../hooks/cardTemplates/useCardTemplateEditor';
import { upsertItem } from '../../utils/upsertItem';
import { ActionDefinitionSheet } from './ActionDefinitionSheet';
import { FieldSheet } from './FieldSheet';

interface EditorSheetProps {
  editor: CardTemplateEditorState;
  target: EditorTarget;
  onClose: () => void;
}

/** Edits one field or action, and writes it into the draft. */
export function EditorSheet({ editor, target, onClose }: EditorSheetProps) {
  const { fields, actions } = editor.draft;

  if (target.section === 'fields') {
    const field = fields.find(({ key }) => key === target.field?.key);
    return (
      <FieldSheet
        field={field}
        usedKeys={fields.filter((other) => other !== field).map(({ key }) => key)}
        onSave={(saved) => {
          editor.setFields(upsertItem(fields, saved, (other) => other === field));
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  const action = actions.find(({ id }) => id === target.action?.id);
  return (
    <ActionDefinitionSheet
      action={action}
      usedIds={actions.filter((other) => other !== action).map(({ id }) => id)}
      onSave={(saved) => {
        editor.setActions(upsertItem(actions, saved, (other) => other === action));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
