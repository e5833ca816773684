import type { Adapters } from '@/adapters/AdaptersContext';
import type { Notifier } from '@/adapters/notifier';
import { scheduleAfterFrame } from '@/lib/scheduleAfterFrame';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';
import { updateAppData, useAppData } from '@/state/store';
import { startSubscriber } from '@/state/subscriber';

import { planReminders, setReminderOn } from './logic/planReminders';
import { openReminder } from './openReminder';
import { useReminderProblem } from './reminderProblem';
import { createReminderScheduler } from './reminderScheduler';

function selectInputs(data: AppData): unknown[] {
  if (!data.device.reminderOn) return [];
  const { reminderTime, xpGoal } = getSettings(data);
  return [reminderTime, xpGoal, data.dayLogs];
}

/** Turns the reminder off if its permission is gone, and clears the notice once it is back. */
async function checkPermission(notifier: Notifier): Promise<void> {
  const { reminderOn } = useAppData.getState().device;
  if (!reminderOn && useReminderProblem.getState() !== 'permissionDenied') {
    // The permission is not read here, because a rejected read would block the cancellation.
    useReminderProblem.setState(null);
    return;
  }
  const permission = await notifier.permission();
  useReminderProblem.setState(permission === 'denied' ? 'permissionDenied' : null);
  if (permission !== 'granted') updateAppData((data) => setReminderOn(data, false));
}

/** Keeps the scheduled reminders current and handles taps. Returns the function that stops both. */
export function startReminders({ notifier }: Pick<Adapters, 'notifier'>): () => void {
  const applySchedule = createReminderScheduler(notifier);
  useReminderProblem.setState(null);

  async function updateReminders(): Promise<void> {
    try {
      await checkPermission(notifier);
      await applySchedule(planReminders(useAppData.getState(), new Date()));
    } catch {
      if (useAppData.getState().device.reminderOn) useReminderProblem.setState('schedulingFailed');
    }
  }

  const stopFunctions = [
    startSubscriber({ selectInputs, runTask: updateReminders }),
    scheduleAfterFrame(() => {
      stopFunctions.push(notifier.addTapListener(openReminder));
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
