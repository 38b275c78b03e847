import { queryClient } from '../api/queryClient';
import { settleAll } from '../services/reportError';
import { areaSyncs } from './areaSyncs';

async function refetchQueries(): Promise<void> {
  // A first load that began before the subscription may miss a change, and invalidating would not restart it.
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}

/** Fetches whatever changed while no events were arriving. */
export async function catchUp(): Promise<void> {
  await settleAll(
    [refetchQueries(), ...areaSyncs.map(async (area) => area.catchUp?.())],
    'Catching up with the server',
  );
}
