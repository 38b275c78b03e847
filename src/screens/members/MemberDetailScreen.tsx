import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssuedCode } from '../../api/members';
import { AppScreen } from '../../components/layout/AppScreen';
import { InviteCodeView } from '../../components/members/InviteCodeView';
import { MemberOverview } from '../../components/members/MemberOverview';
import { RemoveMemberSheet } from '../../components/members/RemoveMemberSheet';
import { BottomBar, Button, EmptyState, QueryBoundary } from '../../components/ui';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useMembers } from '../../hooks/session/useMembers';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>) {
  const { t } = useTranslation('members');
  const { userId } = route.params;
  const query = useMembers(useCurrentEcosystem().id);
  const isCurrentUser = useCurrentUser().id === userId;
  const [code, setCode] = useState<IssuedCode | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const member = query.data?.find((candidate) => candidate.userId === userId);

  if (code) return <InviteCodeView code={code} onDone={() => setCode(null)} />;

  const footer = member && (
    <BottomBar>
      <Button
        label={t(isCurrentUser ? 'leave.title' : 'remove.title')}
        variant="destructive"
        onPress={() => setIsRemoving(true)}
      />
    </BottomBar>
  );

  return (
    <AppScreen title={t('detail.title')} footer={footer}>
      <QueryBoundary query={query}>
        {() =>
          member ? (
            <MemberOverview member={member} onCodeIssued={setCode} />
          ) : (
            <EmptyState icon="person-remove-outline" title={t('detail.notFound')} />
          )
        }
      </QueryBoundary>
      {member && isRemoving && (
        <RemoveMemberSheet
          member={member}
          onRemoved={() => navigation.popTo('Members')}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </AppScreen>
  );
}
