import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getConversationMembersQuery } from '../../api/conversations';
import { PeoplePicker } from '../../components/conversations/PeoplePicker';
import { AppScreen } from '../../components/layout/AppScreen';
import { Banner, BottomBar, Button, QueryBoundary, Text } from '../../components/ui';
import { addParticipants } from '../../hooks/conversations/conversationActions';
import { usePeopleSelection } from '../../hooks/conversations/usePeopleSelection';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/routes';

export function AddPeopleScreen({ route, navigation }: ScreenProps<'AddPeople'>) {
  const { t } = useTranslation('conversations');
  const { conversationId } = route.params;
  const currentIds = useQuery({
    ...getConversationMembersQuery(conversationId),
    select: (people) => people.map(({ userId }) => userId),
  });
  const { selectedIds, togglePerson } = usePeopleSelection();
  const addition = useMutation({
    mutationFn: (memberIds: string[]) => addParticipants(conversationId, { memberIds }),
  });

  const footer = selectedIds.length > 0 && (
    <BottomBar>
      {addition.isError && <Banner tone="critical" message={getErrorMessage(addition.error)} />}
      <Text variant="caption" tone="tertiary" align="center">
        {t('info.addPeopleHint')}
      </Text>
      <Button
        label={t('info.addCount', { count: selectedIds.length })}
        isBusy={addition.isPending}
        onPress={() => addition.mutate(selectedIds, { onSuccess: () => navigation.goBack() })}
      />
    </BottomBar>
  );

  return (
    <AppScreen title={t('info.addPeople')} dismissIcon="close" footer={footer}>
      <QueryBoundary query={currentIds}>
        {(excludedIds) => (
          <PeoplePicker excludedIds={excludedIds} selectedIds={selectedIds} onSelect={togglePerson} />
        )}
      </QueryBoundary>
    </AppScreen>
  );
}
