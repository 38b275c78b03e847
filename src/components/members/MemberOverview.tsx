import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/ecosystems';
import type { IssuedCode } from '../../api/members';
import { issueNewCode } from '../../hooks/members/memberActions';
import { useMemberStates } from '../../hooks/members/useMemberStates';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../utils/formatter';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { Banner, ListRow, ScreenScrollView, Surface } from '../ui';
import { memberStateAppearances } from './memberStateAppearances';
import { PersonHeading } from './PersonHeading';
import { ProfileRow } from './ProfileRow';
import { RoleRow } from './RoleRow';

interface MemberOverviewProps {
  member: Member;
  onCodeIssued: (code: IssuedCode) => void;
}

export function MemberOverview({ member, onCodeIssued }: MemberOverviewProps) {
  const { t } = useTranslation('members');
  const { formatDate, formatDateTime } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const user = useCurrentUser();
  const { getState, statusesByUserId } = useMemberStates(member.ecosystemId);
  const [isConfirming, setIsConfirming] = useState(false);
  const state = getState(member);
  const codeExpiresAt = statusesByUserId.get(member.userId)?.inviteExpiresAt;
  const codeAction = member.isInvitePending ? 'reissue' : 'reset';
  const canIssueCode = member.isInvitePending || (user.isServerAdmin && user.id !== member.userId);
  const expiryText =
    codeExpiresAt && state !== 'codeExpired'
      ? t('detail.codeValidUntil', { time: formatDateTime(codeExpiresAt, nowMs) })
      : undefined;

  return (
    <ScreenScrollView>
      <PersonHeading displayName={member.displayName} userId={member.userId} />
      {state !== 'unknown' && (
        <Banner
          {...memberStateAppearances[state]}
          message={[t(`states.${state}.message`), expiryText].filter(Boolean).join(' ')}
        />
      )}
      <Surface isPadded={false}>
        <RoleRow member={member} />
        <ProfileRow member={member} />
        <ListRow icon="calendar-outline" title={t('detail.addedOn')} value={formatDate(member.joinedAt)} />
      </Surface>
      {canIssueCode && (
        <Surface isPadded={false}>
          <ListRow
            icon="key-outline"
            title={t(`${codeAction}.title`)}
            onPress={() => setIsConfirming(true)}
          />
        </Surface>
      )}
      {canIssueCode && isConfirming && (
        <ConfirmRequestSheet
          title={t(`${codeAction}.question`)}
          description={t(`${codeAction}.message`, { name: member.displayName })}
          confirmLabel={t(`${codeAction}.confirm`)}
          confirmVariant={member.isInvitePending ? 'accent' : 'destructive'}
          request={() => issueNewCode(member).then(onCodeIssued)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenScrollView>
  );
}
