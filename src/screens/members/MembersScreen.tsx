import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '../../components/layout/AppScreen';
import { MemberList } from '../../components/members/MemberList';
import { BottomBar, Button, ListSkeleton, QueryBoundary } from '../../components/ui';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useMembers } from '../../hooks/session/useMembers';
import type { ScreenProps } from '../../navigation/routes';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { t } = useTranslation('members');
  const ecosystem = useCurrentEcosystem();
  const query = useMembers(ecosystem.id);
  const openMember = useCallback(
    (userId: string) => navigation.navigate('MemberDetail', { userId }),
    [navigation],
  );

  return (
    <AppScreen
      title={t('list.title')}
      subtitle={ecosystem.name}
      footer={
        <BottomBar>
          <Button
            label={t('invite.title')}
            icon="person-add-outline"
            onPress={() => navigation.navigate('InviteMember')}
          />
        </BottomBar>
      }
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton avatarShape="round" />}>
        {(members) => <MemberList ecosystemId={ecosystem.id} members={members} onOpen={openMember} />}
      </QueryBoundary>
    </AppScreen>
  );
}
