import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PeoplePicker } from '../../components/conversations/PeoplePicker';
import { AppScreen } from '../../components/layout/AppScreen';
import { Avatar, ListRow, ListSectionLabel } from '../../components/ui';
import { useOpenDirectChat } from '../../hooks/conversations/useOpenDirectChat';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation('conversations');
  const userId = useCurrentUser().id;
  const excludedIds = useMemo(() => [userId], [userId]);
  const directChat = useMutation({ mutationFn: useOpenDirectChat('replace') });

  return (
    <AppScreen title={t('chats.create')} dismissIcon="close">
      <PeoplePicker
        excludedIds={excludedIds}
        onSelect={(person) => !directChat.isPending && directChat.mutate(person.userId)}
        header={
          <>
            <ListRow
              title={t('chats.createGroup')}
              titleWeight="medium"
              leading={<Avatar icon="people-outline" />}
              onPress={() => navigation.navigate('NewGroup')}
            />
            <ListSectionLabel>{t('info.people')}</ListSectionLabel>
          </>
        }
      />
    </AppScreen>
  );
}
