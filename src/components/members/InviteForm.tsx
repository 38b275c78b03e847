import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DISPLAY_NAME_LENGTH } from '../../api/accounts';
import type { IssuedCode } from '../../api/members';
import { useInviteForm, type Invitation } from '../../hooks/members/useInviteForm';
import { useRoleOptions } from '../../hooks/members/useRoleOptions';
import { useUserIdRules } from '../../hooks/members/useUserIdRules';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { userIdInputProps } from '../entry/accountInputProps';
import { AppScreen } from '../layout/AppScreen';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { DiscardSheet } from '../layout/DiscardSheet';
import { ControlledTextField, ScreenScrollView, SelectField, showToast, SubmitBar } from '../ui';
import { PersonHeading } from './PersonHeading';
import { ProfileField } from './ProfileField';

interface InviteFormProps {
  onAccountCreated: (code: IssuedCode) => void;
  onAccountAdded: () => void;
}

export function InviteForm({ onAccountCreated, onAccountAdded }: InviteFormProps) {
  const { t } = useTranslation(['members', 'common']);
  const ecosystem = useCurrentEcosystem();
  const roleOptions = useRoleOptions();
  const userIdRules = useUserIdRules();
  const { existingAccount, ...form } = useInviteForm(ecosystem.id, handleInvitation);
  const guard = useDiscardGuard(form.isDirty);

  function handleInvitation({ member: { userId, displayName }, inviteCode }: Invitation) {
    if (inviteCode) return onAccountCreated({ userId, displayName, inviteCode });
    showToast(t('invite.added', { name: displayName }), { tone: 'ok' });
    guard.allowLeaving();
    onAccountAdded();
  }

  return (
    <AppScreen
      title={t('invite.title')}
      subtitle={ecosystem.name}
      dismissIcon="close"
      footer={
        <SubmitBar
          error={form.error}
          label={t('invite.submit')}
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
          label={t('userId.label')}
          hint={t('invite.userIdHint')}
          autoComplete="off"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <ControlledTextField
          control={form.control}
          name="displayName"
          label={t('invite.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => (
            <SelectField
              label={t('role.title')}
              hint={t(`role.descriptions.${field.value}`)}
              options={roleOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={form.control}
          name="profile"
          render={({ field }) => (
            <ProfileField ecosystemId={ecosystem.id} value={field.value} onChange={field.onChange} />
          )}
        />
      </ScreenScrollView>
      {existingAccount && (
        <ConfirmRequestSheet
          title={t('invite.existing.title')}
          description={t('invite.existing.message', {
            ecosystem: ecosystem.name,
            role: t(`common:roles.${existingAccount.role}`),
          })}
          confirmLabel={t('common:actions.add')}
          request={() => form.sendInvite(existingAccount)}
          onClose={form.dismissExistingAccount}
        >
          <PersonHeading displayName={existingAccount.displayName} userId={existingAccount.userId} />
        </ConfirmRequestSheet>
      )}
      <DiscardSheet {...guard.sheetProps} />
    </AppScreen>
  );
}
