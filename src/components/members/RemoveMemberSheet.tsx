import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/ecosystems';
import { deleteMembership } from '../../hooks/members/memberActions';
import { useCurrentUser } from '../../hooks/session/useSession';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { showToast } from '../ui';

interface RemoveMemberSheetProps {
  member: Member;
  /** Not called for the current user, whom the removal takes to the ecosystem picker. */
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveMemberSheet({ member, onRemoved, onClose }: RemoveMemberSheetProps) {
  const { t } = useTranslation(['members', 'common']);
  const isCurrentUser = useCurrentUser().id === member.userId;
  const name = member.displayName;
  const othersMessage = member.isInvitePending ? t('remove.pendingMessage') : t('remove.message');

  async function removeMember() {
    await deleteMembership(member);
    if (isCurrentUser) return;
    showToast(t('remove.done', { name }), { tone: 'ok' });
    onRemoved();
  }

  return (
    <ConfirmRequestSheet
      title={isCurrentUser ? t('leave.question') : t('remove.question', { name })}
      description={isCurrentUser ? t('leave.message') : othersMessage}
      confirmLabel={isCurrentUser ? t('leave.confirm') : t('common:actions.remove')}
      confirmVariant="destructive"
      request={removeMember}
      onClose={onClose}
    />
  );
}
