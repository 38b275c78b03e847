import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DISPLAY_NAME_LENGTH } from '../../api/accounts';
import { useCurrentUser } from '../../hooks/session/useSession';
import { saveProfile } from '../../hooks/settings/profileActions';
import { EditTextSheet } from '../layout/EditTextSheet';
import { ListRow } from '../ui';

export function DisplayNameRow() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow icon="person-outline" title={t('name.title')} hasDivider onPress={() => setIsEditing(true)} />
      {isEditing && (
        <EditTextSheet
          title={t('name.title')}
          description={t('name.hint')}
          label={t('name.label')}
          initialText={user.displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          validate={(name) => name !== '' || t('name.required')}
          save={(displayName) => saveProfile({ displayName })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
