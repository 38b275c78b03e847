import { useTranslation } from 'react-i18next';

import { PeoplePicker } from '../../components/conversations/PeoplePicker';
import { AppScreen } from '../../components/layout/AppScreen';
import type { ScreenProps } from '../../navigation/routes';

export function ChooseAssigneeScreen({ route, navigation }: ScreenProps<'ChooseAssignee'>) {
  const { t } = useTranslation('workflows');
  return (
    <AppScreen title={t('newRun.assignee')}>
      <PeoplePicker
        isSingleChoice
        selectedIds={[route.params.assigneeId]}
        onSelect={({ userId }) => navigation.popTo('NewRun', { assigneeId: userId }, { merge: true })}
      />
    </AppScreen>
  );
}
