import type { AppData, Settings } from '@/state/schema';

export type OnboardingChoices = Pick<Settings, 'xpGoal' | 'newPerDay' | 'direction'>;

/** Stores the choices dated at the epoch, so that a profile's settings win at the first sync. */
export function completeOnboarding(data: AppData, choices: OnboardingChoices): AppData {
  const settings = { ...data.settings };
  for (const name of ['xpGoal', 'newPerDay', 'direction'] as const) {
    settings[name] = { updatedAt: 0, isQueued: true, data: { name, value: choices[name] } };
  }
  return { ...data, settings, device: { ...data.device, hasOnboarded: true } };
}
