import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailsFields, type ConversationDetails } from '../../components/conversations/DetailsFields';
import { AppScreen } from '../../components/layout/AppScreen';
import { DiscardSheet } from '../../components/layout/DiscardSheet';
import { Field, OptionRow, ScreenScrollView, SubmitBar, Surface } from '../../components/ui';
import { useCreateConversation } from '../../hooks/conversations/useCreateConversation';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/routes';

export function NewConversationScreen({ route, navigation }: ScreenProps<'NewGroup' | 'NewTopic'>) {
  const { t } = useTranslation('conversations');
  const kind = route.name === 'NewTopic' ? 'topic' : 'chat';
  const ecosystem = useCurrentEcosystem();
  const [isOpen, setIsOpen] = useState(kind === 'topic');
  const { control, handleSubmit, formState } = useForm<ConversationDetails>({
    defaultValues: { title: '', description: '' },
  });
  // Under the people picker this screen is removed only by a successful creation.
  const isFocused = useIsFocused();
  const discardGuard = useDiscardGuard(formState.isDirty && isFocused);
  const creation = useCreateConversation(discardGuard.allowLeaving);

  const submitForm = handleSubmit((details) => {
    if (isOpen) creation.mutate({ ...details, kind, isOpen });
    else navigation.navigate('ChoosePeople', { ...details, kind });
  });

  const footer = (
    <SubmitBar
      error={creation.error && getErrorMessage(creation.error)}
      label={t(isOpen ? `form.submit.${kind}` : 'form.choosePeople')}
      isBusy={creation.isPending}
      onPress={submitForm}
    />
  );

  return (
    <AppScreen title={t(kind === 'topic' ? 'topics.create' : 'chats.createGroup')} footer={footer}>
      <ScreenScrollView>
        <DetailsFields control={control} kind={kind} />
        <Field label={t('form.audience')}>
          <Surface isPadded={false} role="radiogroup" aria-label={t('form.audience')}>
            <OptionRow
              icon="globe-outline"
              title={t('audience.everyone', { ecosystem: ecosystem.name })}
              subtitle={t('form.everyoneHint')}
              hasDivider
              isSelected={isOpen}
              onPress={() => setIsOpen(true)}
            />
            <OptionRow
              icon="lock-closed-outline"
              title={t('form.chosenPeople')}
              subtitle={t('form.chosenPeopleHint')}
              isSelected={!isOpen}
              onPress={() => setIsOpen(false)}
            />
          </Surface>
        </Field>
      </ScreenScrollView>
      <DiscardSheet {...discardGuard.sheetProps} />
    </AppScreen>
  );
}
