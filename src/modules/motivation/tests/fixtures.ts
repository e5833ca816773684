import { parseLocalDate, toLocalDate, type LocalDate } from '@/lib/dates';
import { DEFAULT_SETTINGS } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';
import { NOW } from '@tests/support/learner';

import { applyXpEvent } from '../logic/xp';

export const TODAY = toLocalDate(NOW);
export const GOAL = DEFAULT_SETTINGS.xpGoal;

export function meetGoalOn(data: AppData, dates: LocalDate[]): AppData {
  return dates.reduce((next, date) => applyXpEvent(next, { xp: GOAL }, parseLocalDate(date)), data);
}

/** Returns the same records as a second device holds them after a sync. */
export function switchDevice(data: AppData): AppData {
  return { ...data, device: { ...data.device, deviceId: 'device2' } };
}
