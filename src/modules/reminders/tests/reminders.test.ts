import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { toLocalDate } from '@/lib/dates';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { putSetting } from '@/modules/settings/logic/settings';
import { addStreak } from '@tests/support/addStreak';
import { createRecordingNotifier } from '@tests/support/devTools';
import { createLearner, NOW } from '@tests/support/learner';
import { setTimeZone } from '@tests/support/timeZone';

import { stepClockTime } from '../logic/clockTime';
import { planReminders, setReminderOn } from '../logic/planReminders';
import { createReminderScheduler } from '../reminderScheduler';

function createRemindedLearner(reminderTime = '19:00') {
  return putSetting(setReminderOn(createLearner(), true), 'reminderTime', reminderTime, NOW);
}

const formatTime = (time: Date) => format(time, 'MM-dd HH:mm');

describe('planReminders', () => {
  test('plans nothing while the reminder is off', () => {
    expect(planReminders(createLearner(), NOW)).toEqual([]);
  });

  test('starts tomorrow once the time has passed', () => {
    const reminders = planReminders(createRemindedLearner('12:00'), NOW);
    expect(formatTime(reminders[0]!.time)).toBe('01-14 12:00');
  });

  test('02:30 in Europe/Berlin, planned on 27 March 2027, fires once on the 28th at 03:30', () => {
    setTimeZone('Europe/Berlin');
    const reminders = planReminders(createRemindedLearner('02:30'), new Date(2027, 2, 27, 12));
    expect(reminders.slice(0, 2).map(({ time }) => formatTime(time))).toEqual([
      '03-28 03:30',
      '03-29 02:30',
    ]);
    expect(reminders[0]!.time.toISOString()).toBe('2027-03-28T01:30:00.000Z');
  });

  test.each(['Europe/Berlin', 'America/New_York', 'America/Santiago', 'Pacific/Kiritimati'])(
    'in %s, plans seven future reminders on distinct dates, of alternating kinds',
    (timeZone) => {
      setTimeZone(timeZone);
      const now = fc.date({ min: new Date(2026, 0), max: new Date(2029, 0), noInvalidDate: true });
      const property = fc.property(
        now,
        fc.constantFrom('00:00', '02:30', '23:55'),
        (time, reminderTime) => {
          const reminders = planReminders(createRemindedLearner(reminderTime), time);
          expect(new Set(reminders.map((reminder) => toLocalDate(reminder.time))).size).toBe(7);
          expect(reminders[0]!.time > time).toBe(true);
          expect(reminders.map(({ kind }) => kind).join()).not.toMatch(/word,word|nudge,nudge/);
        }
      );
      fc.assert(property, { seed: 1, numRuns: 100, examples: [[new Date(2026, 11, 28), '02:30']] });
    }
  );

  test('replanning a day later keeps each date’s reminder', () => {
    const data = createRemindedLearner();
    expect(planReminders(data, new Date(2027, 0, 14, 12)).slice(0, 6)).toEqual(
      planReminders(data, NOW).slice(1)
    );
  });

  test('a word reminder names the word of its own date', () => {
    const [, reminder] = planReminders(createRemindedLearner(), new Date(2027, 0, 11, 12));
    expect(reminder).toMatchObject({
      title: 'Word of the day: bu',
      body: 'It means “this”. Bu benim annem.',
    });
  });

  test('a nudge names the streak only while it can still be kept', () => {
    const [today, , later] = planReminders(
      addStreak(createRemindedLearner(), 5, '2027-01-12'),
      NOW
    );
    expect([today?.title, later?.title]).toEqual([
      'Keep your 5-day streak going',
      'Time for a little Turkish',
    ]);
  });
});

describe('scheduler', () => {
  test.each(['Europe/Istanbul', 'America/New_York'])(
    'in %s, goal met at 18:00 and a relaunch at 18:30 leave none today and one on each later day',
    async (timeZone) => {
      setTimeZone(timeZone);
      const notifier = createRecordingNotifier();
      const data = createRemindedLearner();
      await createReminderScheduler(notifier)(planReminders(data, new Date(2027, 0, 13, 9)));
      const metData = applyXpEvent(data, { xp: 20 }, new Date(2027, 0, 13, 18));
      await createReminderScheduler(notifier)(
        planReminders(metData, new Date(2027, 0, 13, 18, 30))
      );
      expect(notifier.scheduled.map(({ date }) => formatTime(date))).toEqual(
        [14, 15, 16, 17, 18, 19].map((day) => `01-${day} 19:00`)
      );
    }
  );

  test('an unchanged plan makes no calls', async () => {
    const notifier = createRecordingNotifier();
    const applySchedule = createReminderScheduler(notifier);
    await applySchedule(planReminders(createRemindedLearner(), NOW));
    notifier.calls = [];
    await applySchedule(planReminders(createRemindedLearner(), NOW));
    expect(notifier.calls).toEqual([]);
  });

  test('a call that schedules and then rejects leaves no duplicate after the next run', async () => {
    const notifier = createRecordingNotifier();
    const applySchedule = createReminderScheduler(notifier);
    const reminders = planReminders(createRemindedLearner(), NOW);
    const { schedule } = notifier;
    jest.spyOn(notifier, 'schedule').mockImplementationOnce(async (...args) => {
      await schedule(...args);
      throw new Error('Timeout');
    });
    await expect(applySchedule(reminders)).rejects.toThrow('Timeout');
    await applySchedule(reminders);
    expect(notifier.scheduled).toHaveLength(7);
  });
});

test.each([
  ['23:00', 'hour', 1, '00:00'],
  ['00:30', 'hour', -1, '23:30'],
  ['19:55', 'minute', 1, '19:00'],
  ['19:00', 'minute', -1, '19:55'],
  ['19:07', 'minute', 1, '19:10'],
  ['19:07', 'minute', -1, '19:05'],
] as const)('stepClockTime(%s, %s, %d) is %s', (time, field, direction, expected) => {
  expect(stepClockTime(time, field, direction)).toBe(expected);
});
