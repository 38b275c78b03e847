import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/ecosystems';

const ROLES: readonly Role[] = ['operator', 'supervisor', 'admin'];

export function useRoleOptions() {
  const { t } = useTranslation(['members', 'common']);
  return ROLES.map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`role.descriptions.${role}`),
  }));
}
