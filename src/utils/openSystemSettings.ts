import { runInBackground } from '../services/reportError';
import { getServices } from '../services/services';

/** Opens the page on which a denied permission can be granted. */
export function openSystemSettings(): void {
  runInBackground(getServices().systemSettings.open(), 'Opening the system settings');
}
