import { getRandomBytes } from 'expo-crypto';

import type { SecureStore } from '@/adapters/secureStore';

import type { AppData } from './schema';
import { useAppData } from './store';

const DEVICE_ID_BYTE_COUNT = 6;

export function createDeviceId(): string {
  return Array.from(getRandomBytes(DEVICE_ID_BYTE_COUNT), (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('');
}

export function setDeviceId(data: AppData, deviceId: string): AppData {
  return { ...data, device: { ...data.device, deviceId } };
}

/**
 * Returns whether the data's device id is this device's. The two differ after an OS restore or an
 * iOS reinstall, when writing under the old id could overwrite newer totals on the server.
 */
export async function isOwnDeviceId(secureStore: SecureStore, deviceId: string): Promise<boolean> {
  return (await secureStore.getItem('deviceId').catch(() => null)) === deviceId;
}

/** Copies each new device id to secure storage. If that fails, the next launch renews the id. */
export function startDeviceIdMirror(secureStore: SecureStore): () => void {
  return useAppData.subscribe(({ device }, previous) => {
    if (device.deviceId === previous.device.deviceId) return;
    secureStore.setItem('deviceId', device.deviceId).catch(() => undefined);
  });
}
