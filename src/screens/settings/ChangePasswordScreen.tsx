import { useTranslation } from 'react-i18next';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../api/accounts';
import type { PasswordChange } from '../../api/profile';
import { verbatimInputProps } from '../../components/entry/accountInputProps';
import { AppScreen } from '../../components/layout/AppScreen';
import { DiscardSheet } from '../../components/layout/DiscardSheet';
import { Banner, ControlledTextField, ScreenScrollView, showToast, SubmitBar } from '../../components/ui';
import { savePassword } from '../../hooks/settings/profileActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveForm } from '../../hooks/useSaveForm';
import type { ScreenProps } from '../../navigation/routes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['settings', 'entry']);
  const lengthRule = t('entry:validation.passwordLength', { minimum: MIN_PASSWORD_LENGTH });
  const form = useSaveForm<PasswordChange>({
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { password_incorrect: 'currentPassword' },
    save: (change) => savePassword(change).then(leaveScreen),
  });
  const guard = useDiscardGuard(form.isDirty);

  function leaveScreen(): void {
    showToast(t('password.changed'), { tone: 'ok' });
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <AppScreen
      title={t('password.title')}
      dismissIcon="close"
      footer={
        <SubmitBar
          error={form.error}
          label={t('password.submit')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScrollView>
        <ControlledTextField
          {...verbatimInputProps}
          control={form.control}
          name="currentPassword"
          rules={{ required: t('entry:validation.passwordRequired') }}
          label={t('password.current')}
          isSecure
          autoComplete="current-password"
          maxLength={MAX_PASSWORD_LENGTH}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <ControlledTextField
          control={form.control}
          name="newPassword"
          rules={{ validate: (password) => password.length >= MIN_PASSWORD_LENGTH || lengthRule }}
          label={t('password.new')}
          hint={lengthRule}
          isSecure
          autoComplete="new-password"
          maxLength={MAX_PASSWORD_LENGTH}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <Banner icon="log-out-outline" message={t('password.notice')} />
      </ScreenScrollView>
      <DiscardSheet {...guard.sheetProps} />
    </AppScreen>
  );
}
