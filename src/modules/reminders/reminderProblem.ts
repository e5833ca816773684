import { create } from 'zustand';

export type ReminderProblem = 'permissionDenied' | 'schedulingFailed';

/** Why no reminder will arrive, for Settings to show. */
export const useReminderProblem = create<ReminderProblem | null>(() => null);
