import { applyBackup } from '@/modules/backup/logic/applyBackup';
import { parseBackup } from '@/modules/backup/logic/parseBackup';
import type { AppData } from '@/state/schema';
import type { FakeRecordStore } from '@tests/support/fakeRecordStore';
import { NOW } from '@tests/support/learner';

import type { SyncRequest } from '../data/protocol';
import { startSession } from '../logic/session';
import { runSync, type SyncEnvironment, type SyncOutcome } from '../runSync';

export const PROFILE = { userId: 'user1', email: 'ayse@example.com' };

/** Runs the real `runSync` on data of its own, against `server`. */
export class SimulatedDevice {
  data: AppData;
  /** What a relaunch after a kill would load. */
  storedData: AppData;
  now = NOW;
  readonly requests: SyncRequest[] = [];
  private readonly server: FakeRecordStore;

  /** The device starts signed in to `PROFILE`. */
  constructor(server: FakeRecordStore, data: AppData) {
    this.server = server;
    this.data = this.storedData = startSession(data, PROFILE);
  }

  updateData(transition: (data: AppData, now: Date) => AppData): void {
    this.data = transition(this.data, this.now);
  }

  importBackup(text: string, newDeviceId: string): void {
    this.data = this.storedData = applyBackup(this.data, parseBackup(text), newDeviceId);
  }

  syncRecords(overrides: Partial<SyncEnvironment> = {}): Promise<SyncOutcome> {
    return runSync({
      getData: () => this.data,
      updateData: (transition) => this.updateData(transition),
      flushData: async () => {
        this.storedData = this.data;
        return true;
      },
      getNow: () => this.now,
      readToken: async () => 'token',
      postSync: async (_token, request) => {
        this.requests.push(request);
        return this.server.syncRecords(request);
      },
      ...overrides,
    });
  }

  /** Calls `action` once, after the server has handled the first request and before its response arrives. */
  syncWithActionInFlight(action: () => void | Promise<void>): Promise<SyncOutcome> {
    let isFirstRequest = true;
    return this.syncRecords({
      postSync: async (_token, request) => {
        const response = this.server.syncRecords(request);
        if (isFirstRequest) await action();
        isFirstRequest = false;
        return response;
      },
    });
  }
}
