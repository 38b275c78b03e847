import { useTranslation } from 'react-i18next';

import { useInviteAction } from '../../hooks/members/useInviteAction';
import { EmptyState, type HeaderAction } from '../ui';

export function NoChats({ createAction }: { createAction: HeaderAction }) {
  const { t } = useTranslation('conversations');
  const inviteAction = useInviteAction();

  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chats.empty.title')}
      message={t(inviteAction ? 'chats.setupHint' : 'chats.empty.message')}
      action={inviteAction ?? createAction}
    />
  );
}
