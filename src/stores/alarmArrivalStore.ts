import { create } from 'zustand';

import type { Alarm } from '../api/alarms';

/** The alarm that was last raised, escalated or made more severe while the app was connected. */
export const useAlarmArrivalStore = create<{ alarm: Alarm | null }>(() => ({ alarm: null }));
