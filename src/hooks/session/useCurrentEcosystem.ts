import { createContext, useContext } from 'react';

import type { Ecosystem, Role } from '../../api/ecosystems';
import { includesRole } from '../../utils/roles';

export type CurrentEcosystem = Pick<Ecosystem, 'id' | 'name' | 'role' | 'profile'>;

export const CurrentEcosystemContext = createContext<CurrentEcosystem | null>(null);

/** For the few components that are also mounted before an ecosystem is selected, such as Settings. */
export function useOptionalEcosystem(): CurrentEcosystem | null {
  return useContext(CurrentEcosystemContext);
}

export function useCurrentEcosystem(): CurrentEcosystem {
  const ecosystem = useOptionalEcosystem();
  if (!ecosystem) throw new Error('useCurrentEcosystem() was called while no ecosystem is selected');
  return ecosystem;
}

export function useHasRole(minimumRole: Role): boolean {
  const ecosystem = useOptionalEcosystem();
  return ecosystem !== null && includesRole(ecosystem.role, minimumRole);
}
