import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { detachCardTemplate, type CardTemplate } from '../../api/cardTemplates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { cacheCardTemplate } from '../../sync/cardTemplateCache';
import { spacing } from '../../theme';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { Avatar, Button, ListRow, SectionLabel, Surface, Text } from '../ui';
import { AttachSheet } from './AttachSheet';
import { RequestSheet } from './RequestSheet';

interface TemplateBotsProps {
  template: CardTemplate;
}

type OpenSheet = { kind: 'attach' } | { kind: 'request' | 'detach'; botId: string; cardKey: string };

/** The bots whose cards follow the template, with the attach, request and detach sheets. */
export function TemplateBots({ template }: TemplateBotsProps) {
  const { t } = useTranslation('cardTemplates');
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const card = template.cards.find(
    ({ botId, key }) => sheet?.kind !== 'attach' && botId === sheet?.botId && key === sheet.cardKey,
  );

  const closeSheet = () => setSheet(null);

  return (
    <View style={styles.section}>
      <SectionLabel>{t('bots.title')}</SectionLabel>
      {template.cards.length === 0 ? (
        <Text variant="small" tone="secondary">
          {t('bots.empty')}
        </Text>
      ) : (
        <Surface isPadded={false}>
          {template.cards.map(({ id, botId, botName, key }, index) => (
            <ListRow
              key={id}
              title={botName}
              subtitle={t('bots.showRequest')}
              leading={<Avatar kind="machine" />}
              hasDivider={index < template.cards.length - 1}
              onPress={() => setSheet({ kind: 'request', botId, cardKey: key })}
            />
          ))}
        </Surface>
      )}
      <Button
        label={t('attach.title')}
        icon="link-outline"
        variant="secondary"
        size="regular"
        onPress={() => setSheet({ kind: 'attach' })}
      />
      {sheet?.kind === 'attach' && (
        <AttachSheet
          template={template}
          onAttached={(botId) => setSheet({ kind: 'request', botId, cardKey: template.key })}
          onRegisterBot={() => {
            closeSheet();
            navigation.navigate('RegisterBot');
          }}
          onClose={closeSheet}
        />
      )}
      {card && sheet?.kind === 'request' && (
        <RequestSheet
          template={template}
          card={card}
          onOpenCard={() => {
            closeSheet();
            navigation.navigate('CardDetail', { cardId: card.id });
          }}
          onDetach={() => setSheet({ ...sheet, kind: 'detach' })}
          onClose={closeSheet}
        />
      )}
      {card && sheet?.kind === 'detach' && (
        <ConfirmRequestSheet
          title={t('detach.title', { botName: card.botName })}
          description={t('detach.description')}
          confirmLabel={t('detach.confirm')}
          confirmVariant="destructive"
          request={() => detachCardTemplate(template.id, card.id).then(cacheCardTemplate)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
