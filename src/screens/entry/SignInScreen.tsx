import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_PASSWORD_LENGTH, requestSignIn } from '../../api/accounts';
import { AccountFields } from '../../components/entry/AccountFields';
import { AuthenticationFailure } from '../../components/entry/AuthenticationFailure';
import { EntryNotice } from '../../components/entry/EntryNotice';
import { SignInBrand } from '../../components/entry/SignInBrand';
import { Button, ControlledTextField, Screen, ScreenScrollView } from '../../components/ui';
import { useAuthentication } from '../../hooks/entry/useAuthentication';
import { useEntrySchemas } from '../../hooks/entry/useEntrySchemas';
import type { EntryRoutes } from '../../navigation/routes';
import { getServices } from '../../services/services';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { sizes, spacing } from '../../theme';

const MAX_FORM_WIDTH = 440;
/** Keeps the Sign in button, which is under the last field, above the keyboard. */
const KEYBOARD_OFFSET = sizes.mainAction + 2 * spacing.xxl;

export function SignInScreen({ navigation }: StackScreenProps<EntryRoutes, 'SignIn'>) {
  const { t } = useTranslation('entry');
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const lastServerAddress = usePreferencesStore((state) => state.lastServerAddress);
  const { signInSchema } = useEntrySchemas();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {
      serverAddress: lastServerAddress ?? getServices().defaultServerAddress,
      userId: '',
      password: '',
    },
  });
  const { control, handleSubmit, getValues, setFocus } = form;
  const signIn = useAuthentication(requestSignIn);

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    if (!signIn.isPending) signIn.mutate(values);
  });

  function openInviteCode() {
    const { serverAddress, userId } = getValues();
    navigation.navigate('InviteCode', { serverAddress, userId });
  }

  return (
    <Screen>
      <ScreenScrollView bottomOffset={KEYBOARD_OFFSET} contentContainerStyle={styles.content}>
        <SignInBrand />
        {hasExpired && signIn.isIdle && (
          <EntryNotice tone="info" title={t('signIn.expired')} hint={t('signIn.expiredHint')} />
        )}

        <FormProvider {...form}>
          <AccountFields onSubmitEditing={() => setFocus('password')} />
        </FormProvider>
        <ControlledTextField
          control={control}
          name="password"
          label={t('fields.password')}
          isSecure
          autoComplete="current-password"
          maxLength={MAX_PASSWORD_LENGTH}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        {signIn.isError && (
          <AuthenticationFailure
            error={signIn.error}
            refusal={{ title: t('errors.sign_in_failed'), hint: t('signIn.failedHint') }}
          />
        )}
        <View style={styles.actions}>
          <Button label={t('signIn.submit')} isBusy={signIn.isPending} onPress={submitForm} />
          <Button label={t('signIn.useInviteCode')} variant="link" size="regular" onPress={openInviteCode} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    padding: spacing.xl,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
