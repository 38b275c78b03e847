import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/ecosystems';
import { saveMember } from '../../hooks/members/memberActions';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormSheet } from '../layout/FormSheet';
import { ListRow } from '../ui';
import { ProfileField } from './ProfileField';

interface ProfileRowProps {
  member: Member;
}

function ProfileSheet({ member, onClose }: ProfileRowProps & { onClose: () => void }) {
  const { t } = useTranslation('members');
  const form = useSaveForm<{ profile: string }>({
    defaultValues: { profile: member.profile ?? '' },
    save: ({ profile }) => saveMember(member, { profile: profile.trim() || null }).then(onClose),
  });

  return (
    <FormSheet form={form} title={t('profile.title')} onClose={onClose}>
      <Controller
        control={form.control}
        name="profile"
        render={({ field }) => (
          <ProfileField ecosystemId={member.ecosystemId} value={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}

export function ProfileRow({ member }: ProfileRowProps) {
  const { t } = useTranslation('members');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="construct-outline"
        title={t('profile.title')}
        value={member.profile ?? t('profile.none')}
        hasDivider
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ProfileSheet member={member} onClose={() => setIsEditing(false)} />}
    </>
  );
}
