import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkflowTemplate } from '../../api/workflowTemplates';
import { AppScreen } from '../../components/layout/AppScreen';
import {
  BottomBar,
  Button,
  CardSkeleton,
  EmptyState,
  Icon,
  QueryBoundary,
  ScreenScrollView,
  Surface,
  Text,
} from '../../components/ui';
import { TemplateStatus } from '../../components/workflows/TemplateStatus';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useLatestTemplates } from '../../hooks/workflows/useTemplates';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function WorkflowTemplatesScreen({ navigation }: ScreenProps<'WorkflowTemplates'>) {
  const { t } = useTranslation('workflows');
  const query = useLatestTemplates(useCurrentEcosystem().id);

  function renderTemplate({ id, name, steps, status, publishedVersion }: WorkflowTemplate) {
    return (
      <Surface
        key={id}
        onPress={() => navigation.navigate('WorkflowTemplate', { templateId: id })}
        style={styles.card}
      >
        <View style={styles.content}>
          <View>
            <Text variant="heading">{name}</Text>
            <Text variant="small" tone="secondary">
              {t('stepCount', { count: steps.length })}
            </Text>
          </View>
          <TemplateStatus isDraft={status === 'draft'} publishedVersion={publishedVersion} />
        </View>
        <Icon name="chevron-forward" tone="tertiary" />
      </Surface>
    );
  }

  const footer = (
    <BottomBar>
      <Button
        label={t('templates.new')}
        icon="add"
        onPress={() => navigation.navigate('WorkflowTemplate', {})}
      />
    </BottomBar>
  );

  return (
    <AppScreen title={t('templates.title')} footer={footer}>
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {(templates) =>
          templates.length > 0 ? (
            <ScreenScrollView contentContainerStyle={styles.list}>
              {templates.map(renderTemplate)}
            </ScreenScrollView>
          ) : (
            <EmptyState
              icon="list-outline"
              title={t('templates.empty.title')}
              message={t('templates.empty.message')}
            />
          )
        }
      </QueryBoundary>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: spacing.sm },
});
