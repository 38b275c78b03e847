import { useTranslation } from 'react-i18next';

import { createEcosystem } from '../../api/ecosystems';
import { cacheEcosystem } from '../../sync/ecosystemsSync';
import { validateEcosystemName } from '../../utils/validateEcosystemName';
import { EditTextSheet } from '../layout/EditTextSheet';

interface NewEcosystemSheetProps {
  onClose: () => void;
}

export function NewEcosystemSheet({ onClose }: NewEcosystemSheetProps) {
  const { t } = useTranslation(['entry', 'common']);

  return (
    <EditTextSheet
      title={t('ecosystems.create')}
      description={t('ecosystems.createHint')}
      confirmLabel={t('common:actions.create')}
      label={t('ecosystems.name')}
      initialText=""
      validate={validateEcosystemName}
      save={(name) => createEcosystem(name).then(cacheEcosystem)}
      onClose={onClose}
    />
  );
}
