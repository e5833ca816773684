import { format } from 'date-fns/format';

import type { IconName } from '@/components/Icon';
import { ApiError, isUnauthorized, NetworkError } from '@/lib/api/client';
import { toLocalDate, type LocalDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import type { Tone } from '@/lib/theme';

import type { SyncStatus } from '../syncStatus';

export function describeRequestError(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'The server can’t be reached. Check your connection and try again.';
  }
  if (isUnauthorized(error)) return 'The e-mail address or the password is wrong.';
  const serverMessage = error instanceof ApiError ? error.body?.detail : undefined;
  return serverMessage ?? 'Something went wrong. Please try again later.';
}

export function describeLastSync(lastSyncAt: number | null, today: LocalDate): string {
  if (lastSyncAt === null) return 'Not synced yet';
  const isToday = toLocalDate(new Date(lastSyncAt)) === today;
  const day = isToday ? 'today' : `on ${format(lastSyncAt, 'd MMM yyyy')}`;
  return `Last synced ${day} at ${format(lastSyncAt, 'HH:mm')}`;
}

interface StatusText {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function describeSyncStatus(
  { isSyncing, outcome }: SyncStatus,
  queuedCount: number
): StatusText {
  const changes = formatCount(queuedCount, 'change');
  if (isSyncing) {
    return {
      icon: 'sync',
      tone: 'blue',
      title: 'Syncing…',
      message: 'You can keep learning while this finishes.',
    };
  }
  if (outcome === 'unreachable') {
    const queueText = queuedCount > 0 ? `${changes} will be sent` : 'Adım will sync';
    return {
      icon: 'cloud-offline',
      tone: 'amber',
      title: 'Can’t reach the server',
      message: `Your progress is safe on this phone. ${queueText} when you’re back online.`,
    };
  }
  if (outcome === 'refused') {
    return {
      icon: 'alert-circle',
      tone: 'red',
      title: 'The server refused the sync',
      message: 'Your progress is safe on this phone. Try again later.',
    };
  }
  if (outcome === 'notStored') {
    return {
      icon: 'alert-circle',
      tone: 'red',
      title: 'Sync is paused',
      message: 'This phone couldn’t save your latest progress. Free some space, then sync again.',
    };
  }
  if (outcome === 'recordsRejected' && queuedCount > 0) {
    return {
      icon: 'alert-circle',
      tone: 'amber',
      title: 'Partly synced',
      message: `The server didn’t accept ${changes}. Everything is still on this phone.`,
    };
  }
  if (queuedCount > 0) {
    return {
      icon: 'cloud-upload',
      tone: 'blue',
      title: `${changes} waiting`,
      message: 'Adım syncs after each lesson and whenever you open it.',
    };
  }
  return {
    icon: 'cloud-done',
    tone: 'green',
    title: 'Up to date',
    message: 'Sign in on another device to carry on there.',
  };
}
