import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  acceptInvite,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../api/accounts';
import { AccountFields } from '../../components/entry/AccountFields';
import { verbatimInputProps } from '../../components/entry/accountInputProps';
import { AuthenticationFailure } from '../../components/entry/AuthenticationFailure';
import { DiscardSheet } from '../../components/layout/DiscardSheet';
import {
  BottomBar,
  Button,
  ControlledTextField,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../components/ui';
import { useAuthentication } from '../../hooks/entry/useAuthentication';
import { useEntrySchemas } from '../../hooks/entry/useEntrySchemas';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { EntryRoutes } from '../../navigation/routes';

export function InviteCodeScreen({ navigation, route }: StackScreenProps<EntryRoutes, 'InviteCode'>) {
  const { t } = useTranslation('entry');
  const { inviteSchema } = useEntrySchemas();
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { ...route.params, inviteCode: '', displayName: '', password: '' },
  });
  const { control, handleSubmit, setFocus, formState } = form;
  const discardGuard = useDiscardGuard(formState.isDirty);
  const activation = useAuthentication(acceptInvite);

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    if (!activation.isPending) activation.mutate({ ...values, displayName: values.displayName || undefined });
  });

  const footer = (
    <BottomBar>
      {activation.isError && (
        <AuthenticationFailure
          error={activation.error}
          refusal={{ title: t('errors.invite_code_invalid'), hint: t('invite.failedHint') }}
        />
      )}
      <Button label={t('invite.submit')} isBusy={activation.isPending} onPress={submitForm} />
    </BottomBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('invite.title')} onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      <ScreenScrollView>
        <Text tone="secondary">{t('invite.introduction')}</Text>
        <FormProvider {...form}>
          <AccountFields onSubmitEditing={() => setFocus('inviteCode')} />
        </FormProvider>
        <ControlledTextField
          {...verbatimInputProps}
          control={control}
          name="inviteCode"
          label={t('fields.inviteCode')}
          autoCapitalize="characters"
          autoComplete="off"
          onSubmitEditing={() => setFocus('displayName')}
        />
        <ControlledTextField
          {...verbatimInputProps}
          control={control}
          name="displayName"
          label={t('fields.displayName')}
          autoCapitalize="words"
          autoComplete="name"
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          onSubmitEditing={() => setFocus('password')}
        />
        <ControlledTextField
          control={control}
          name="password"
          label={t('fields.newPassword')}
          hint={t('validation.passwordLength', { minimum: MIN_PASSWORD_LENGTH })}
          isSecure
          autoComplete="new-password"
          maxLength={MAX_PASSWORD_LENGTH}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
      </ScreenScrollView>
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
