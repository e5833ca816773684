import type { Widget } from '@/adapters/widget';
import type { Timeline } from '@/modules/widget/logic/timeline';

export interface RecordingWidget extends Widget {
  /** Every timeline written, oldest first. */
  timelines: Timeline[];
}

export function createRecordingWidget(): RecordingWidget {
  const timelines: Timeline[] = [];
  return { timelines, updateTimeline: async (timeline) => void timelines.push(timeline) };
}
