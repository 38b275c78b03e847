import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PeoplePicker } from '../../components/conversations/PeoplePicker';
import { AppScreen } from '../../components/layout/AppScreen';
import { DiscardSheet } from '../../components/layout/DiscardSheet';
import { SubmitBar } from '../../components/ui';
import { useCreateConversation } from '../../hooks/conversations/useCreateConversation';
import { usePeopleSelection } from '../../hooks/conversations/usePeopleSelection';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/routes';

/** The second step of creating a limited conversation. */
export function ChoosePeopleScreen({ route: { params: details } }: ScreenProps<'ChoosePeople'>) {
  const { t } = useTranslation('conversations');
  const userId = useCurrentUser().id;
  const excludedIds = useMemo(() => [userId], [userId]);
  const { selectedIds, togglePerson } = usePeopleSelection();
  const discardGuard = useDiscardGuard(selectedIds.length > 0);
  const creation = useCreateConversation(discardGuard.allowLeaving);

  const footer = (
    <SubmitBar
      error={creation.error && getErrorMessage(creation.error)}
      label={t(`form.submit.${details.kind}`)}
      isBusy={creation.isPending}
      onPress={() => creation.mutate({ ...details, isOpen: false, memberIds: selectedIds })}
    />
  );

  return (
    <AppScreen
      title={t('form.choosePeople')}
      subtitle={t('form.selectedCount', { count: selectedIds.length })}
      footer={footer}
    >
      <PeoplePicker excludedIds={excludedIds} selectedIds={selectedIds} onSelect={togglePerson} />
      <DiscardSheet {...discardGuard.sheetProps} />
    </AppScreen>
  );
}
