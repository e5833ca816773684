import { getDeviceRecordId, listRecordData, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';

export type CounterName = 'missedItemsFixed';

function listCounterValues(data: AppData, name: CounterName): number[] {
  return listRecordData(data.counters)
    .filter((counter) => counter.name === name)
    .map((counter) => counter.value);
}

export function getCounterTotal(data: AppData, name: CounterName): number {
  return listCounterValues(data, name).reduce((total, value) => total + value, 0);
}

export function incrementCounter(data: AppData, name: CounterName, now: Date): AppData {
  const recordId = getDeviceRecordId(data, name);
  const value = (data.counters[recordId]?.data.value ?? 0) + 1;
  return putRecords(data, 'counters', { [recordId]: { name, value } }, now);
}
