export type ClockField = 'hour' | 'minute';

const FIELD_RANGES = { hour: { limit: 24, step: 1 }, minute: { limit: 60, step: 5 } };

/** Splits an `HH:mm` time into its two-digit fields. */
export function splitClockTime(time: string): Record<ClockField, string> {
  return { hour: time.slice(0, 2), minute: time.slice(3) };
}

/** Moves one field of an `HH:mm` time to the adjacent multiple of its step, wrapping at its limit. */
export function stepClockTime(time: string, field: ClockField, direction: 1 | -1): string {
  const { limit, step } = FIELD_RANGES[field];
  const fields = splitClockTime(time);
  const round = direction === 1 ? Math.floor : Math.ceil;
  const value = (round(Number(fields[field]) / step) + direction) * step;
  fields[field] = String((value + limit) % limit).padStart(2, '0');
  return `${fields.hour}:${fields.minute}`;
}
