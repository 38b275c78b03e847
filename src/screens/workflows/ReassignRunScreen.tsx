import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reassignRun } from '../../api/runs';
import { PeoplePicker } from '../../components/conversations/PeoplePicker';
import { AppScreen } from '../../components/layout/AppScreen';
import { ConfirmRequestSheet } from '../../components/layout/ConfirmRequestSheet';
import { showToast } from '../../components/ui';
import type { Person } from '../../hooks/usePeopleSearch';
import { useRun } from '../../hooks/workflows/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { cacheRun } from '../../sync/workflows/runCache';

export function ReassignRunScreen({ route, navigation }: ScreenProps<'ReassignRun'>) {
  const { t } = useTranslation('workflows');
  const assigneeId = useRun(route.params.runId).data?.assigneeId;
  const [person, setPerson] = useState<Person | null>(null);

  async function reassignTo({ userId, displayName }: Person) {
    cacheRun(await reassignRun(route.params.runId, userId));
    showToast(t('manage.reassigned', { name: displayName }), { tone: 'ok' });
    setPerson(null);
    navigation.goBack();
  }

  return (
    <AppScreen title={t('manage.reassign')}>
      <PeoplePicker excludedIds={assigneeId ? [assigneeId] : undefined} onSelect={setPerson} />
      {person && (
        <ConfirmRequestSheet
          title={t('manage.reassignTitle', { name: person.displayName })}
          description={t('manage.reassignMessage')}
          confirmLabel={t('manage.reassign')}
          request={() => reassignTo(person)}
          onClose={() => setPerson(null)}
        />
      )}
    </AppScreen>
  );
}
