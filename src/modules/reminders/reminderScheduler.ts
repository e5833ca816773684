import type { Notifier } from '@/adapters/notifier';

import type { Reminder } from './logic/planReminders';

/**
 * Returns a function that makes the system's scheduled notifications equal to `reminders`, changing
 * only those that differ. Calls to it must not overlap.
 */
export function createReminderScheduler(
  notifier: Notifier
): (reminders: Reminder[]) => Promise<void> {
  /** Notification ids by serialized reminder. Undefined while the system's schedule is unknown. */
  let knownIds: Map<string, string> | undefined;

  return async function applySchedule(reminders) {
    if (!knownIds) await notifier.cancelAll();
    const ids = knownIds ?? new Map<string, string>();
    // If a call below rejects, the next run starts again from `cancelAll`.
    knownIds = undefined;

    const remindersByKey = new Map(
      reminders.map((reminder) => [JSON.stringify(reminder), reminder])
    );
    for (const [key, id] of ids) {
      if (remindersByKey.has(key)) continue;
      await notifier.cancel(id);
      ids.delete(key);
    }
    for (const [key, { time, title, body, kind }] of remindersByKey) {
      if (!ids.has(key)) ids.set(key, await notifier.schedule(time, title, body, kind));
    }
    knownIds = ids;
  };
}
