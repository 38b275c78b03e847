import type { Query } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { reportError } from '../services/reportError';
import { areaSyncs } from './areaSyncs';

async function refetchQueries(): Promise<void> {
  const predicate = (query: Query) => !query.meta?.hasOwnCatchUp;
  // A first load that began before the subscription may miss a change, and invalidating would not restart it.
  await queryClient.cancelQueries({ type: 'active', predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Fetches whatever changed while no events were arriving. */
export async function catchUp(): Promise<void> {
  const results = await Promise.allSettled([
    refetchQueries(),
    ...areaSyncs.map(async (area) => area.catchUp?.()),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') reportError(result.reason, 'Catching up with the server');
  }
}
