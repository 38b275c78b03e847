import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ECOSYSTEM_NAME_LENGTH } from '../../api/ecosystems';
import { saveEcosystemSettings } from '../../hooks/members/useEcosystemSettings';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { EditTextSheet } from '../layout/EditTextSheet';
import { ListRow } from '../ui';

export function EcosystemNameRow() {
  const { t } = useTranslation(['members', 'entry']);
  const ecosystem = useCurrentEcosystem();
  const [isEditing, setIsEditing] = useState(false);

  function validateName(name: string) {
    const { minimum, maximum } = ECOSYSTEM_NAME_LENGTH;
    const { length } = Array.from(name);
    return (
      (length >= minimum && length <= maximum) ||
      t('entry:validation.ecosystemNameLength', { minimum, maximum })
    );
  }

  return (
    <>
      <ListRow
        icon="business-outline"
        title={t('entry:ecosystems.name')}
        subtitle={ecosystem.name}
        hasDivider
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <EditTextSheet
          title={t('ecosystem.rename')}
          label={t('entry:ecosystems.name')}
          initialText={ecosystem.name}
          validate={validateName}
          save={(name) => saveEcosystemSettings(ecosystem.id, { name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
