import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member, Role } from '../../api/ecosystems';
import { saveMember } from '../../hooks/members/memberActions';
import { useRoleOptions } from '../../hooks/members/useRoleOptions';
import { useMembers } from '../../hooks/session/useMembers';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../theme';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { Banner, ListRow, OptionSheet } from '../ui';

interface RoleRowProps {
  member: Member;
}

export function RoleRow({ member }: RoleRowProps) {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useAppNavigation();
  const options = useRoleOptions();
  const isCurrentUser = useCurrentUser().id === member.userId;
  const { data: members = [] } = useMembers(member.ecosystemId);
  const [isChoosing, setIsChoosing] = useState(false);
  const [unconfirmedOwnRole, setUnconfirmedOwnRole] = useState<Role | null>(null);
  const change = useMutation({ mutationFn: saveRole });

  async function saveRole(role: Role) {
    await saveMember(member, { role });
    if (isCurrentUser) navigation.navigate('Inbox', undefined, { pop: true });
  }

  function chooseRole(role: Role) {
    change.reset();
    if (role === member.role) return;
    // The last admin is not asked to confirm a change that the server refuses.
    const adminCount = members.filter((other) => other.role === 'admin' && !other.isInvitePending).length;
    if (isCurrentUser && adminCount > 1) setUnconfirmedOwnRole(role);
    else change.mutate(role);
  }

  return (
    <>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('role.title')}
        value={t(`common:roles.${member.role}`)}
        hasDivider={!change.isError}
        isDisabled={change.isPending}
        onPress={() => setIsChoosing(true)}
      />
      {change.isError && (
        <Banner tone="critical" message={getErrorMessage(change.error)} style={styles.error} />
      )}
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('role.title')}
        options={options}
        value={member.role}
        onChange={chooseRole}
      />
      {unconfirmedOwnRole && (
        <ConfirmRequestSheet
          title={t('role.stepDown.title')}
          description={t('role.stepDown.message')}
          confirmLabel={t('role.stepDown.confirm')}
          confirmVariant="destructive"
          request={() => saveRole(unconfirmedOwnRole)}
          onClose={() => setUnconfirmedOwnRole(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.md },
});
