import { useQuery, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getEcosystemsQuery, type Ecosystem } from '../../api/ecosystems';
import { queryClient } from '../../api/queryClient';
import { showToast } from '../../components/ui';
import { i18n } from '../../i18n';
import { selectEcosystem, useSessionStore } from '../../stores/sessionStore';
import { useIsLive } from '../useConnection';
import type { CurrentEcosystem } from './useCurrentEcosystem';

function findEcosystem(ecosystems: Ecosystem[], ecosystemId: string | null): CurrentEcosystem | null {
  const ecosystem = ecosystems.find(({ id }) => id === ecosystemId);
  if (!ecosystem) return null;
  return { id: ecosystem.id, name: ecosystem.name, role: ecosystem.role, profile: ecosystem.profile };
}

function leaveRemovedEcosystem(): void {
  selectEcosystem(null);
  // Query keys do not all name their ecosystem, so every query without an observer is removed.
  queryClient.removeQueries({ predicate: (query: Query) => query.getObserversCount() === 0 });
  showToast(i18n.t('entry:ecosystems.removed'));
}

/** Resolves the selected ID against the user's ecosystems, and drops it once the membership has ended. */
export function useSelectedEcosystem(): CurrentEcosystem | null {
  const ecosystemId = useSessionStore((state) => state.selectedEcosystemId);
  const isLive = useIsLive();
  const { data: ecosystem, isError } = useQuery({
    ...getEcosystemsQuery(),
    select: (ecosystems) => findEcosystem(ecosystems, ecosystemId),
  });

  const hasMembershipEnded = ecosystemId !== null && ecosystem === null && isLive && !isError;
  useEffect(() => {
    if (hasMembershipEnded) leaveRemovedEcosystem();
  }, [hasMembershipEnded]);

  return ecosystem ?? null;
}
