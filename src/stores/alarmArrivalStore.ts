import { create } from 'zustand';

import type { Alarm } from '../api/alarms';

/** The alarm that was last raised, or rose in severity, while the app was connected. */
export const useAlarmArrivalStore = create<{ alarm: Alarm | null }>(() => ({ alarm: null }));
