import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip, statusIcons, Text } from '../ui';

interface TemplateStatusProps {
  isDraft: boolean;
  publishedVersion: number | null;
}

export function TemplateStatus({ isDraft, publishedVersion: version }: TemplateStatusProps) {
  const { t } = useTranslation('workflows');
  return (
    <View style={styles.row}>
      {isDraft ? (
        <Chip label={version ? t('templates.draftOf', { version: version + 1 }) : t('templates.draft')} />
      ) : (
        <Chip label={t('templates.published')} tone="ok" icon={statusIcons.ok} />
      )}
      <Text variant="small" tone="tertiary">
        {version ? t('templates.inUse', { version }) : t('templates.unpublished')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
