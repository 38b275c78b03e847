import { useTranslation } from 'react-i18next';

import { ROLES } from '../../utils/roles';

export function useRoleOptions() {
  const { t } = useTranslation(['members', 'common']);
  return ROLES.map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`role.descriptions.${role}`),
  }));
}
