import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cardLimits } from '../../api/cardTemplates';
import {
  useEditorRows,
  type EditorRow,
  type EditorSection,
  type EditorTarget,
} from '../../hooks/cardTemplates/useEditorRows';
import type { CardTemplateEditorState } from '../../hooks/cardTemplates/useCardTemplateEditor';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import {
  Avatar,
  Button,
  ControlledTextField,
  ListRow,
  ReorderableList,
  SegmentedControl,
  SelectField,
  showToast,
  Text,
  type IconName,
} from '../ui';
import { displayTypeIcons } from './displayTypeIcons';
import { EditorSheet } from './EditorSheet';
import { TemplatePreview } from './TemplatePreview';

interface CardTemplateEditorProps {
  editor: CardTemplateEditorState;
}

const SECTIONS = ['fields', 'actions'] as const;
const STALE_AFTER_SECONDS = [30, 120, 600, 3_600, 8 * 3_600, 24 * 3_600];
const maxRowCounts = { fields: cardLimits.fieldCount, actions: cardLimits.actionCount };

function getRowIcon({ target }: EditorRow): IconName {
  return target.section === 'fields' && target.field
    ? displayTypeIcons[target.field.displayType]
    : 'flash-outline';
}

export function CardTemplateEditor({ editor }: CardTemplateEditorProps) {
  const { t } = useTranslation(['cardTemplates', 'common']);
  const { formatDuration } = useFormatter();
  const { draft, control } = editor;
  const [section, setSection] = useState<EditorSection>('fields');
  const [target, setTarget] = useState<EditorTarget | null>(null);
  const { rows, setRows } = useEditorRows(editor, section);
  const staleOptions = [...new Set([...STALE_AFTER_SECONDS, draft.staleAfterSeconds])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value * millisecondsInSecond) }));

  function deleteRow(row: EditorRow) {
    setRows(rows.filter(({ key }) => key !== row.key));
    showToast(t('editor.removed', { name: row.title }), {
      action: { label: t('editor.undo'), onPress: () => setRows(rows) },
    });
  }

  const header = (
    <View style={styles.header}>
      <ControlledTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.nameExample')}
        maxLength={cardLimits.nameLength}
      />
      <TemplatePreview content={draft} />
      <SegmentedControl
        options={SECTIONS.map((value) => ({
          value,
          label: `${t(`editor.sections.${value}`)} · ${draft[value].length}`,
        }))}
        value={section}
        onChange={setSection}
      />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {rows.length < maxRowCounts[section] ? (
        <Button
          label={t(section === 'fields' ? 'field.new' : 'action.new')}
          icon="add"
          variant="secondary"
          size="regular"
          onPress={() => setTarget({ section })}
        />
      ) : (
        <Text variant="small" tone="secondary" align="center">
          {t(`editor.full.${section}`, { max: maxRowCounts[section] })}
        </Text>
      )}
      {section === 'fields' ? (
        <SelectField
          label={t('editor.staleAfter')}
          hint={t('editor.staleAfterHint')}
          options={staleOptions}
          value={draft.staleAfterSeconds}
          onChange={editor.setStaleAfterSeconds}
        />
      ) : (
        <Text variant="small" tone="secondary">
          {t('editor.actionsHint')}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <ReorderableList
        items={rows}
        getKey={({ key }) => key}
        getLabel={({ title }) => title}
        onReorder={setRows}
        getMenuItems={(row) => [
          {
            label: t('common:actions.remove'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => deleteRow(row),
          },
        ]}
        renderItem={(row) => (
          <ListRow
            title={row.title}
            subtitle={row.subtitle}
            leading={<Avatar kind="machine" icon={getRowIcon(row)} />}
            hasChevron={false}
            onPress={() => setTarget(row.target)}
          />
        )}
        header={header}
        footer={footer}
      />
      {target && <EditorSheet editor={editor} target={target} onClose={() => setTarget(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.lg },
});
