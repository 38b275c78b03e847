import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resetPassword, type IssuedCode } from '../../api/members';
import { userIdInputProps } from '../../components/entry/accountInputProps';
import { AppScreen } from '../../components/layout/AppScreen';
import { InviteCodeView } from '../../components/members/InviteCodeView';
import { Banner, ControlledTextField, ScreenScrollView, SubmitBar } from '../../components/ui';
import { useUserIdRules } from '../../hooks/members/useUserIdRules';
import { useSaveForm } from '../../hooks/useSaveForm';
import type { ScreenProps } from '../../navigation/routes';

/** Lets a server admin reset an account outside their own ecosystems. */
export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation(['settings', 'members']);
  const userIdRules = useUserIdRules();
  const [code, setCode] = useState<IssuedCode | null>(null);
  const form = useSaveForm<{ userId: string }>({
    defaultValues: { userId: '' },
    fieldsByErrorCode: { account_not_found: 'userId', own_account: 'userId' },
    save: ({ userId }) => resetPassword(userId.trim()).then(setCode),
  });

  if (code) return <InviteCodeView code={code} onDone={() => navigation.goBack()} />;

  return (
    <AppScreen
      title={t('members:reset.title')}
      dismissIcon="close"
      footer={
        <SubmitBar
          error={form.error}
          label={t('members:reset.confirm')}
          variant="destructive"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScrollView>
        <ControlledTextField
          {...userIdInputProps}
          control={form.control}
          name="userId"
          rules={userIdRules}
          label={t('members:userId.label')}
          autoComplete="off"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <Banner tone="warning" message={t('reset.notice')} />
      </ScreenScrollView>
    </AppScreen>
  );
}
