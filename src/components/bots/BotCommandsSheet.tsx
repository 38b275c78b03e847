import { useTranslation } from 'react-i18next';

import type { Bot } from '../../api/bots';
import { getCommandParameters } from '../../utils/chat/getCommandParameters';
import { Chip, ListRow, ListSheet } from '../ui';

interface BotCommandsSheetProps {
  commands: Bot['commands'];
  onClose: () => void;
}

export function BotCommandsSheet({ commands, onClose }: BotCommandsSheetProps) {
  const { t } = useTranslation(['bots', 'common']);

  return (
    <ListSheet
      isVisible
      closeLabel={t('common:actions.close')}
      title={t('commands.title')}
      description={t(commands.length > 0 ? 'commands.hint' : 'commands.empty')}
      onClose={onClose}
    >
      {commands.map(({ name, usage, description, minRole }) => (
        <ListRow
          key={name}
          title={`/${name} ${getCommandParameters({ name, usage })}`.trim()}
          subtitle={description}
          subtitleLineCount={0}
          trailing={
            minRole !== 'operator' && <Chip icon="lock-closed-outline" label={t(`common:roles.${minRole}`)} />
          }
        />
      ))}
    </ListSheet>
  );
}
