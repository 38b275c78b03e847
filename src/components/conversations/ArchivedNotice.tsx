import { useTranslation } from 'react-i18next';

import { BottomBar, Text } from '../ui';
import { RestoreTopicButton } from './RestoreTopicButton';

export function ArchivedNotice({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation('conversations');
  return (
    <BottomBar>
      <Text variant="small" tone="secondary" align="center">
        {t('archive.notice')}
      </Text>
      <RestoreTopicButton conversationId={conversationId} />
    </BottomBar>
  );
}
