import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { CardTemplate } from '../../api/cardTemplates';
import { AppScreen } from '../../components/layout/AppScreen';
import {
  Avatar,
  BottomBar,
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  QueryBoundary,
} from '../../components/ui';
import { useCardTemplates } from '../../hooks/cardTemplates/useCardTemplates';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import type { ScreenProps } from '../../navigation/routes';

export function CardTemplatesScreen({ navigation }: ScreenProps<'CardTemplates'>) {
  const { t } = useTranslation('cardTemplates');
  const ecosystem = useCurrentEcosystem();
  const query = useCardTemplates();

  function describeTemplate({ fields, cards }: CardTemplate): string {
    const ruleCount = fields.flatMap(({ alarmRules }) => alarmRules).length;
    const parts = [
      t('counts.fields', { count: fields.length }),
      ruleCount > 0 && t('counts.limits', { count: ruleCount }),
      [...new Set(cards.map(({ botName }) => botName))].join(', ') || t('list.notAttached'),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  return (
    <AppScreen
      title={t('list.title')}
      subtitle={ecosystem.name}
      footer={
        <BottomBar>
          <Button
            label={t('list.new')}
            icon="add"
            onPress={() => navigation.navigate('CardTemplateEditor', {})}
          />
        </BottomBar>
      }
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton avatarShape="square" />}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon="speedometer-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          ) : (
            <FlatList
              data={templates}
              renderItem={({ item }) => (
                <ListRow
                  title={item.name}
                  subtitle={describeTemplate(item)}
                  subtitleLineCount={2}
                  leading={<Avatar kind="machine" icon="speedometer-outline" />}
                  hasDivider
                  onPress={() => navigation.navigate('CardTemplate', { templateId: item.id })}
                />
              )}
            />
          )
        }
      </QueryBoundary>
    </AppScreen>
  );
}
