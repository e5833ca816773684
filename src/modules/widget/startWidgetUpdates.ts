import type { Adapters } from '@/adapters/AdaptersContext';
import { getSettings } from '@/modules/settings/logic/settings';
import { useAppData } from '@/state/store';
import { startSubscriber } from '@/state/subscriber';
import { useToday } from '@/state/today';

import { createTimeline } from './logic/timeline';

/** Keeps the home-screen widget current. Returns the function that stops the updates. */
export function startWidgetUpdates({ widget }: Pick<Adapters, 'widget'>): () => void {
  let writtenTimelineJson: string | undefined;

  async function updateWidget(): Promise<void> {
    const timeline = createTimeline(useAppData.getState(), useToday.getState());
    const timelineJson = JSON.stringify(timeline);
    if (timelineJson === writtenTimelineJson) return;
    try {
      await widget.updateTimeline(timeline);
      writtenTimelineJson = timelineJson;
    } catch {
      // The learner can do nothing about a failed write, and the next run repeats it.
      writtenTimelineJson = undefined;
    }
  }

  return startSubscriber({
    selectInputs: (data) => [data.dayLogs, getSettings(data).xpGoal],
    runTask: updateWidget,
  });
}
