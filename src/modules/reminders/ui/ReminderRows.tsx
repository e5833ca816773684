import { useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { ListGroup, ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { getSettings, putSetting } from '@/modules/settings/logic/settings';
import { updateAppData, useAppData } from '@/state/store';

import { setReminderOn } from '../logic/planReminders';
import { useReminderProblem } from '../reminderProblem';
import { ReminderNotice } from './ReminderNotice';
import { TimeSheet } from './TimeSheet';

export function ReminderRows() {
  const { notifier } = useAdapters();
  const isOn = useAppData((data) => data.device.reminderOn);
  const time = useAppData((data) => getSettings(data).reminderTime);
  const problem = useReminderProblem();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  async function enableReminder(): Promise<void> {
    try {
      const isGranted = (await notifier.requestPermission()) === 'granted';
      useReminderProblem.setState(isGranted ? null : 'permissionDenied');
      updateAppData((data) => setReminderOn(data, isGranted));
    } catch {
      useReminderProblem.setState('schedulingFailed');
    }
  }

  function toggleReminder(shouldEnable: boolean): void {
    if (shouldEnable) void enableReminder();
    else updateAppData((data) => setReminderOn(data, false));
  }

  function saveTime(newTime: string): void {
    updateAppData((data, now) => putSetting(data, 'reminderTime', newTime, now));
    setIsTimeSheetOpen(false);
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="notifications"
          tone="amber"
          title="Daily reminder"
          subtitle="Skipped once your goal is met"
          isOn={isOn}
          onChange={toggleReminder}
        />
        {isOn && (
          <ListRow
            icon="time"
            tone="amber"
            title="Reminder time"
            subtitle={time}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
      </ListGroup>
      {problem && <ReminderNotice problem={problem} />}
      {isTimeSheetOpen && (
        <TimeSheet initialTime={time} onSave={saveTime} onClose={() => setIsTimeSheetOpen(false)} />
      )}
    </>
  );
}
