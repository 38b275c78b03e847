import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardTemplateContent } from '../../api/cardTemplates';
import { spacing } from '../../theme';
import { selectCompactFields } from '../../utils/cards/fields';
import { createSampleField, createSampleHistory } from '../../utils/cardTemplates/samples';
import { CardTitleRow } from '../cards/CardTitleRow';
import { FieldGrid } from '../cards/FieldGrid';
import { Button, ButtonRow, SectionLabel, Surface, Text } from '../ui';

interface TemplatePreviewProps {
  content: CardTemplateContent;
}

/** The card as it shows in a chat, with example values. */
export function TemplatePreview({ content: { name, fields, actions } }: TemplatePreviewProps) {
  const { t } = useTranslation(['cardTemplates', 'cards']);
  const shownFields = selectCompactFields(fields.map(createSampleField));
  const hiddenFieldCount = fields.length - shownFields.length;

  return (
    <View testID="template-preview" style={styles.preview}>
      <SectionLabel>{t('preview.title')}</SectionLabel>
      <Surface>
        <CardTitleRow title={name.trim() || t('preview.untitled')} liveness="static" />
        <FieldGrid fields={shownFields} sparklines={shownFields.map(({ key }) => createSampleHistory(key))} />
        {(fields.length === 0 || hiddenFieldCount > 0) && (
          <Text variant="small" tone="secondary">
            {fields.length === 0 ? t('preview.empty') : t('cards:moreFields', { count: hiddenFieldCount })}
          </Text>
        )}
        {actions.length > 0 && (
          <ButtonRow>
            {actions.map(({ id, label }) => (
              <Button
                key={id}
                label={label}
                variant="secondary"
                size="regular"
                isDisabled
                onPress={() => undefined}
              />
            ))}
          </ButtonRow>
        )}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.sm } });
