import { memoizeByReference } from '@/lib/memoize';
import { listRecordData, putRecords } from '@/state/records';
import type { AppData, Settings } from '@/state/schema';

export const DEFAULT_SETTINGS: Settings = {
  xpGoal: 20,
  newPerDay: 10,
  direction: 'trEn',
  reminderTime: '19:00',
  haptics: true,
  placementDone: false,
};

const resolveSettings = memoizeByReference((records: AppData['settings']): Settings => ({
  ...DEFAULT_SETTINGS,
  ...Object.fromEntries(listRecordData(records).map(({ name, value }) => [name, value])),
}));

export function getSettings(data: AppData): Settings {
  return resolveSettings(data.settings);
}

export function putSetting<Name extends keyof Settings>(
  data: AppData,
  name: Name,
  value: Settings[Name],
  now: Date
): AppData {
  if (data.settings[name]?.data.value === value) return data;
  return putRecords(data, 'settings', { [name]: { name, value } }, now);
}
