import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardTemplate } from '../../api/cardTemplates';
import { useBots } from '../../hooks/bots/useBots';
import { useAttachTemplate } from '../../hooks/cardTemplates/useCardTemplates';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Avatar, Banner, ConfirmSheet, ListSkeleton, OptionRow, QueryBoundary, Surface } from '../ui';

interface AttachSheetProps {
  template: CardTemplate;
  onAttached: (botId: string) => void;
  onRegisterBot: () => void;
  onClose: () => void;
}

export function AttachSheet({ template, onAttached, onRegisterBot, onClose }: AttachSheetProps) {
  const { t } = useTranslation('cardTemplates');
  const botsQuery = useBots(template.ecosystemId);
  const attachment = useAttachTemplate(template.id);
  const [botId, setBotId] = useState<string | null>(null);

  return (
    <ConfirmSheet
      isVisible
      title={t('attach.title')}
      description={t('attach.description')}
      confirmLabel={t('attach.confirm')}
      isConfirmDisabled={botId === null}
      isBusy={attachment.isPending}
      error={attachment.error ? getErrorMessage(attachment.error) : undefined}
      onConfirm={() => botId && attachment.mutate(botId, { onSuccess: () => onAttached(botId) })}
      onClose={onClose}
    >
      <QueryBoundary query={botsQuery} skeleton={<ListSkeleton rowCount={2} avatarShape="square" />}>
        {(bots) => {
          const availableBots = bots.filter(
            ({ id, status }) => status === 'active' && !template.cards.some((card) => card.botId === id),
          );
          if (availableBots.length === 0) {
            return (
              <Banner
                message={t('attach.noBots')}
                action={{ label: t('attach.registerBot'), onPress: onRegisterBot }}
              />
            );
          }
          return (
            <Surface isPadded={false} role="radiogroup">
              {availableBots.map(({ id, name, description }, index) => (
                <OptionRow
                  key={id}
                  title={name}
                  subtitle={description}
                  leading={<Avatar kind="machine" />}
                  hasDivider={index < availableBots.length - 1}
                  isSelected={id === botId}
                  onPress={() => setBotId(id)}
                />
              ))}
            </Surface>
          );
        }}
      </QueryBoundary>
    </ConfirmSheet>
  );
}
