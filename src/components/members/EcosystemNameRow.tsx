import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveEcosystemSettings } from '../../hooks/members/useEcosystemSettings';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { validateEcosystemName } from '../../utils/validateEcosystemName';
import { EditTextSheet } from '../layout/EditTextSheet';
import { ListRow } from '../ui';

export function EcosystemNameRow() {
  const { t } = useTranslation(['members', 'entry']);
  const ecosystem = useCurrentEcosystem();
  const [isEditing, setIsEditing] = useState(false);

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
          validate={validateEcosystemName}
          save={(name) => saveEcosystemSettings(ecosystem.id, { name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
