import { getDeviceRecordId, listRecordData, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';

export type CounterName =
  | 'missedItemsFixed'
  | 'speedRoundsPlayed'
  | 'speedRoundBest'
  /** Finished runs of the conversation with this id. */
  | `conversation${number}`;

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

export function getCounterBest(data: AppData, name: CounterName): number {
  return Math.max(0, ...listCounterValues(data, name));
}

/** Stores `value` if it beats this device's best. */
export function raiseCounter(data: AppData, name: CounterName, value: number, now: Date): AppData {
  const recordId = getDeviceRecordId(data, name);
  if (value <= (data.counters[recordId]?.data.value ?? 0)) return data;
  return putRecords(data, 'counters', { [recordId]: { name, value } }, now);
}
