import type { ReactElement, ReactNode } from 'react';

import type { Role } from '../../api/ecosystems';
import { useCurrentEcosystem, useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { NoPermissionState } from '../ui';
import { AppScreen } from './AppScreen';

interface RoleGuardProps {
  minimumRole: Role;
  children: ReactNode;
}

function RoleGuard({ minimumRole, children }: RoleGuardProps) {
  const ecosystem = useCurrentEcosystem();
  if (useHasRole(minimumRole)) return children;

  return (
    <AppScreen title={ecosystem.name}>
      <NoPermissionState />
    </AppScreen>
  );
}

/**
 * Returns a `screenLayout` that replaces an open screen as soon as the user's role drops below `minimumRole`.
 */
export function requireRole(minimumRole: Role) {
  return function renderGuardedScreen({ children }: { children: ReactElement }) {
    return <RoleGuard minimumRole={minimumRole}>{children}</RoleGuard>;
  };
}
