import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeoplePicker } from '../../components/conversations/PeoplePicker';
import { AppScreen } from '../../components/layout/AppScreen';
import { ConfirmSheet, showToast } from '../../components/ui';
import type { Person } from '../../hooks/conversations/usePeopleFilter';
import { useRun } from '../../hooks/workflows/useRun';
import { useReassignRun } from '../../hooks/workflows/useRunManagement';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/routes';

export function ReassignRunScreen({ route, navigation }: ScreenProps<'ReassignRun'>) {
  const { t } = useTranslation('workflows');
  const assigneeId = useRun(route.params.runId).data?.assigneeId;
  const { mutate, isPending, error, reset } = useReassignRun(route.params.runId);
  const [person, setPerson] = useState<Person | null>(null);

  function closeSheet() {
    setPerson(null);
    reset();
  }

  function handleReassigned() {
    showToast(t('manage.reassigned', { name: person?.displayName }), { tone: 'ok' });
    closeSheet();
    navigation.goBack();
  }

  return (
    <AppScreen title={t('manage.reassign')}>
      <PeoplePicker excludedIds={assigneeId ? [assigneeId] : undefined} onSelect={setPerson} />
      {person && (
        <ConfirmSheet
          isVisible
          title={t('manage.reassignTitle', { name: person.displayName })}
          description={t('manage.reassignMessage')}
          confirmLabel={t('manage.reassign')}
          isBusy={isPending}
          error={error ? getErrorMessage(error) : undefined}
          onConfirm={() => mutate(person.userId, { onSuccess: handleReassigned })}
          onClose={closeSheet}
        />
      )}
    </AppScreen>
  );
}
